import { bearing } from '@turf/bearing';
import { bezierSpline } from '@turf/bezier-spline';
import { destination } from '@turf/destination';
import { degreesToRadians, lineString, radiansToDegrees } from '@turf/helpers';
import { getCoord } from '@turf/invariant';
import type { LineString, Point, Polygon } from 'geojson';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { roundPosition } from '@/common/lines/roundPosition';
import { NAMES, type Role } from './names';
import { noise } from './noise';
import type { PlanPoint } from './plan';

const OUTLINE_CORNERS = 120;

/** Lays the plan on the ground in one place. */
export class SampleArea {
  constructor(
    /** Its column in `NAMES`. */
    readonly index: number,
    readonly centre: Position,
    /** How far the plan is turned clockwise. */
    private readonly turnDegrees: number,
  ) {}

  name(role: Role): string {
    return NAMES[role][this.index];
  }

  /** This area's own smooth noise, with hills about `sizeKm` across. */
  noiseAt([x, y]: PlanPoint, sizeKm: number): number {
    return noise(x / sizeKm + 100 * this.index, y / sizeKm);
  }

  /** Every point is pushed aside by the same noise, so lines wander and still meet. */
  position([x, y]: PlanPoint): Position {
    // Noise from far apart, so that the two pushes are unrelated.
    const bentX = x + this.pushKm([x, y + 50]);
    const bentY = y + this.pushKm([x, y - 50]);
    const heading = radiansToDegrees(Math.atan2(bentX, bentY)) + this.turnDegrees;
    const [lon, lat] = getCoord(destination(this.centre, Math.hypot(bentX, bentY), heading));
    return roundPosition([lon, lat]);
  }

  private pushKm(at: PlanPoint): number {
    const longBend = 0.7 * this.noiseAt(at, 11);
    const wiggle = 0.1 * this.noiseAt(at, 1.2);
    return longBend + wiggle;
  }

  /** The reverse of `position`, but for the push. */
  roughPlanPoint(position: Position): PlanPoint {
    const distanceKm = distanceM(this.centre, position) / 1000;
    const angle = degreesToRadians(bearing(this.centre, position) - this.turnDegrees);
    return [distanceKm * Math.sin(angle), distanceKm * Math.cos(angle)];
  }

  point(at: PlanPoint): Point {
    return { type: 'Point', coordinates: this.position(at) };
  }

  curve(through: PlanPoint[]): LineString {
    const { coordinates } = bezierSpline(lineString(through), { resolution: 4000 }).geometry;
    return { type: 'LineString', coordinates: coordinates.map(([x, y]) => this.position([x, y])) };
  }

  outline([x, y]: PlanPoint, radiusKm: number): Polygon {
    const ring = Array.from({ length: OUTLINE_CORNERS }, (_, corner) => {
      const angle = (2 * Math.PI * corner) / OUTLINE_CORNERS;
      const [towardX, towardY] = [Math.cos(angle), Math.sin(angle)];
      const reachKm = radiusKm * (1 + 0.2 * this.noiseAt([x + towardX, y + towardY], 1.5));
      return this.position([x + reachKm * towardX, y + reachKm * towardY]);
    });
    return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
  }
}
