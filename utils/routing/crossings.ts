import type { AreaGeometry, Position } from '@/common/geometry';
import type { LineIndex } from '@/common/lines/LineIndex';
import { crossingOf, segmentBbox } from '@/common/lines/segments';

/** Where a line crosses or touches those in an index. */
export function crossingsWith(lines: LineIndex, part: Position[]): Position[] {
  const crossings: Position[] = [];
  for (let index = 0; index < part.length - 1; index++) {
    for (const segment of lines.segmentsIn(segmentBbox({ part, index }))) {
      const crossing = crossingOf({ part, index }, segment);
      if (crossing) crossings.push(crossing);
    }
  }
  return crossings;
}

/** The edges of an area, those of its holes included. */
export function ringsOf(area: AreaGeometry): Position[][] {
  return area.type === 'Polygon' ? area.coordinates : area.coordinates.flat();
}
