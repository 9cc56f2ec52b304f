import { distanceM } from '@/common/distance';
import type { Bbox, Position } from '@/common/geometry';

/** The numbers that are kept of each vertex. */
const [LON, LAT, ALONG_M] = [0, 1, 2];
const NUMBERS_PER_VERTEX = 3;

/** A line's vertices, one part after another, in a third of the memory that its GeoJSON takes. */
export class Vertices {
  private readonly numbers: Float64Array;

  constructor(parts: Position[][]) {
    const numbers: number[] = [];
    for (const part of parts) {
      let alongM = 0;
      for (let index = 0; index < part.length; index++) {
        if (index > 0) alongM += distanceM(part[index - 1], part[index]);
        numbers.push(part[index][0], part[index][1], alongM);
      }
    }
    this.numbers = new Float64Array(numbers);
  }

  /** How far along its part a vertex lies. */
  alongM(vertex: number): number {
    return this.numbers[vertex * NUMBERS_PER_VERTEX + ALONG_M];
  }

  /** From `start` up to, but not including, `end`. */
  slice(start: number, end: number): Position[] {
    const positions: Position[] = [];
    for (let vertex = start; vertex < end; vertex++) {
      const offset = vertex * NUMBERS_PER_VERTEX;
      positions.push([this.numbers[offset + LON], this.numbers[offset + LAT]]);
    }
    return positions;
  }

  /** The vertices of a slice at which a segment starts that may pass through the box. */
  segmentsIn([west, south, east, north]: Bbox, start: number, end: number): number[] {
    const { numbers } = this;
    const found: number[] = [];
    for (let vertex = start; vertex < end; vertex++) {
      const from = vertex * NUMBERS_PER_VERTEX;
      const to = from + NUMBERS_PER_VERTEX;
      const liesToOneSide =
        (numbers[from + LON] < west && numbers[to + LON] < west) ||
        (numbers[from + LON] > east && numbers[to + LON] > east) ||
        (numbers[from + LAT] < south && numbers[to + LAT] < south) ||
        (numbers[from + LAT] > north && numbers[to + LAT] > north);
      if (!liesToOneSide) found.push(vertex);
    }
    return found;
  }
}
