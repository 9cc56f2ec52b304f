import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { bboxContains } from '@/common/bbox';
import type { Bbox } from '@/common/geometry';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { useMatchCount } from '@/hooks/finder/useMatchCount';
import type { Origin } from '@/hooks/map/useOrigin';
import { type FilterState, NO_FILTER } from '@/utils/filter/filterState';
import { formatInView, formatMatches } from '@/utils/filter/filterWording';
import { joinFacts } from '@/utils/format/phrases';
import { ShowNearestButton } from './ShowNearestButton';

type ResultHeaderProps = {
  filter: FilterState;
  origin: Origin;
  sheetHeight: number;
  onFrame(bbox: Bbox): void;
};

export function ResultHeader({
  filter,
  origin,
  sheetHeight,
  onFrame,
}: ResultHeaderProps): ReactNode {
  const stores = useStores();
  const { apply } = stores.filter.getState();
  const toast = useToast();
  const count = useMatchCount(filter, sheetHeight);
  const hasMapMovedOn = useStore(
    stores.camera,
    ({ viewport }) => !origin.isGps && !bboxContains(viewport.bounds, origin.position),
  );

  function clear(): void {
    apply(NO_FILTER);
    toast('Filters cleared', { label: 'Undo', onPress: () => apply(filter) });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.words}>
          <AppText variant="sheetTitle" role="heading">
            {count ? formatMatches(count.total) : 'Matches'}
          </AppText>
          {count && count.total > 0 && (
            <AppText variant="caption" muted numberOfLines={2}>
              {joinFacts([formatInView(count.inView), describeOrder(origin, hasMapMovedOn)])}
            </AppText>
          )}
        </View>
        {hasMapMovedOn && (
          <IconButton icon="refresh" label="Sort from here" onPress={() => apply(filter)} />
        )}
        <IconButton icon="close" label="Clear filters" onPress={clear} />
      </View>
      {count?.inView === 0 && (
        <ShowNearestButton filter={filter} from={origin.position} onFrame={onFrame} />
      )}
    </>
  );
}

function describeOrder({ isGps }: Origin, hasMapMovedOn: boolean): string {
  if (isGps) return 'Nearest first';
  return hasMapMovedOn ? 'From earlier view' : 'From map centre';
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  words: { flex: 1 },
});
