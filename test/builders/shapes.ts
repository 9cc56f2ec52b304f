import { METRES_PER_DEGREE } from '@/common/distance';
import type { AreaGeometry, LineGeometry, PointGeometry, Position } from '@/common/geometry';
import { roundPosition } from '@/common/lines/roundPosition';

/** Metres east and north of a spot near Bend. */
export type Offset = [eastM: number, northM: number];

const [ORIGIN_LON, ORIGIN_LAT] = [-121.6, 44];
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos((ORIGIN_LAT * Math.PI) / 180);

export function at(eastM: number, northM: number): Position {
  return roundPosition([
    ORIGIN_LON + eastM / METRES_PER_DEGREE_EAST,
    ORIGIN_LAT + northM / METRES_PER_DEGREE,
  ]);
}

export function point(eastM: number, northM: number): PointGeometry {
  return { type: 'Point', coordinates: at(eastM, northM) };
}

export function line(...offsets: Offset[]): LineGeometry {
  return { type: 'LineString', coordinates: offsets.map((offset) => at(...offset)) };
}

/** A straight line to the east, between two distances from the origin. */
export function eastward(fromM: number, toM: number, northM = 0): LineGeometry {
  return line([fromM, northM], [toM, northM]);
}

export function polygon(...corners: Offset[]): AreaGeometry {
  return {
    type: 'Polygon',
    coordinates: [[...corners, corners[0]].map((corner) => at(...corner))],
  };
}

export function square([west, south]: Offset, sideM: number): AreaGeometry {
  const [east, north] = [west + sideM, south + sideM];
  return polygon([west, south], [east, south], [east, north], [west, north]);
}
