import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { nearestTrailheads } from '@/data/database/nearestTrailheads';
import { featureById } from '@/data/database/readFeatures';
import { WAYPOINT_REACH_M } from '@/data/tours/Router';
import { metresPerPoint } from '@/utils/map/cameraMath';
import { TAP_RADIUS } from '@/utils/map/scene';
import { type Waypoint, waypointAt } from '@/utils/tours/tour';
import type { Stores } from './createStores';
import { currentSport, openPlanner } from './openPlanner';

/**
 * Puts a waypoint, or moves the selected one, under the finger at once. A moment later it settles on
 * the place or the trail that the finger covers.
 */
export async function placeWaypoint(
  stores: Stores,
  position: Position,
  placeId?: string,
): Promise<void> {
  openPlanner(stores);
  const { add, move, settle, selectedIndex } = stores.planner.getState();
  const tapped = waypointAt(position);
  if (selectedIndex === null) add(tapped);
  else move(selectedIndex, tapped);

  try {
    settle(tapped, (await atPlace(stores, placeId)) ?? (await underFinger(stores, position)));
  } catch (error) {
    console.warn('The waypoint stays where it was put.', error);
  }
}

async function atPlace({ feedDatabase }: Stores, placeId?: string): Promise<Waypoint | null> {
  const place = placeId === undefined ? null : await featureById(feedDatabase, placeId);
  return place?.geometry.type === 'Point'
    ? waypointAt(place.geometry.coordinates, place.name)
    : null;
}

/** A long press names no marker, and is often aimed at the trailhead where a tour starts. */
async function underFinger(stores: Stores, position: Position): Promise<Waypoint> {
  const fingerM = TAP_RADIUS * metresPerPoint(stores.camera.getState().current);
  const reachM = Math.min(fingerM, WAYPOINT_REACH_M);

  const [trailhead] = await nearestTrailheads(stores.feedDatabase, position, 1);
  if (trailhead && distanceM(position, trailhead.position) <= reachM) {
    return waypointAt(trailhead.position, trailhead.name);
  }
  return waypointAt(await stores.router.snap(position, reachM, currentSport(stores)));
}
