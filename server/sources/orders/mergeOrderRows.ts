import { type Geometry, isArea, isLine, partsOf } from '@/common/geometry';
import { lineOf } from '@/common/lines/parts';
import { roundPosition } from '@/common/lines/roundPosition';
import { mergeAreas } from '@/server/closures/mergeAreas';
import type { Order } from '@/server/closures/order';
import { tidyLine } from '@/server/improve/geometry/tidyLine';

function mergeShapes(shapes: Geometry[]): Geometry | null {
  const [first] = shapes;
  if (isArea(first)) return mergeAreas(shapes.filter(isArea));
  if (isLine(first)) return tidyLine(lineOf(shapes.filter(isLine).flatMap(partsOf)));
  return { type: 'Point', coordinates: roundPosition(first.coordinates) };
}

/** A missing date sets no limit, and so wins. */
function widest(dates: (Date | null)[], pick: (...times: number[]) => number): Date | null {
  return dates.includes(null) ? null : new Date(pick(...dates.map(Number)));
}

/** One order from its rows, in force for as long as any is. Null when they draw nothing. */
export function mergeOrderRows(rows: Order[]): Order | null {
  // Publishers reorder rows from pull to pull, which must change nothing.
  const sorted = rows.toSorted((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  const geometry = mergeShapes(sorted.map((row) => row.geometry));
  if (!geometry) return null;

  const starts = rows.map((row) => row.startsAt);
  const ends = rows.map((row) => row.endsAt);
  return {
    ...sorted[0],
    geometry,
    startsAt: widest(starts, Math.min),
    endsAt: widest(ends, Math.max),
  };
}
