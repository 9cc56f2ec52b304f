import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { MapPanel } from '@/components/tours/MapPanel';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useBackPress } from '@/hooks/screens/useBackPress';
import { type Waypoint, waypointName } from '@/utils/tours/tour';
import { canReturnTo } from '@/utils/tours/waypointEdits';

type WaypointPanelProps = {
  waypoints: Waypoint[];
  index: number;
  onHeightChange(height: number): void;
};

/** What can be done with the selected waypoint. */
export function WaypointPanel({ waypoints, index, onHeightChange }: WaypointPanelProps): ReactNode {
  const { add, remove, select } = useStores().planner.getState();
  const deselect = (): void => select(null);
  useBackPress(deselect);

  const buttons = (
    <>
      <Button
        label="Remove"
        tone="closed"
        emphasis="soft"
        onPress={() => remove(index)}
        style={styles.button}
      />
      {canReturnTo(waypoints, index) && (
        <Button
          label="Return here"
          emphasis="soft"
          onPress={() => add(waypoints[index])}
          style={styles.button}
        />
      )}
    </>
  );

  return (
    <MapPanel buttons={buttons} onHeightChange={onHeightChange}>
      <View style={styles.header}>
        <View style={styles.words}>
          <AppText variant="sheetTitle" role="heading">
            {waypointName(waypoints[index], index)}
          </AppText>
          <AppText muted>Tap the map to move it.</AppText>
        </View>
        <IconButton icon="close" label="Done" onPress={deselect} />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginRight: -SPACE.md },
  words: { flex: 1 },
  button: { flexGrow: 1 },
});
