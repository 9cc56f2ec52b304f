import type { Bbox } from '@/common/geometry';
import { tilesCovering } from '@/common/tileGrid';
import { MAP_MAX_ZOOM, TERRAIN_MAX_ZOOM, type TileAddress } from '@/common/tiles';

/** Closer in, a screen shows little beyond the region, and a ring of terrain costs megabytes. */
const TERRAIN_RING_MAX_ZOOM = 6;

/** With one ring beyond the rectangle, so that the map does not stop dead at a region's edge. */
export function mapTilesOf(bbox: Bbox): TileAddress[] {
  return zoomsTo(MAP_MAX_ZOOM).flatMap((zoom) => tilesCovering(bbox, zoom, 1));
}

export function terrainTilesOf(bbox: Bbox): TileAddress[] {
  return zoomsTo(TERRAIN_MAX_ZOOM).flatMap((zoom) =>
    tilesCovering(bbox, zoom, zoom <= TERRAIN_RING_MAX_ZOOM ? 1 : 0),
  );
}

function zoomsTo(maxZoom: number): number[] {
  return Array.from({ length: maxZoom + 1 }, (_, zoom) => zoom);
}
