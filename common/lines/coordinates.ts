import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js';
import type { Position } from '@/common/geometry';

/** A position as JSTS works on it. */
export function toCoordinate([lon, lat]: Position): Coordinate {
  return new Coordinate(lon, lat);
}

export function toPosition({ x, y }: Coordinate): Position {
  return [x, y];
}
