import { bboxAround, bboxOf } from '@/common/bbox';
import type { Bbox, LineGeometry, Position } from '@/common/geometry';
import { BoxIndex } from '@/common/lines/BoxIndex';
import { LineIndex } from '@/common/lines/LineIndex';

/** For all the roads or summer trails, which one `LineIndex` would keep unpacked. */
export class CoarseLineIndex<Line extends { geometry: LineGeometry }> {
  private readonly boxes: BoxIndex<Line>;

  constructor(lines: Line[]) {
    this.boxes = new BoxIndex(lines, (line) => bboxOf(line.geometry));
  }

  /** A fine index that holds every line that enters the box. */
  around(bbox: Bbox): LineIndex<Line> {
    return new LineIndex(this.boxes.overlapping(bbox));
  }

  /** The lines that come within the radius, nearest first. */
  linesNear(position: Position, radiusM: number): Line[] {
    const nearby = this.around(bboxAround(position, radiusM));
    return nearby.near(position, radiusM).map(({ line }) => line);
  }
}
