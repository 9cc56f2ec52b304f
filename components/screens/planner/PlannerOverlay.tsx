import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { LayersButton } from '@/components/map/LayersButton';
import { MapControls } from '@/components/map/MapControls';
import { useStores } from '@/context/AppContext';
import { useDraftRoute } from '@/hooks/tours/useDraftRoute';
import { usePlannerCamera } from '@/hooks/tours/usePlannerCamera';
import { useSummerLinesAround } from '@/hooks/tours/useSummerLinesAround';
import { useTourOnMap } from '@/hooks/tours/useTourOnMap';
import type { Draft } from '@/stores/plannerStore';
import { PlannerBar } from './PlannerBar';
import { PlannerPanel } from './PlannerPanel';
import { WaypointPanel } from './WaypointPanel';

export function PlannerOverlay(): ReactNode {
  const { draft, selectedIndex } = useStore(useStores().planner);
  return draft && <Planner draft={draft} selectedIndex={selectedIndex} />;
}

function Planner({
  draft,
  selectedIndex,
}: {
  draft: Draft;
  selectedIndex: number | null;
}): ReactNode {
  const { waypoints } = draft;
  const [routePanelHeight, setRoutePanelHeight] = useState(0);
  const [waypointPanelHeight, setWaypointPanelHeight] = useState(0);
  const route = useDraftRoute(draft);

  useSummerLinesAround(waypoints);
  useTourOnMap({ waypoints, selectedIndex, legs: route.data?.legs });
  usePlannerCamera(waypoints, route.data?.geometry, routePanelHeight);

  return (
    <>
      <MapControls sheetHeight={selectedIndex === null ? routePanelHeight : waypointPanelHeight}>
        <LayersButton />
      </MapControls>
      <PlannerBar draft={draft} />
      {selectedIndex === null ? (
        <PlannerPanel draft={draft} route={route} onHeightChange={setRoutePanelHeight} />
      ) : (
        <WaypointPanel
          waypoints={waypoints}
          index={selectedIndex}
          onHeightChange={setWaypointPanelHeight}
        />
      )}
    </>
  );
}
