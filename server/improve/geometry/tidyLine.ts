import { type LineGeometry, partsOf } from '@/common/geometry';
import { lineOf } from '@/common/lines/parts';
import { simplifyPart } from './simplifyPart';

/** Less than a groomed trail's width, and than the error of a phone's GPS. */
export const LINE_TOLERANCE_M = 3;

/** A line simplified and rounded as the feed sends it. Null when it has no length. */
export function tidyLine(line: LineGeometry): LineGeometry | null {
  const parts = partsOf(line)
    .map((part) => simplifyPart(part, LINE_TOLERANCE_M))
    .filter((part) => part.length > 1);
  return parts.length > 0 ? lineOf(parts) : null;
}
