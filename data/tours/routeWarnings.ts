import type { Queryable } from '@/data/database/database';
import { obstacleBoxesIn, obstaclesById } from '@/data/database/obstacles';
import { inBatches } from '@/utils/inBatches';
import { nextTurn } from '@/utils/nextTurn';
import { RouteTrack } from '@/utils/tours/RouteTrack';
import type { Tour } from '@/utils/tours/tour';
import { type RouteWarning, warningsAbout, withoutRepeatedOrders } from '@/utils/tours/warnings';

/** Few enough that testing them against the route does not hold up the screen. */
const OBSTACLES_PER_READ = 6;
/** A long tour's box holds thousands of roads that are closed for the winter. */
const BOXES_PER_TURN = 500;

/** What is closed, soon to close or forbidden along a route, by name. */
export async function routeWarnings(
  db: Queryable,
  tour: Pick<Tour, 'legs' | 'sport'>,
  now: Date,
): Promise<RouteWarning[]> {
  const track = new RouteTrack(tour.legs);
  const boxes = await obstacleBoxesIn(db, track.bbox, now);
  const nearIds = new Set<string>();
  for (const [index, { id, bbox }] of boxes.entries()) {
    if (track.comesNear(bbox)) nearIds.add(id);
    if ((index + 1) % BOXES_PER_TURN === 0) await nextTurn();
  }

  const warnings: RouteWarning[] = [];
  for (const ids of inBatches([...nearIds], OBSTACLES_PER_READ)) {
    for (const obstacle of await obstaclesById(db, ids)) {
      if (track.touches(obstacle)) warnings.push(...warningsAbout(obstacle, tour, now));
    }
  }
  return withoutRepeatedOrders(warnings).sort((a, b) => a.name.localeCompare(b.name));
}
