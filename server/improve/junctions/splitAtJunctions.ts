import { type LineGeometry, partsOf, type Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { lineOf } from '@/common/lines/parts';
import { Junctions } from './Junctions';
import { findCrossings } from './crossings';
import { joinEnds } from './joinEnds';

/**
 * Cuts lines wherever they cross, touch or narrowly miss, so that the parts that meet at a junction
 * end on exactly the same position. That is all that the phone's router goes by.
 */
export function splitAtJunctions<Line extends { geometry: LineGeometry }>(lines: Line[]): Line[] {
  const index = new LineIndex(lines);
  const parts = lines.flatMap((line) => partsOf(line.geometry));
  const junctions = new Junctions();

  const doneParts = new Set<Position[]>();
  for (const part of parts) {
    for (const crossing of findCrossings(part, index, doneParts)) junctions.add(crossing);
    doneParts.add(part);
  }
  for (const part of parts) joinEnds(part, index, junctions);

  return lines.map((line) => {
    const pieces = partsOf(line.geometry).flatMap((part) => junctions.piecesOf(part));
    return { ...line, geometry: lineOf(pieces) };
  });
}
