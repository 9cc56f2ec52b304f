import { bboxOf } from '@/common/bbox';
import {
  type Bbox,
  type Geometry,
  type LineGeometry,
  partsOf,
  type Position,
} from '@/common/geometry';
import { lineOf } from '@/common/lines/parts';
import { STEPS_PER_DEGREE } from '@/common/lines/roundPosition';
import type { Segment } from '@/common/lines/segments';

/** Read once: under tsx each use of an import is a call, which would cost more than the unpacking. */
const STEPS = STEPS_PER_DEGREE;

/**
 * A line of rounded positions that takes 8 bytes for each, where an array of two numbers takes 72.
 * It reads as any other line does, but each reading of `coordinates` makes new arrays. So a step may
 * look at every line in turn, and should not keep the parts of them all.
 */
export class PackedLine {
  readonly type = 'MultiLineString';
  /** As in GeoJSON. It lets `bboxOf` answer without unpacking. */
  readonly bbox: Bbox;
  /** Each position's longitude and then its latitude, in whole steps. */
  private readonly steps: Int32Array;
  private readonly partLengths: number[];

  constructor(line: LineGeometry) {
    const parts = partsOf(line);
    const steps: number[] = [];
    for (const part of parts) {
      for (const [lon, lat] of part) steps.push(Math.round(lon * STEPS), Math.round(lat * STEPS));
    }
    this.bbox = bboxOf(line);
    this.steps = new Int32Array(steps);
    this.partLengths = parts.map((part) => part.length);
  }

  /**
   * The arrays are cut from longer ones. Once one step had kept what a literal such as `[lon, lat]`
   * made, V8 would put all that it makes in the old heap, which is far slower to clear.
   */
  get coordinates(): Position[][] {
    const degrees: number[] = [];
    for (const steps of this.steps) degrees.push(steps / STEPS);
    const positions: Position[] = [];
    for (let index = 0; index < degrees.length; index += 2) {
      positions.push(degrees.slice(index, index + 2) as Position);
    }
    return this.partLengths.map((length) => positions.splice(0, length));
  }

  /** The segments whose boxes overlap this one. It unpacks no others. */
  segmentsIn(bbox: Bbox): Segment[] {
    const [west, south, east, north] = bbox.map((degrees) => degrees * STEPS);
    const segments: Segment[] = [];
    let first = 0;
    for (const length of this.partLengths) {
      for (let index = first; index < first + length - 1; index++) {
        const fromLon = this.steps[2 * index];
        const fromLat = this.steps[2 * index + 1];
        const toLon = this.steps[2 * index + 2];
        const toLat = this.steps[2 * index + 3];
        if (Math.max(fromLon, toLon) < west || Math.min(fromLon, toLon) > east) continue;
        if (Math.max(fromLat, toLat) < south || Math.min(fromLat, toLat) > north) continue;
        const from: Position = [fromLon / STEPS, fromLat / STEPS];
        segments.push({ part: [from, [toLon / STEPS, toLat / STEPS]], index: 0 });
      }
      first += length;
    }
    return segments;
  }
}

/** The shape as plain GeoJSON. */
export function unpacked(shape: Geometry): Geometry {
  return shape instanceof PackedLine ? lineOf(shape.coordinates) : shape;
}
