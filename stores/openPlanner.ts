import type { Activity } from '@/common/vocabulary';
import type { Stores } from './createStores';

/** Brings the planner to the front, on the draft that is under way or else on a new one. */
export function openPlanner(stores: Stores): void {
  const { draft, open } = stores.planner.getState();
  if (draft === null) open({ tourId: null, name: '', sport: currentSport(stores), waypoints: [] });
  stores.selection.getState().clear();
}

/** The sport of the tour in hand. With none it is the filter's, or else the one last chosen. */
export function currentSport({ navigation, planner, filter }: Stores): Activity {
  const { draft, lastSport } = planner.getState();
  const tourInHand = navigation.getState().journey?.course.trip ?? draft;
  if (tourInHand) return tourInHand.sport;
  const { activities } = filter.getState().filter;
  return activities.length === 0 || activities.includes(lastSport) ? lastSport : activities[0];
}
