import type { Position } from '@/common/geometry';
import { type Edge, type Junction, junctionAt, type Way } from './graph';
import type { EdgePoint } from './pointsOnEdges';
import { DEAREST_METRE } from './sportRules';

/** A leg gets on at the nearest trail, unless each metre more through the snow saves it this many. */
const OFF_TRAIL_COST = 11;

/** A place at which an edge is cut into pieces, or one of its ends. */
type Cut = Pick<EdgePoint, 'alongM' | 'nextVertex'> & { junction: Junction };

/** A point at which a leg may get on or off an edge, as a junction that lasts for one leg. */
type Entry = EdgePoint & Cut;

/** A waypoint, and its ways on to the trails around it, nearest first. */
export type LegEnd = { junction: Junction; entries: Entry[] };

export function legEnd(position: Position, points: EdgePoint[]): LegEnd {
  const entries = points.map((point) => ({ ...point, junction: junctionAt(point.position) }));
  return { junction: junctionAt(position), entries };
}

/** The edges that tie a leg's two ends to the graph. */
export function ties(start: LegEnd, goal: LegEnd): Edge[] {
  return [...waysOn(start), ...waysOn(goal), ...alongSharedEdges(start, goal)];
}

/** From the waypoint straight to each entry, and from there along the trail in both directions. */
function waysOn(end: LegEnd): Edge[] {
  return end.entries.flatMap((entry) => {
    const { from, to, way, viaStart, viaEnd, lengthM } = entry.edge;
    return [
      stepOffTrail(end, entry),
      pieceOf(way, { junction: from, alongM: 0, nextVertex: viaStart }, entry),
      pieceOf(way, entry, { junction: to, alongM: lengthM, nextVertex: viaEnd }),
    ];
  });
}

/** The metres to the nearest trail are the same for every route, so they need no penalty. */
function stepOffTrail(end: LegEnd, { junction, distanceM: lengthM }: Entry): Edge {
  const nearestM = end.entries[0].distanceM;
  const cost = nearestM * DEAREST_METRE + (lengthM - nearestM) * OFF_TRAIL_COST;
  return { from: end.junction, to: junction, way: null, viaStart: 0, viaEnd: 0, lengthM, cost };
}

/** Two waypoints on one edge are joined without going to a junction. */
function alongSharedEdges(start: LegEnd, goal: LegEnd): Edge[] {
  return start.entries.flatMap((entry) => {
    const exit = goal.entries.find(({ edge }) => edge === entry.edge);
    if (exit === undefined) return [];
    const [first, second] = [entry, exit].sort((a, b) => a.alongM - b.alongM);
    return [pieceOf(entry.edge.way, first, second)];
  });
}

function pieceOf(way: Way, start: Cut, end: Cut): Edge {
  const lengthM = end.alongM - start.alongM;
  return {
    from: start.junction,
    to: end.junction,
    way,
    viaStart: start.nextVertex,
    viaEnd: end.nextVertex,
    lengthM,
    cost: lengthM * way.costPerMetre,
  };
}
