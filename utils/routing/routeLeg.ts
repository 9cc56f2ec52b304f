import { bboxContains, bboxOf, growBbox } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Bbox, Position } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';
import type { TrailNetwork } from './TrailNetwork';
import { cheapestPath } from './cheapestPath';
import type { Edge } from './graph';
import { type Leg, lengthOfM, offTrailM, straightLeg, usesAny } from './leg';
import { type LegEnd, legEnd, tieIn } from './legEnds';
import { costPerMetre } from './sportRules';
import { stepsToLeg } from './stepsToLeg';
import type { Trail } from './trail';

/** Waypoints further apart than a long day's ride are joined by a straight line, with no search. */
const LONGEST_ROUTED_LEG_M = 100_000;
/** The search looks this far beyond the two waypoints, or half the way between them if that is more. */
export const LEAST_MARGIN_M = 6000;
const GREATEST_MARGIN_M = 15_000;
/** A leg gets on at the nearest trail, unless each metre more through the snow saves it this many. */
const OFF_TRAIL_COST = 10;
/** Trails this much further than the nearest still count as being at the waypoint. */
const AT_WAYPOINT_M = 30;
/** A way round a closure is reasonable up to twice as long as the way through, and this much more. */
const DETOUR_FACTOR = 2;
const DETOUR_ALLOWANCE_M = 3000;

export type LegRequest = {
  from: Position;
  to: Position;
  sport: Activity;
  /** The trails that are closed to the sport. */
  closedIds: ReadonlySet<string>;
  /** How far from a trail each end may lie. */
  reachM: number;
};

type Search = { start: LegEnd; goal: LegEnd; area: Bbox; costOfMetre(trail: Trail): number };

/** The best way between two positions. Where nothing connects them it is a straight line. */
export async function routeLeg(network: TrailNetwork, request: LegRequest): Promise<Leg> {
  const { from, to, sport, closedIds, reachM } = request;
  const straightM = distanceM(from, to);
  if (straightM > LONGEST_ROUTED_LEG_M) return straightLeg(from, to);

  const area = searchArea(from, to);
  await network.load(area);
  const search: Search = {
    start: legEnd(from, network.pointsNear(from, reachM, sport)),
    goal: legEnd(to, network.pointsNear(to, reachM, sport)),
    area,
    costOfMetre: (trail) => costPerMetre(trail, sport),
  };

  const leg = await findLeg(search);
  if (leg === null || offTrailM(leg) >= straightM) return straightLeg(from, to);
  return usesAny(leg, closedIds) ? goRound(leg, search, closedIds) : leg;
}

function searchArea(from: Position, to: Position): Bbox {
  const marginM = Math.min(Math.max(distanceM(from, to) / 2, LEAST_MARGIN_M), GREATEST_MARGIN_M);
  return growBbox(bboxOf({ type: 'LineString', coordinates: [from, to] }), marginM);
}

async function findLeg({ start, goal, area, costOfMetre }: Search): Promise<Leg | null> {
  if (start.entries.length === 0 || goal.entries.length === 0) return null;
  const edgesAt = tieIn(start, goal);

  function costOf(edge: Edge): number {
    if (edge.trail !== null) return edge.lengthM * costOfMetre(edge.trail);
    const [nearest] = edge.from === start.junction ? start.entries : goal.entries;
    const furtherM = Math.max(edge.lengthM - nearest.distanceM, 0);
    return edge.lengthM + furtherM * OFF_TRAIL_COST;
  }

  const steps = await cheapestPath({
    start: start.junction,
    goal: goal.junction,
    edgesAt: (junction) => (bboxContains(area, junction.position) ? edgesAt(junction) : []),
    costOf,
  });
  return steps && stepsToLeg(steps);
}

/** The way round the closed trails if there is a reasonable one, and otherwise the way through. */
async function goRound(through: Leg, search: Search, closedIds: ReadonlySet<string>): Promise<Leg> {
  const detour = await findLeg({
    start: atWaypoint(search.start),
    goal: atWaypoint(search.goal),
    area: search.area,
    costOfMetre: (trail) => (closedIds.has(trail.id) ? Infinity : search.costOfMetre(trail)),
  });
  const longestM = lengthOfM(through) * DETOUR_FACTOR + DETOUR_ALLOWANCE_M;
  return detour !== null && lengthOfM(detour) <= longestM ? detour : through;
}

/** Someone who puts a waypoint on a closed trail is warned, not led to it through the woods. */
function atWaypoint({ junction, entries }: LegEnd): LegEnd {
  const furthestM = entries[0].distanceM + AT_WAYPOINT_M;
  return { junction, entries: entries.filter((entry) => entry.distanceM <= furthestM) };
}
