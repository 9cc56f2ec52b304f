import { bboxesOverlap, bboxOf } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import type { LineIndex } from '@/common/lines/LineIndex';
import { endsOf, lineOf } from '@/common/lines/parts';
import { roundPosition } from '@/common/lines/roundPosition';
import { crossingOf, nearestOnSegment, type Segment, segmentBbox } from '@/common/lines/segments';
import { LINE_TOLERANCE_M } from '@/server/improve/geometry/tidyLine';
import { compareAlongPart, type Meeting, NEAR_MISS_M } from './Junctions';

/** A snow trail drawn over a road crosses it at every bend. A route needs far fewer ways across. */
const SIDE_BY_SIDE_SPACING_M = 1000;
/** Most of a line is far from any other, so a search for each segment would be wasted. */
const SEGMENTS_PER_SEARCH = 16;

type PartTest = (part: Position[]) => boolean;

/** Where a part crosses the other parts that are wanted. */
export function findCrossings(part: Position[], lines: LineIndex, isWanted: PartTest): Meeting[] {
  const crossings: Meeting[] = [];
  for (const [segment, other] of closePairs(part, lines, isWanted)) {
    const crossing = crossingOf(segment, other);
    if (!crossing || isAtAnEnd(crossing, part) || isAtAnEnd(crossing, other.part)) continue;
    const position = roundPosition(crossing);
    crossings.push({
      spot: { part, index: segment.index, position },
      otherSpot: { part: other.part, index: other.index, position },
    });
  }
  crossings.sort((first, second) => compareAlongPart(first.spot, second.spot));
  const byOtherPart = groupBy(crossings, ({ otherSpot }) => otherSpot.part);
  return [...byOtherPart.values()].flatMap(thinOut);
}

/** Each segment of the part with each other segment that its box overlaps. */
function closePairs(part: Position[], lines: LineIndex, isWanted: PartTest): [Segment, Segment][] {
  const pairs: [Segment, Segment][] = [];
  for (let first = 0; first < part.length - 1; first += SEGMENTS_PER_SEARCH) {
    const stretch = part.slice(first, first + SEGMENTS_PER_SEARCH + 1);
    const others = lines.segmentsIn(bboxOf(lineOf([stretch])), isWanted);
    if (others.length === 0) continue;
    const segments = stretch.slice(1).map((_end, offset) => ({ part, index: first + offset }));
    const boxes = segments.map(segmentBbox);
    for (const other of others) {
      const otherBbox = segmentBbox(other);
      for (let offset = 0; offset < segments.length; offset++) {
        if (bboxesOverlap(otherBbox, boxes[offset])) pairs.push([segments[offset], other]);
      }
    }
  }
  return pairs;
}

/** Such a touch is joined at the end itself, which leaves no stub beyond the junction. */
function isAtAnEnd(position: Position, part: Position[]): boolean {
  return endsOf(part).some((end) => distanceM(end, position) <= LINE_TOLERANCE_M);
}

/** Where two parts run side by side, keeps their first and last crossing and a few between. */
function thinOut(crossings: Meeting[]): Meeting[] {
  const kept = [crossings[0]];
  for (let index = 1; index < crossings.length; index++) {
    const [previous, crossing, next] = crossings.slice(index - 1, index + 2);
    const sinceKeptM = distanceM(kept[kept.length - 1].spot.position, crossing.spot.position);
    const isNeedless =
      next !== undefined &&
      sinceKeptM < SIDE_BY_SIDE_SPACING_M &&
      runSideBySide(previous, crossing) &&
      runSideBySide(crossing, next);
    if (!isNeedless) kept.push(crossing);
  }
  return kept;
}

function runSideBySide(from: Meeting, to: Meeting): boolean {
  if (from.spot.index === to.spot.index) return true;
  const halfway = from.spot.part[Math.ceil((from.spot.index + to.spot.index) / 2)];
  const { part } = from.otherSpot;
  const otherIndexes = [from.otherSpot.index, to.otherSpot.index];
  for (let index = Math.min(...otherIndexes); index <= Math.max(...otherIndexes); index++) {
    if (nearestOnSegment({ part, index }, halfway).distanceM <= NEAR_MISS_M) return true;
  }
  return false;
}
