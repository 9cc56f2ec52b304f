import { bearing } from '@turf/bearing';
import { bearingToAzimuth } from '@turf/helpers';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { formatDistance, type Units } from '@/utils/format/units';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Whole degrees clockwise from true north, from 0 to 359. */
function bearingDegrees(from: Position, to: Position): number {
  return Math.round(bearingToAzimuth(bearing(from, to))) % 360;
}

/** The straight line to somewhere: "1.2 mi NE (48°)". */
export function formatBeeline(from: Position, to: Position, units: Units): string {
  const degrees = bearingDegrees(from, to);
  const point = Math.round((degrees / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return `${formatDistance(distanceM(from, to), units)} ${COMPASS_POINTS[point]} (${degrees}°)`;
}
