import simplify from 'simplify-js';
import { lonScaleAt, METRES_PER_DEGREE } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { withoutRepeatedPositions } from '@/common/lines/parts';
import { roundPosition } from '@/common/lines/roundPosition';

/** A line's part or an area's ring, rounded and with only the vertices that the tolerance needs. */
export function simplifyPart(part: Position[], toleranceM: number): Position[] {
  const lonScale = lonScaleAt(part[0]);
  const points = part.map(([lon, lat]) => ({ x: lon * lonScale, y: lat }));
  const kept = simplify(points, toleranceM / METRES_PER_DEGREE, true);
  return withoutRepeatedPositions(kept.map(({ x, y }) => roundPosition([x / lonScale, y])));
}
