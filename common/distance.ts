import { distance } from '@turf/distance';
import { earthRadius } from '@turf/helpers';
import type { Position } from './geometry';

/** The length of a degree of latitude. */
export const METRES_PER_DEGREE = (earthRadius * Math.PI) / 180;

/** The haversine distance between two positions. */
export function distanceM(from: Position, to: Position): number {
  return distance(from, to, { units: 'metres' });
}

export function lineLengthM(line: Position[]): number {
  let total = 0;
  for (let index = 1; index < line.length; index++) {
    total += distanceM(line[index - 1], line[index]);
  }
  return total;
}
