import simplify from 'simplify-js';
import { bboxCenter, bboxOf } from '@/common/bbox';
import { lonScaleAt } from '@/common/distance';
import type { LineString } from '@/utils/routing/leg';

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A smaller range would draw a gentle meadow as mountains. */
const LEAST_PROFILE_RANGE_M = 60;
/** In points. Finer detail cannot be seen. */
const TOLERANCE = 0.2;

/** A route's shape, north up, in the middle of a square. */
export function shapePoints(route: LineString, side: number): Point[] {
  const bbox = bboxOf(route);
  const [west, south, east, north] = bbox;
  const [centreLon, centreLat] = bboxCenter(bbox);
  const lonScale = lonScaleAt([centreLon, centreLat]);
  const scale = side / Math.max((east - west) * lonScale, north - south, Number.EPSILON);

  const points = route.coordinates.map(([lon, lat]) => ({
    x: side / 2 + (lon - centreLon) * lonScale * scale,
    y: side / 2 - (lat - centreLat) * scale,
  }));
  return simplify(points, TOLERANCE);
}

/** The skyline of evenly spaced heights. The lowest lies on the foot of the box. */
export function profilePoints(heightsM: number[], { width, height }: Size): Point[] {
  const lowestM = Math.min(...heightsM);
  const rangeM = Math.max(Math.max(...heightsM) - lowestM, LEAST_PROFILE_RANGE_M);
  const points = heightsM.map((heightM, index) => ({
    x: (width * index) / (heightsM.length - 1),
    y: height * (1 - (heightM - lowestM) / rangeM),
  }));
  return simplify(points, TOLERANCE);
}

/** As the `points` of an SVG polyline. */
export function svgPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
