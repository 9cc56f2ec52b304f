import DouglasPeuckerLineSimplifier from 'jsts/org/locationtech/jts/simplify/DouglasPeuckerLineSimplifier.js';
import { METRES_PER_DEGREE } from '@/common/distance';
import { type LineGeometry, partsOf, type Position } from '@/common/geometry';
import { toCoordinate, toPosition } from '@/common/lines/coordinates';
import { lineOf, withoutRepeatedPositions } from '@/common/lines/parts';
import { roundPosition } from '@/common/lines/roundPosition';

/** Less than a groomed trail's width, and than the error of a phone's GPS. */
export const LINE_TOLERANCE_M = 3;

/** A line simplified and rounded as the feed sends it. Null when it has no length. */
export function tidyLine(line: LineGeometry): LineGeometry | null {
  const parts = partsOf(line)
    .map((part) => withoutRepeatedPositions(simplify(part).map(roundPosition)))
    .filter((part) => part.length > 1);
  return parts.length > 0 ? lineOf(parts) : null;
}

function simplify(part: Position[]): Position[] {
  const tolerance = LINE_TOLERANCE_M / METRES_PER_DEGREE;
  return DouglasPeuckerLineSimplifier.simplify(part.map(toCoordinate), tolerance).map(toPosition);
}
