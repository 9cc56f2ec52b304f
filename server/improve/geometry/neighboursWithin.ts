import { type LineGeometry, partsOf } from '@/common/geometry';
import { endsOf } from '@/common/lines/parts';
import { PackedLineIndex } from './PackedLineIndex';

/** Tells the neighbours of each of `lines`. A line that ends near another makes them neighbours. */
export function neighboursWithin<Line extends { geometry: LineGeometry }>(
  gapM: number,
  lines: Line[],
  among = lines,
): (line: Line) => Line[] {
  const index = new PackedLineIndex(among);
  const neighbours = new Map(lines.map((line) => [line, new Set<Line>()]));
  for (const line of lines) {
    const nearEnds = partsOf(line.geometry)
      .flatMap(endsOf)
      .flatMap((end) => index.near(end, gapM));
    for (const { line: other } of nearEnds) {
      if (other === line) continue;
      neighbours.get(line)?.add(other);
      neighbours.get(other)?.add(line);
    }
  }
  return (line) => [...(neighbours.get(line) ?? [])];
}
