import { type ReactNode, useState } from 'react';
import { MapPanel } from '@/components/tours/MapPanel';
import { useStores } from '@/context/AppContext';
import { type RouteQuery, settledRoute } from '@/hooks/tours/useDraftRoute';
import type { Draft } from '@/stores/plannerStore';
import { PlannerButtons } from './PlannerButtons';
import { RouteSummary } from './RouteSummary';
import { SaveTourDialog } from './SaveTourDialog';
import { WaypointsSheet } from './WaypointsSheet';

type PlannerPanelProps = { draft: Draft; route: RouteQuery; onHeightChange(height: number): void };

export function PlannerPanel({ draft, route, onHeightChange }: PlannerPanelProps): ReactNode {
  const { navigation } = useStores();
  const [shown, setShown] = useState<'waypoints' | 'save' | null>(null);
  const settled = settledRoute(route);
  const hide = (): void => setShown(null);

  function go(): void {
    const name = draft.name.trim() || 'Unsaved tour';
    if (settled) navigation.getState().start({ ...draft, ...settled, name });
  }

  const buttons = (
    <PlannerButtons
      hasRoute={settled !== null}
      onWaypoints={() => setShown('waypoints')}
      onGo={go}
      onSave={() => setShown('save')}
    />
  );

  return (
    <>
      <MapPanel buttons={buttons} onHeightChange={onHeightChange}>
        <RouteSummary waypoints={draft.waypoints} route={route} />
      </MapPanel>
      {shown === 'waypoints' && <WaypointsSheet draft={draft} route={settled} onClose={hide} />}
      {shown === 'save' && settled && (
        <SaveTourDialog draft={draft} route={settled} onCancel={hide} />
      )}
    </>
  );
}
