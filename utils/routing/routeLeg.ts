import { bboxOf, growBbox } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Bbox, Position } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';
import type { TrailNetwork } from './TrailNetwork';
import { findLeg, type Search } from './findLeg';
import { type Leg, lengthOfM, offTrailM, straightLeg, usesAny } from './leg';
import { type LegEnd, legEnd } from './legEnds';

/** Waypoints further apart than a long day's ride are joined by a straight line, with no search. */
const LONGEST_ROUTED_LEG_M = 100_000;
/** The search looks this far beyond the two waypoints, or half the way between them if that is more. */
export const LEAST_MARGIN_M = 6000;
const GREATEST_MARGIN_M = 15_000;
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
    sport,
  };

  const leg = await findLeg(search);
  if (leg === null || offTrailM(leg) >= straightM) return straightLeg(from, to);
  return usesAny(leg, closedIds) ? goRound(leg, search, closedIds) : leg;
}

function searchArea(from: Position, to: Position): Bbox {
  const marginM = Math.min(Math.max(distanceM(from, to) / 2, LEAST_MARGIN_M), GREATEST_MARGIN_M);
  return growBbox(bboxOf({ type: 'LineString', coordinates: [from, to] }), marginM);
}

/** The way round the closed trails if there is a reasonable one, and otherwise the way through. */
async function goRound(through: Leg, search: Search, closedIds: ReadonlySet<string>): Promise<Leg> {
  const detour = await findLeg({
    ...search,
    start: atWaypoint(search.start),
    goal: atWaypoint(search.goal),
    barredIds: closedIds,
  });
  const longestM = lengthOfM(through) * DETOUR_FACTOR + DETOUR_ALLOWANCE_M;
  return detour !== null && lengthOfM(detour) <= longestM ? detour : through;
}

/** Someone who puts a waypoint on a closed trail is warned, not led to it through the woods. */
function atWaypoint({ junction, entries }: LegEnd): LegEnd {
  const furthestM = entries[0].distanceM + AT_WAYPOINT_M;
  return { junction, entries: entries.filter((entry) => entry.distanceM <= furthestM) };
}
