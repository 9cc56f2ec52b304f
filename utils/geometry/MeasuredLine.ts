import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { alongSegment } from '@/common/lines/segments';

/** A point of a line: how far along the line it lies, and how far from the position asked about. */
export type LinePoint = { position: Position; alongM: number; awayM: number };

/** A line that knows how far along it each of its points lies. */
export class MeasuredLine {
  readonly lengthM: number;
  private readonly vertexAlongM = [0];
  private index?: LineIndex;

  constructor(readonly positions: Position[]) {
    let alongM = 0;
    for (let vertex = 1; vertex < positions.length; vertex++) {
      alongM += distanceM(positions[vertex - 1], positions[vertex]);
      this.vertexAlongM.push(alongM);
    }
    this.lengthM = alongM;
  }

  /** The start, the end, and the positions between them that cut the line into equal steps. */
  evenPositions(steps: number): Position[] {
    const positions: Position[] = [];
    let segment = 0;
    for (let step = 0; step <= steps; step++) {
      const alongM = (this.lengthM * step) / steps;
      segment = this.segmentAt(alongM, segment);
      positions.push(this.positionOn(segment, alongM));
    }
    return positions;
  }

  positionAt(alongM: number): Position {
    return this.positionOn(this.segmentAt(alongM), alongM);
  }

  /** The rest of the line from a point along it. */
  onwardFrom(alongM: number): Position[] {
    return [this.positionAt(alongM), ...this.positions.slice(this.segmentAt(alongM) + 1)];
  }

  /** The nearest point of each segment within the radius, nearest first. */
  pointsNear(from: Position, radiusM: number): LinePoint[] {
    this.index ??= new LineIndex([
      { geometry: { type: 'LineString', coordinates: this.positions } },
    ]);
    return this.index.segmentsNear(from, radiusM).map(({ index, position, distanceM: awayM }) => {
      const alongM = this.vertexAlongM[index] + distanceM(this.positions[index], position);
      return { position, alongM, awayM };
    });
  }

  private segmentAt(alongM: number, earliest = 0): number {
    let segment = earliest;
    while (segment < this.positions.length - 2 && this.vertexAlongM[segment + 1] < alongM)
      segment++;
    return segment;
  }

  private positionOn(segment: number, alongM: number): Position {
    const startM = this.vertexAlongM[segment];
    const segmentM = this.vertexAlongM[segment + 1] - startM;
    const fraction = segmentM === 0 ? 0 : (alongM - startM) / segmentM;
    return alongSegment({ part: this.positions, index: segment }, fraction);
  }
}
