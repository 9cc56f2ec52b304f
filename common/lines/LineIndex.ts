import { bboxAround, bboxesOverlap, bboxOf } from '@/common/bbox';
import { type Bbox, type LineGeometry, partsOf, type Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { BoxIndex } from './BoxIndex';
import { nearestOnSegment, type Segment, segmentBbox } from './segments';

/** A box for each segment would take gigabytes, and one for each part would hold too much. */
const SEGMENTS_PER_BOX = 16;

type HasLine = { geometry: LineGeometry };
type LineSegment<Line> = Segment & { line: Line };
/** The point of a segment that is nearest to the position asked about. */
type NearPoint<Line> = LineSegment<Line> & { position: Position; distanceM: number };

/** Finds the trails and roads near a position. */
export class LineIndex<Line extends HasLine = HasLine> {
  /** Holds the first segment of each box. */
  private readonly boxes: BoxIndex<LineSegment<Line>>;

  constructor(lines: Line[]) {
    const firstSegments: LineSegment<Line>[] = [];
    for (const line of lines) {
      for (const part of partsOf(line.geometry)) {
        for (let index = 0; index < part.length - 1; index += SEGMENTS_PER_BOX) {
          firstSegments.push({ line, part, index });
        }
      }
    }
    this.boxes = new BoxIndex(firstSegments, ({ part, index }) =>
      bboxOf({ type: 'LineString', coordinates: part.slice(index, index + SEGMENTS_PER_BOX + 1) }),
    );
  }

  /** The nearest point of each line that comes within the radius, nearest first. */
  near(position: Position, radiusM: number): NearPoint<Line>[] {
    const pointsByLine = groupBy(this.segmentsNear(position, radiusM), ({ line }) => line);
    return [...pointsByLine.values()].map(([nearest]) => nearest);
  }

  /** The nearest point of each segment that comes within the radius, nearest first. */
  segmentsNear(from: Position, radiusM: number): NearPoint<Line>[] {
    return this.segmentsIn(bboxAround(from, radiusM))
      .map(({ line, part, index }) => {
        const { position, distanceM } = nearestOnSegment({ part, index }, from);
        return { line, part, index, position, distanceM };
      })
      .filter((point) => point.distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }

  /** `isWanted` spares the work on parts whose segments would only be thrown away. */
  segmentsIn(bbox: Bbox, isWanted?: (part: Position[]) => boolean): LineSegment<Line>[] {
    const segments: LineSegment<Line>[] = [];
    for (const { line, part, index: first } of this.boxes.overlapping(bbox)) {
      if (isWanted && !isWanted(part)) continue;
      const end = Math.min(first + SEGMENTS_PER_BOX, part.length - 1);
      for (let index = first; index < end; index++) {
        const segment = { line, part, index };
        if (bboxesOverlap(bbox, segmentBbox(segment))) segments.push(segment);
      }
    }
    return segments;
  }
}
