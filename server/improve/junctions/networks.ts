import { type LineGeometry, partsOf } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { connectedGroups } from '@/server/improve/connectedGroups';
import { endsOf } from '@/server/improve/geometry/parts';

/** Groups lines that are split at their junctions into the networks that they form by themselves. */
export function networksOf<Line extends { geometry: LineGeometry }>(lines: Line[]): Line[][] {
  const ends = lines.flatMap((line) => junctionsOf(line).map((junction) => ({ junction, line })));
  const endsByJunction = groupBy(ends, (end) => end.junction);
  return connectedGroups(lines, (line) =>
    junctionsOf(line)
      .flatMap((junction) => endsByJunction.get(junction) ?? [])
      .map((end) => end.line),
  );
}

/** The ends of a line's parts, as text that is equal where positions are. */
export function junctionsOf(line: { geometry: LineGeometry }): string[] {
  return partsOf(line.geometry).flatMap(endsOf).map(String);
}
