import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import type { LineIndex } from '@/common/lines/LineIndex';
import { roundPosition } from '@/common/lines/roundPosition';
import type { Segment } from '@/common/lines/segments';
import { LINE_TOLERANCE_M } from '@/server/improve/geometry/tidyLine';
import { endSpotsOf, type Junctions, NEAR_MISS_M, type Spot } from './Junctions';

/** A line that has been this far from its own end and returns to it makes a loop. */
const LOOP_WIDTH_M = 2 * NEAR_MISS_M;

/** Joins both ends of a part to every part that they touch or narrowly miss. */
export function joinEnds(part: Position[], lines: LineIndex, junctions: Junctions): void {
  for (const end of endSpotsOf(part)) joinEnd(end, lines, junctions);
}

/** The nearest part would not do: a road that meets another must also meet the ski trail on it. */
function joinEnd(end: Spot, lines: LineIndex, junctions: Junctions): void {
  const nearPoints = lines
    .segmentsNear(end.position, NEAR_MISS_M)
    .filter((near) => near.part !== end.part || closesLoop(end, near));
  for (const [part, [nearest]] of groupBy(nearPoints, (near) => near.part)) {
    const touches = nearest.distanceM <= LINE_TOLERANCE_M;
    const sameJunctionM = touches ? LINE_TOLERANCE_M : NEAR_MISS_M;
    const isJoined = junctions
      .between(end.part, part)
      .some((position) => distanceM(position, end.position) <= sameJunctionM);
    if (isJoined) continue;
    const position = touches ? end.position : roundPosition(nearest.position);
    junctions.add({ spot: end, otherSpot: { part, index: nearest.index, position } });
  }
}

function closesLoop(end: Spot, ownSegment: Segment): boolean {
  const first = Math.min(end.index, ownSegment.index) + 1;
  const last = Math.max(end.index, ownSegment.index);
  const between = end.part.slice(first, last + 1);
  return between.some((position) => distanceM(position, end.position) > LOOP_WIDTH_M);
}
