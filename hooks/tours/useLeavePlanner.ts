import { useState } from 'react';
import { useStores } from '@/context/AppContext';
import type { Draft } from '@/stores/plannerStore';
import { useTours } from './useTours';

type Leaving = { isAsking: boolean; leave(): void; stay(): void };

/** Leaving the planner asks first, unless nothing would be lost. */
export function useLeavePlanner(draft: Draft): Leaving {
  const { planner } = useStores();
  const [isAsking, setIsAsking] = useState(false);
  const saved = useTours().data?.find(({ id }) => id === draft.tourId);

  function leave(): void {
    const hasWork = saved ? contentsOf(draft) !== contentsOf(saved) : draft.waypoints.length > 0;
    if (hasWork) setIsAsking(true);
    else planner.getState().close();
  }

  return { isAsking, leave, stay: () => setIsAsking(false) };
}

function contentsOf({ name, sport, waypoints }: Omit<Draft, 'tourId'>): string {
  return JSON.stringify([name, sport, waypoints]);
}
