import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';
import type { Draft } from '@/stores/plannerStore';
import { MIN_WAYPOINTS, type Route } from '@/utils/tours/tour';
import { canReturnTo } from '@/utils/tours/waypointEdits';
import { WaypointRow } from './WaypointRow';

type WaypointsSheetProps = { draft: Draft; route: Route | null; onClose(): void };

export function WaypointsSheet({ draft, route, onClose }: WaypointsSheetProps): ReactNode {
  const { waypoints } = draft;
  const { add, reverse } = useStores().planner.getState();
  const screens = useAppNavigation();

  function search(): void {
    onClose();
    screens.navigate('Search');
  }

  const soft = { emphasis: 'soft', style: styles.action } as const;
  const actions = (
    <View style={styles.actions}>
      <Button
        {...soft}
        label="Reverse"
        icon="swap-vertical"
        disabled={waypoints.length < MIN_WAYPOINTS}
        onPress={reverse}
      />
      <Button
        {...soft}
        label="Return to start"
        icon="restore"
        disabled={!canReturnTo(waypoints, 0)}
        onPress={() => add(waypoints[0])}
      />
    </View>
  );

  return (
    <ModalSheet title="Waypoints" height="80%" footer={actions} onClose={onClose}>
      {waypoints.length === 0 && (
        <EmptyState
          icon="map-marker-plus"
          title="No waypoints yet"
          message="Tap the map, or search for a place."
        />
      )}
      {waypoints.map((_, index) => (
        <WaypointRow
          key={index}
          waypoints={waypoints}
          index={index}
          legHere={route?.legs[index - 1]}
        />
      ))}
      <Button label="Add a place by name" icon="magnify" emphasis="plain" onPress={search} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
