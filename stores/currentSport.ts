import type { Activity } from '@/common/vocabulary';
import type { Stores } from './createStores';

/** The sport of a new route: the filter's, or else the one last chosen in the planner. */
export function currentSport({ filter, planner }: Stores): Activity {
  const { activities } = filter.getState().filter;
  const { lastSport } = planner.getState();
  return activities.length === 0 || activities.includes(lastSport) ? lastSport : activities[0];
}
