import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/buttons/Button';
import { Dialog } from '@/components/modals/Dialog';
import { Figures } from '@/components/tours/Figures';
import { MapPanel } from '@/components/tours/MapPanel';
import { WarningSummary } from '@/components/tours/WarningSummary';
import { useStores } from '@/context/AppContext';
import { useNow } from '@/hooks/app/useNow';
import { useBackPress } from '@/hooks/screens/useBackPress';
import { useUnits } from '@/hooks/settings/useUnits';
import { useEndNavigation } from '@/hooks/tours/useEndNavigation';
import { useRouteWarnings } from '@/hooks/tours/useRouteWarnings';
import { formatDistance } from '@/utils/format/units';
import type { Situation } from '@/utils/navigation/guidance';
import { formatSunset } from '@/utils/navigation/sunset';
import { formatClimb } from '@/utils/tours/tourWording';
import { isGrave } from '@/utils/tours/warnings';
import { PositionRow } from './PositionRow';
import { TrailheadSheet } from './TrailheadSheet';

type NavigationPanelProps = { situation: Situation; onHeightChange(height: number): void };

export function NavigationPanel({ situation, onHeightChange }: NavigationPanelProps): ReactNode {
  const { course, progress, fix } = situation;
  const { pausedTour, resumeTour } = useStore(useStores().navigation);
  const units = useUnits();
  const now = useNow();
  const warnings = useRouteWarnings(course.trip).filter(isGrave);
  const end = useEndNavigation();
  const [shown, setShown] = useState<'trailheads' | 'endQuestion' | null>(null);
  const hide = (): void => setShown(null);
  // Back is easily pressed by a glove or a pocket, so it asks.
  useBackPress(() => setShown('endQuestion'));

  const buttons = (
    <>
      {pausedTour ? (
        <Button
          label="Resume tour"
          icon="map-marker-path"
          emphasis="soft"
          onPress={resumeTour}
          style={styles.main}
        />
      ) : (
        <Button
          label="Back to trailhead"
          icon="keyboard-return"
          emphasis="soft"
          onPress={() => setShown('trailheads')}
          style={styles.main}
        />
      )}
      <Button label="End" emphasis="soft" onPress={end} style={styles.end} />
    </>
  );

  return (
    <>
      <MapPanel buttons={buttons} onHeightChange={onHeightChange}>
        <Figures
          figures={[
            { label: 'To go', value: formatDistance(course.distanceLeftM(progress.alongM), units) },
            { label: 'Climb left', value: formatClimb(course.climbLeftM(progress.alongM), units) },
            { label: 'Sunset', value: formatSunset(course.line.positionAt(progress.alongM), now) },
          ]}
        />
        <WarningSummary warnings={warnings} />
        {fix && <PositionRow fix={fix} />}
      </MapPanel>
      {shown === 'trailheads' && <TrailheadSheet onClose={hide} />}
      {shown === 'endQuestion' && (
        <Dialog
          title="End navigation?"
          cancelLabel="Keep going"
          confirm={{ label: 'End', onPress: end }}
          onCancel={hide}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  end: { minWidth: '26%' },
});
