import { lineLengthM } from '@/common/distance';
import { type LineGeometry, partsOf, type Position } from '@/common/geometry';

export function lineOf(parts: Position[][]): LineGeometry {
  if (parts.length === 1) return { type: 'LineString', coordinates: parts[0] };
  return { type: 'MultiLineString', coordinates: parts };
}

export function totalLengthM(line: LineGeometry): number {
  return partsOf(line).reduce((total, part) => total + lineLengthM(part), 0);
}

export function endsOf(part: Position[]): [Position, Position] {
  return [part[0], part[part.length - 1]];
}

export function withoutRepeatedPositions(part: Position[]): Position[] {
  const kept = part.filter((position, index) => index === 0 || !isSame(position, part[index - 1]));
  // A filtered array holds spare room, which adds up over millions of parts.
  return kept.length < part.length ? kept : part;
}

function isSame(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}
