import { bboxContains } from '@/common/bbox';
import { lonScaleAt, METRES_PER_DEGREE } from '@/common/distance';
import type { Bbox } from '@/common/geometry';
import type { TrailNetwork } from './TrailNetwork';
import { cheapestPath, type Step } from './cheapestPath';
import { connect, disconnect, type Edge, type Junction } from './graph';
import { type LegEnd, ties } from './legEnds';

export type Search = {
  start: LegEnd;
  goal: LegEnd;
  /** Tried in turn. The search stays inside each, so its answer never depends on what else is loaded. */
  areas: Bbox[];
  isBarred?(edge: Edge): boolean;
};

/** The cheapest way along the trails, or null when none connects the two ends. */
export async function findSteps(network: TrailNetwork, search: Search): Promise<Step[] | null> {
  const tiesToGraph = ties(search.start, search.goal);
  tiesToGraph.forEach(connect);
  try {
    return await searchEachArea(network, search);
  } finally {
    tiesToGraph.forEach(disconnect);
  }
}

async function searchEachArea(network: TrailNetwork, search: Search): Promise<Step[] | null> {
  const { areas, isBarred } = search;
  const [start, goal] = [search.start.junction, search.goal.junction];
  for (const area of areas) {
    await network.load(area);
    const leastCostFrom = straightLineCost(goal, area, network.cheapestMetreIn(area));
    const steps = await cheapestPath({ start, goal, leastCostFrom, isBarred });
    if (steps !== null) return steps;
    if (isOnIsland(start, area, isBarred) || isOnIsland(goal, area, isBarred)) return null;
  }
  return null;
}

/** Quicker than haversine and never longer, since it takes longitude at its narrowest in the area. */
function straightLineCost(
  goal: Junction,
  [west, south, east, north]: Bbox,
  costPerMetre: number,
): (from: Junction) => number {
  const lonScale = lonScaleAt([west, north]);
  const costPerDegree = costPerMetre * METRES_PER_DEGREE;
  return ({ lon, lat }) => {
    if (lon < west || lon > east || lat < south || lat > north) return Infinity;
    const across = (lon - goal.lon) * lonScale;
    const up = lat - goal.lat;
    return Math.sqrt(across * across + up * up) * costPerDegree;
  };
}

/** Whether no trail leads from the junction out of the area. A wider search would then be in vain. */
function isOnIsland(junction: Junction, area: Bbox, isBarred: Search['isBarred']): boolean {
  const seen = new Set<Junction>();
  const waiting = [junction];
  for (let next = waiting.pop(); next !== undefined; next = waiting.pop()) {
    if (seen.has(next)) continue;
    if (!bboxContains(area, [next.lon, next.lat])) return false;
    seen.add(next);
    for (const edge of next.edges) if (!isBarred?.(edge)) waiting.push(edge.from, edge.to);
  }
  return true;
}
