import { type LineGeometry, partsOf, type Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { lineOf } from '@/common/lines/parts';
import { PackedLine } from '@/server/improve/geometry/PackedLine';
import { Junctions } from './Junctions';
import { findCrossings } from './crossings';
import { joinEnds } from './joinEnds';
import { neighbourhoodsOf } from './neighbourhoods';

/**
 * Cuts lines wherever they cross, touch or narrowly miss, so that the parts that meet at a junction
 * end on exactly the same position. That is all that the phone's router goes by.
 *
 * Where two lines meet depends on no third, so only one neighbourhood is unpacked at a time.
 */
export function splitAtJunctions<Line extends { geometry: LineGeometry }>(lines: Line[]): Line[] {
  const splitLines = [...lines];
  for (const { own, all } of neighbourhoodsOf(lines.map((line) => line.geometry))) {
    const partsByLine = new Map(all.map((index) => [index, partsOf(lines[index].geometry)]));
    const ownLines = [...partsByLine].filter(([index]) => own.has(index));
    const ownParts = new Set(ownLines.flatMap(([, parts]) => parts));
    const junctions = junctionsOf(ownParts, [...partsByLine.values()].flat());
    for (const [index, parts] of ownLines) {
      const pieces = parts.flatMap((part) => junctions.piecesOf(part));
      splitLines[index] = { ...lines[index], geometry: new PackedLine(lineOf(pieces)) };
    }
  }
  return splitLines;
}

/** Complete for the own parts only. */
function junctionsOf(ownParts: Set<Position[]>, allParts: Position[][]): Junctions {
  const index = new LineIndex([{ geometry: lineOf(allParts) }]);
  const junctions = new Junctions();

  const laterParts = new Set(allParts);
  for (const part of allParts) {
    laterParts.delete(part);
    const isOwn = ownParts.has(part);
    const crossings = findCrossings(
      part,
      index,
      (other) => laterParts.has(other) && (isOwn || ownParts.has(other)),
    );
    for (const crossing of crossings) junctions.add(crossing);
  }
  for (const part of allParts) joinEnds(part, index, junctions);
  return junctions;
}
