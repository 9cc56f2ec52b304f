import { bboxOf, growBbox } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Bbox, Position } from '@/common/geometry';
import type { TrailNetwork } from './TrailNetwork';
import { roundObstacles } from './detours';
import { findSteps } from './findSteps';
import { type Leg, offTrailM, straightLeg } from './leg';
import { legEnd } from './legEnds';
import { stepsToLeg } from './stepsToLeg';

/** Waypoints further apart than a long day's ride are joined by a straight line, with no search. */
const LONGEST_ROUTED_LEG_M = 100_000;
/** The search looks this far beyond the waypoints, or a quarter of the leg if that is more. */
export const NEAR_MARGIN_M = 6000;
/** If that finds no way, it looks this far: round a mountain, or a Wilderness. */
const FAR_MARGIN_M = 25_000;

type LegRequest = {
  from: Position;
  to: Position;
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

  const leg = await network.inTurn(() => legOnTrails(network, request));
  return leg !== null && offTrailM(leg) < straightM ? leg : straightLeg(from, to);
}

async function legOnTrails(network: TrailNetwork, request: LegRequest): Promise<Leg | null> {
  const { from, to, closedIds, reachM } = request;
  const start = legEnd(from, await network.pointsNear(from, reachM));
  const goal = legEnd(to, await network.pointsNear(to, reachM));
  if (start.entries.length === 0 || goal.entries.length === 0) return null;

  const search = { start, goal, areas: searchAreas(from, to) };
  const through = await findSteps(network, search);
  return through && stepsToLeg(await roundObstacles(network, { through, search, closedIds }));
}

function searchAreas(from: Position, to: Position): Bbox[] {
  const between = bboxOf({ type: 'LineString', coordinates: [from, to] });
  const nearMarginM = Math.max(NEAR_MARGIN_M, distanceM(from, to) / 4);
  return [growBbox(between, nearMarginM), growBbox(between, FAR_MARGIN_M)];
}
