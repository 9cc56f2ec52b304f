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
/** The search looks this far beyond the waypoints, or a quarter of the leg if that is more. */
export const NEAR_MARGIN_M = 6000;
/** If that finds no way, it looks this far: round a mountain, or a Wilderness. */
const FAR_MARGIN_M = 25_000;
/** Trails this much further than the nearest still count as being at the waypoint. */
const AT_WAYPOINT_M = 30;
/** A way round a closure is reasonable up to twice as long as the way through, and this much more. */
const DETOUR_FACTOR = 2;
const DETOUR_ALLOWANCE_M = 3000;

type LegRequest = {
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
  const { from, to } = request;
  const straightM = distanceM(from, to);
  if (straightM > LONGEST_ROUTED_LEG_M) return straightLeg(from, to);

  const leg = await legOnTrails(network, request);
  return leg !== null && offTrailM(leg) < straightM ? leg : straightLeg(from, to);
}

async function legOnTrails(network: TrailNetwork, request: LegRequest): Promise<Leg | null> {
  const { from, to, sport, closedIds, reachM } = request;
  for (const area of searchAreas(from, to)) {
    await network.load(area);
    const start = legEnd(from, network.pointsNear(from, reachM, sport));
    const goal = legEnd(to, network.pointsNear(to, reachM, sport));
    if (start.entries.length === 0 || goal.entries.length === 0) return null;

    const search = { start, goal, sport, area };
    const leg = await findLeg(search);
    if (leg !== null) return usesAny(leg, closedIds) ? goRound(leg, search, closedIds) : leg;
  }
  return null;
}

function searchAreas(from: Position, to: Position): Bbox[] {
  const between = bboxOf({ type: 'LineString', coordinates: [from, to] });
  const nearMarginM = Math.max(NEAR_MARGIN_M, distanceM(from, to) / 4);
  return [growBbox(between, nearMarginM), growBbox(between, FAR_MARGIN_M)];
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
