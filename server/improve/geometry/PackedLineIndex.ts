import { bboxAround } from '@/common/bbox';
import type { Bbox, LineGeometry, Position } from '@/common/geometry';
import { BoxIndex } from '@/common/lines/BoxIndex';
import { nearestOnSegment, type Segment } from '@/common/lines/segments';
import { PackedLine } from './PackedLine';

/** Finds the trails and roads near a position. A `LineIndex` would keep them all unpacked. */
export class PackedLineIndex<Line extends { geometry: LineGeometry }> {
  private readonly boxes: BoxIndex<{ line: Line; packed: PackedLine }>;

  constructor(lines: Line[]) {
    const items = lines.map((line) => ({
      line,
      packed: line.geometry instanceof PackedLine ? line.geometry : new PackedLine(line.geometry),
    }));
    this.boxes = new BoxIndex(items, ({ packed }) => packed.bbox);
  }

  /** A quick test by boxes alone: false only when no line can reach into this one. */
  mayOverlap(bbox: Bbox): boolean {
    return this.boxes.overlapping(bbox).some(({ packed }) => packed.segmentsIn(bbox).length > 0);
  }

  /** The lines that come within the radius, nearest first. */
  near(position: Position, radiusM: number): { line: Line; distanceM: number }[] {
    const bbox = bboxAround(position, radiusM);
    return this.boxes
      .overlapping(bbox)
      .map(({ line, packed }) => ({ line, distanceM: gapM(position, packed.segmentsIn(bbox)) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }
}

function gapM(position: Position, segments: Segment[]): number {
  let nearestM = Infinity;
  for (const segment of segments) {
    nearestM = Math.min(nearestM, nearestOnSegment(segment, position).distanceM);
  }
  return nearestM;
}
