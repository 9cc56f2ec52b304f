import type { ReactNode } from 'react';
import { FinderOverlay } from '@/components/screens/finder/FinderOverlay';
import { NavigationOverlay } from '@/components/screens/navigation/NavigationOverlay';
import { PlannerOverlay } from '@/components/screens/planner/PlannerOverlay';
import { useMapMode } from '@/hooks/tours/useMapMode';
import { usePlannerTouches } from '@/hooks/tours/usePlannerTouches';

/** The bars, buttons and sheets of whatever the user is doing on the map. */
export function ModeOverlay(): ReactNode {
  const mode = useMapMode();
  usePlannerTouches(mode);
  if (mode === 'navigation') return <NavigationOverlay />;
  return mode === 'planner' ? <PlannerOverlay /> : <FinderOverlay />;
}
