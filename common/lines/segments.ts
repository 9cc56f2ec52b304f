import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js';
import LineSegment from 'jsts/org/locationtech/jts/geom/LineSegment.js';
import { lonScaleAt, METRES_PER_DEGREE } from '@/common/distance';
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

export function nearestOnSegment(
  { part, index }: Segment,
  from: Position,
): { position: Position; distanceM: number } {
  const lonScale = lonScaleAt(from);
  const target = onPlane(from, lonScale);
  const segment = new LineSegment(
    onPlane(part[index], lonScale),
    onPlane(part[index + 1], lonScale),
  );
  const nearest = segment.closestPoint(target);
  return {
    position: [nearest.x / lonScale, nearest.y],
    distanceM: nearest.distance(target) * METRES_PER_DEGREE,
  };
}

/** JSTS measures on a plane, where a degree of longitude must first be narrowed to its true width. */
function onPlane(position: Position, lonScale: number): Coordinate {
  return new Coordinate(position[0] * lonScale, position[1]);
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
