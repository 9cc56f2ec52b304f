import { distance } from '@turf/distance';
import { degreesToRadians, earthRadius } from '@turf/helpers';
import type { Position } from './geometry';

/** The length of a degree of latitude. */
export const METRES_PER_DEGREE = (earthRadius * Math.PI) / 180;

/** How long a degree of longitude is there, as a share of a degree of latitude. */
export function lonScaleAt(position: Position): number {
  return Math.cos(degreesToRadians(position[1]));
}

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
