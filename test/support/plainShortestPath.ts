import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';

type CostedLine = { positions: Position[]; costPerMetre: number };
type Reached = { cost: number; path: Position[] };

/** Dijkstra's search from the textbook, over every vertex, to hold the router against. */
export function plainShortestPath(
  lines: CostedLine[],
  from: Position,
  to: Position,
): Position[] | null {
  const hops = lines.flatMap(({ positions, costPerMetre }) =>
    positions.slice(1).flatMap((end, index) => {
      const start = positions[index];
      const cost = distanceM(start, end) * costPerMetre;
      return [
        { start, end, cost },
        { start: end, end: start, cost },
      ];
    }),
  );
  const hopsFrom = groupBy(hops, ({ start }) => String(start));
  const open = new Map<string, Reached>([[String(from), { cost: 0, path: [from] }]]);
  const done = new Set<string>();

  while (open.size > 0) {
    const [[here, { cost, path }]] = [...open].sort(([, a], [, b]) => a.cost - b.cost);
    if (here === String(to)) return path;
    open.delete(here);
    done.add(here);
    for (const hop of hopsFrom.get(here) ?? []) {
      const there = String(hop.end);
      const isBetter = cost + hop.cost < (open.get(there)?.cost ?? Infinity);
      if (isBetter && !done.has(there))
        open.set(there, { cost: cost + hop.cost, path: [...path, hop.end] });
    }
  }
  return null;
}
