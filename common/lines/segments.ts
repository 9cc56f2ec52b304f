import { degreesToRadians } from '@turf/helpers';
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js';
import LineSegment from 'jsts/org/locationtech/jts/geom/LineSegment.js';
import type { Bbox, Position } from '@/common/geometry';
import { toCoordinate, toPosition } from './coordinates';

/** The straight piece of a line's part from vertex `index` to the next. */
export type Segment = { part: Position[]; index: number };

export function segmentBbox({ part, index }: Segment): Bbox {
  const from = part[index];
  const to = part[index + 1];
  return [
    Math.min(from[0], to[0]),
    Math.min(from[1], to[1]),
    Math.max(from[0], to[0]),
    Math.max(from[1], to[1]),
  ];
}

export function nearestOnSegment({ part, index }: Segment, position: Position): Position {
  // JSTS measures on a plane, where a degree of longitude must first be narrowed to its true width.
  const lonScale = Math.cos(degreesToRadians(position[1]));
  const onPlane = ([lon, lat]: Position): Coordinate => new Coordinate(lon * lonScale, lat);
  const segment = new LineSegment(onPlane(part[index]), onPlane(part[index + 1]));
  const { x, y } = segment.closestPoint(onPlane(position));
  return [x / lonScale, y];
}

/** The position at a fraction, from 0 to 1, of the way along a segment. */
export function alongSegment(segment: Segment, fraction: number): Position {
  return toPosition(toLineSegment(segment).pointAlong(fraction));
}

/** Where two segments cross or touch, if they do. */
export function crossingOf(first: Segment, second: Segment): Position | null {
  const crossing = toLineSegment(first).intersection(toLineSegment(second));
  return crossing && toPosition(crossing);
}

function toLineSegment({ part, index }: Segment): LineSegment {
  return new LineSegment(toCoordinate(part[index]), toCoordinate(part[index + 1]));
}
