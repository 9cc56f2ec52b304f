import { toMercator, toWgs84 } from '@turf/projection';
import type { Bbox, Position } from './geometry';
import type { TileAddress } from './tiles';

/** The equator's length in Web Mercator metres. */
export const WORLD_WIDTH_M = 2 * Math.PI * 6_378_137;

/** A place on the grid, counted in tiles from the north-west corner of the world. */
type GridPoint = { x: number; y: number };

export function toGridPoint(position: Position, zoom: number): GridPoint {
  const [eastM, northM] = toMercator(position);
  return {
    x: (0.5 + eastM / WORLD_WIDTH_M) * 2 ** zoom,
    y: (0.5 - northM / WORLD_WIDTH_M) * 2 ** zoom,
  };
}

export function fromGridPoint({ x, y }: GridPoint, zoom: number): Position {
  const eastM = (x / 2 ** zoom - 0.5) * WORLD_WIDTH_M;
  const northM = (0.5 - y / 2 ** zoom) * WORLD_WIDTH_M;
  return toWgs84<Position>([eastM, northM]);
}

/** The tiles that a rectangle touches, and `rings` more on every side. */
export function tilesCovering(bbox: Bbox, zoom: number, rings = 0): TileAddress[] {
  const [west, south, east, north] = bbox;
  const first = toGridPoint([west, north], zoom);
  const last = toGridPoint([east, south], zoom);
  const tileAt = (place: number): number => Math.min(Math.max(Math.floor(place), 0), 2 ** zoom - 1);

  const tiles: TileAddress[] = [];
  for (let y = tileAt(first.y - rings); y <= tileAt(last.y + rings); y++) {
    for (let x = tileAt(first.x - rings); x <= tileAt(last.x + rings); x++) {
      tiles.push({ z: zoom, x, y });
    }
  }
  return tiles;
}
