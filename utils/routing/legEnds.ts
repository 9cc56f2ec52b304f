import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import type { EdgePoint } from './TrailNetwork';
import { type Edge, edgeBetween, type Junction, junctionAt } from './graph';

/** A point at which a leg may get on or off an edge, as a junction that lasts for one search. */
type Entry = EdgePoint & { junction: Junction };

/** A waypoint, and its ways on to the trails around it, nearest first. */
export type LegEnd = { junction: Junction; entries: Entry[] };

export function legEnd(position: Position, points: EdgePoint[]): LegEnd {
  const entries = points.map((point) => ({ ...point, junction: junctionAt(point.position) }));
  return { junction: junctionAt(position), entries };
}

/** The edges of each junction once a leg's two ends are tied in. The graph itself is not changed. */
export function tieIn(start: LegEnd, goal: LegEnd): (junction: Junction) => Edge[] {
  const tied = new Map<Junction, Edge[]>();
  const edgesAt = (junction: Junction): Edge[] => tied.get(junction) ?? junction.edges;
  for (const edge of [...waysOn(start), ...waysOn(goal), ...alongSharedEdges(start, goal)]) {
    tied.set(edge.from, [...edgesAt(edge.from), edge]);
    tied.set(edge.to, [...edgesAt(edge.to), edge]);
  }
  return edgesAt;
}

/** From the waypoint straight to each entry, and from there along the trail in both directions. */
function waysOn(end: LegEnd): Edge[] {
  return end.entries.flatMap(({ junction, edge, index }) => {
    const line = edge.geometry.coordinates;
    return [
      edgeBetween(end.junction, junction, null),
      edgeBetween(edge.from, junction, edge.trail, line.slice(1, index + 1)),
      edgeBetween(junction, edge.to, edge.trail, line.slice(index + 1, -1)),
    ];
  });
}

/** Two waypoints on one edge are joined without going to a junction. */
function alongSharedEdges(start: LegEnd, goal: LegEnd): Edge[] {
  return start.entries.flatMap((entry) => {
    const exit = goal.entries.find(({ edge }) => edge === entry.edge);
    if (exit === undefined) return [];
    const [first, second] = [entry, exit].sort(byPlaceOnEdge);
    const via = entry.edge.geometry.coordinates.slice(first.index + 1, second.index + 1);
    return [edgeBetween(first.junction, second.junction, entry.edge.trail, via)];
  });
}

function byPlaceOnEdge(a: Entry, b: Entry): number {
  if (a.index !== b.index) return a.index - b.index;
  const vertex = a.edge.geometry.coordinates[a.index];
  return distanceM(vertex, a.position) - distanceM(vertex, b.position);
}
