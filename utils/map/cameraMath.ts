import { degreesToRadians } from '@turf/helpers';
import { toMercator, toWgs84 } from '@turf/projection';
import type { Bbox, Position } from '@/common/geometry';
import type { Camera } from '@/services/map';

export const MIN_ZOOM = 3.5;
/** The tiles end at zoom 11, and lines are true to 3 m. Any closer shows nothing more. */
export const MAX_ZOOM = 17;

/** The map's size in points, and how much of its top and bottom is covered. */
export type MapFrame = { width: number; height: number; top: number; bottom: number };

const EQUATOR_M = 40_075_016.686;
const WORLD_POINTS_AT_ZOOM_0 = 512;
/** Keeps what is framed away from the edges. */
const MARGIN = 32;

function mercatorUnitsPerPoint(zoom: number): number {
  return EQUATOR_M / (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom);
}

/** How much ground one point of the screen covers at the map's centre. */
export function metresPerPoint({ center, zoom }: Camera): number {
  return mercatorUnitsPerPoint(zoom) * Math.cos(degreesToRadians(center[1]));
}

/** Moves the camera so that its centre shows in the middle of the uncovered part of the map. */
export function centreInFrame({ center, zoom, bearing }: Camera, frame: MapFrame): Camera {
  const shiftDown = ((frame.bottom - frame.top) / 2) * mercatorUnitsPerPoint(zoom);
  const turn = degreesToRadians(bearing);
  const [x, y] = toMercator(center);
  const shifted: Position = [x - shiftDown * Math.sin(turn), y - shiftDown * Math.cos(turn)];
  return { center: toWgs84(shifted), zoom, bearing };
}

/** The camera, facing north, that shows a whole box in the uncovered part of the map. */
export function fitInFrame(bbox: Bbox, frame: MapFrame, closestZoom: number): Camera {
  const [left, bottom] = toMercator<Position>([bbox[0], bbox[1]]);
  const [right, top] = toMercator<Position>([bbox[2], bbox[3]]);
  const width = frame.width - 2 * MARGIN;
  const height = Math.max(frame.height - frame.top - frame.bottom - 2 * MARGIN, MARGIN);

  const unitsPerPoint = Math.max((right - left) / width, (top - bottom) / height);
  const fittingZoom = Math.log2(mercatorUnitsPerPoint(0) / unitsPerPoint);
  const zoom = Math.max(MIN_ZOOM, Math.min(fittingZoom, closestZoom));
  const center = toWgs84<Position>([(left + right) / 2, (bottom + top) / 2]);
  return centreInFrame({ center, zoom, bearing: 0 }, frame);
}

/** Whether a position shows well inside the uncovered part of the map. */
export function isInFrame(position: Position, camera: Camera, frame: MapFrame): boolean {
  const [x, y] = toMercator(position);
  const [centerX, centerY] = toMercator(camera.center);
  const east = (x - centerX) / mercatorUnitsPerPoint(camera.zoom);
  const north = (y - centerY) / mercatorUnitsPerPoint(camera.zoom);

  const turn = degreesToRadians(camera.bearing);
  const fromLeft = frame.width / 2 + east * Math.cos(turn) - north * Math.sin(turn);
  const fromTop = frame.height / 2 - east * Math.sin(turn) - north * Math.cos(turn);
  return (
    fromLeft > MARGIN &&
    fromLeft < frame.width - MARGIN &&
    fromTop > frame.top + MARGIN &&
    fromTop < frame.height - frame.bottom - MARGIN
  );
}
