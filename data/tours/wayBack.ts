import type { Position } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';
import type { Trip } from '@/utils/navigation/Course';
import { straightLeg } from '@/utils/routing/leg';
import { positionOf, type Waypoint, waypointAt } from '@/utils/tours/tour';
import type { Router } from './Router';

/** Someone who is lost may be a good way from any trail, and is still best led to one. */
const LOST_REACH_M = 1500;

type WayBackRequest = { from: Position; to: Waypoint; sport: Activity };

/** The way to a trailhead. It always answers: whatever goes wrong, there is the straight line. */
export async function wayBack(
  router: Router,
  { from, to, sport }: WayBackRequest,
  now: Date,
): Promise<Trip> {
  const plan = {
    name: `Back to ${to.name ?? 'the start'}`,
    sport,
    waypoints: [waypointAt(from), to],
  };
  try {
    const legs = await router.legsOf(plan, now, { reachM: LOST_REACH_M });
    return { ...plan, ...(await router.measure(legs)) };
  } catch (error) {
    console.warn('The way back could not be routed, so it is a straight line.', error);
    return { ...plan, legs: [straightLeg(from, positionOf(to))], heightsM: null };
  }
}
