import { bboxContains } from '@/common/bbox';
import { lonScaleAt, METRES_PER_DEGREE } from '@/common/distance';
import type { Bbox } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';
import { cheapestPath } from './cheapestPath';
import type { Edge, Junction } from './graph';
import type { Leg } from './leg';
import { type LegEnd, tieIn } from './legEnds';
import { costPerMetre } from './sportRules';
import { stepsToLeg } from './stepsToLeg';

/** A leg gets on at the nearest trail, unless each metre more through the snow saves it this many. */
const OFF_TRAIL_COST = 10;

export type Search = {
  start: LegEnd;
  goal: LegEnd;
  sport: Activity;
  /** The search stays inside it, so its answer never depends on what else has been loaded. */
  area: Bbox;
  barredIds?: ReadonlySet<string>;
};

/** The cheapest way along the trails, or null when none connects the two ends. */
export async function findLeg({
  start,
  goal,
  sport,
  area,
  barredIds,
}: Search): Promise<Leg | null> {
  const edgesAt = tieIn(start, goal);

  function costOf({ trail, from, lengthM }: Edge): number {
    if (trail === null) return offTrailCost(lengthM, from === start.junction ? start : goal);
    return barredIds?.has(trail.id) ? Infinity : lengthM * costPerMetre(trail, sport);
  }

  const steps = await cheapestPath({
    start: start.junction,
    goal: goal.junction,
    edgesAt: (junction) => (bboxContains(area, junction.position) ? edgesAt(junction) : []),
    costOf,
    leastCostFrom: flatDistanceTo(goal.junction, area),
  });
  return steps && stepsToLeg(steps);
}

function offTrailCost(lengthM: number, { entries: [nearest] }: LegEnd): number {
  const furtherM = Math.max(lengthM - nearest.distanceM, 0);
  return lengthM + furtherM * OFF_TRAIL_COST;
}

/** Quicker than haversine and never longer, since it takes longitude at its narrowest in the area. */
function flatDistanceTo(goal: Junction, [west, , , north]: Bbox): (from: Junction) => number {
  const [goalLon, goalLat] = goal.position;
  const lonScale = lonScaleAt([west, north]);
  return ({ position }) =>
    Math.hypot((position[0] - goalLon) * lonScale, position[1] - goalLat) * METRES_PER_DEGREE;
}
