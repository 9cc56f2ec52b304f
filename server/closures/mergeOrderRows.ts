import { mergeShapes } from './mergeShapes';
import type { Order } from './order';

/** A missing date sets no limit, and so wins. */
function widest(dates: (Date | null)[], pick: (...times: number[]) => number): Date | null {
  return dates.includes(null) ? null : new Date(pick(...dates.map(Number)));
}

/** One order from its rows, in force for as long as any is. */
export function mergeOrderRows(rows: Order[]): Order {
  // Publishers reorder rows from pull to pull, which must change nothing.
  const sorted = rows.toSorted((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  const [first] = sorted;
  const starts = rows.map((row) => row.startsAt);
  const ends = rows.map((row) => row.endsAt);
  return {
    ...first,
    geometry: mergeShapes(sorted.map((row) => row.geometry)) ?? first.geometry,
    startsAt: widest(starts, Math.min),
    endsAt: widest(ends, Math.max),
  };
}
