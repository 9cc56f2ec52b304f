import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Tappable } from '@/components/buttons/Tappable';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { useUnits } from '@/hooks/settings/useUnits';
import type { Leg } from '@/utils/routing/leg';
import { positionOf, type Waypoint, waypointName } from '@/utils/tours/tour';
import { describeLeg } from '@/utils/tours/tourWording';

type WaypointRowProps = {
  waypoints: Waypoint[];
  index: number;
  /** The leg that arrives at this waypoint, once it is known. */
  legHere?: Leg;
};

export function WaypointRow({ waypoints, index, legHere }: WaypointRowProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const { planner, camera } = useStores();
  const { reorder, remove, select } = planner.getState();
  const number = index + 1;
  const caption = index === 0 ? 'Start' : legHere && describeLeg(legHere, units);

  function showOnMap(): void {
    select(index);
    const { flyTo, screen } = camera.getState();
    // The waypoint's panel is not yet measured, and takes at most half the screen.
    flyTo(positionOf(waypoints[index]), { sheetHeight: screen.height / 2 });
  }

  return (
    <View style={[styles.row, { borderColor: colors.separator }]}>
      <Tappable
        accessibilityHint="Selects it, to move it on the map"
        onPress={showOnMap}
        style={styles.waypoint}
      >
        <View style={[styles.pin, { backgroundColor: colors.text }]}>
          <AppText variant="captionStrong" color={colors.surface}>
            {number}
          </AppText>
        </View>
        <View style={styles.words}>
          <AppText variant="rowTitle">{waypointName(waypoints[index], index)}</AppText>
          <AppText variant="caption" muted>
            {caption ?? 'Finding the way…'}
          </AppText>
        </View>
      </Tappable>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          label={`Move waypoint ${number} earlier`}
          disabled={index === 0}
          onPress={() => reorder(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move waypoint ${number} later`}
          disabled={number === waypoints.length}
          onPress={() => reorder(index, index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Remove waypoint ${number}`}
          onPress={() => remove(index)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  waypoint: {
    flexGrow: 1,
    flexBasis: 200,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  pin: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', marginRight: -SPACE.md },
});
