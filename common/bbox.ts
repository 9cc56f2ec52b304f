import { bbox } from '@turf/bbox';
import { METRES_PER_DEGREE } from './distance';
import type { Bbox, Geometry, Position } from './geometry';

/** A box's sides. The router tests boxes by the thousand, and with no JIT destructuring is slow. */
const [WEST, SOUTH, EAST, NORTH] = [0, 1, 2, 3];

export function bboxOf(geometry: Geometry): Bbox {
  const [west, south, east, north] = bbox(geometry);
  return [west, south, east, north];
}

export function bboxCenter([west, south, east, north]: Bbox): Position {
  return [(west + east) / 2, (south + north) / 2];
}

export function bboxContains(box: Bbox, position: Position): boolean {
  const lon = position[0];
  const lat = position[1];
  return lon >= box[WEST] && lon <= box[EAST] && lat >= box[SOUTH] && lat <= box[NORTH];
}

export function bboxesOverlap(box: Bbox, other: Bbox): boolean {
  return (
    box[WEST] <= other[EAST] &&
    box[EAST] >= other[WEST] &&
    box[SOUTH] <= other[NORTH] &&
    box[NORTH] >= other[SOUTH]
  );
}

export function growBbox([west, south, east, north]: Bbox, marginM: number): Bbox {
  const latMargin = marginM / METRES_PER_DEGREE;
  const lonMargin = latMargin / Math.cos((north * Math.PI) / 180);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

export function bboxAround([lon, lat]: Position, radiusM: number): Bbox {
  return growBbox([lon, lat, lon, lat], radiusM);
}
