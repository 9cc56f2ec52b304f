import { bbox } from '@turf/bbox';
import { METRES_PER_DEGREE } from './distance';
import type { Bbox, Geometry, Position } from './geometry';

export function bboxOf(geometry: Geometry): Bbox {
  const [west, south, east, north] = bbox(geometry);
  return [west, south, east, north];
}

export function bboxCenter([west, south, east, north]: Bbox): Position {
  return [(west + east) / 2, (south + north) / 2];
}

export function bboxContains([west, south, east, north]: Bbox, [lon, lat]: Position): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function bboxesOverlap([west, south, east, north]: Bbox, other: Bbox): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other;
  return west <= otherEast && east >= otherWest && south <= otherNorth && north >= otherSouth;
}

export function growBbox([west, south, east, north]: Bbox, marginM: number): Bbox {
  const latMargin = marginM / METRES_PER_DEGREE;
  const lonMargin = latMargin / Math.cos((north * Math.PI) / 180);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

export function bboxAround([lon, lat]: Position, radiusM: number): Bbox {
  return growBbox([lon, lat, lon, lat], radiusM);
}
