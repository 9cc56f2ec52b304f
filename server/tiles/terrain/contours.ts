import type { GeoJSONVTFeature } from '@maplibre/geojson-vt';
import contour from 'maplibre-contour';
import simplify from 'simplify-js';
import { TILE_EXTENT } from '@/common/tileGrid';
import { type BaseMapLayers, TERRAIN_TILE_SIZE, type TileAddress } from '@/common/tiles';
import type { Grid } from './HeightMap';
import type { Pyramid } from './pyramid';
import { REACH_PX, evenSteps, resample } from './resample';

const FEET_PER_METRE = 1 / 0.3048;

/** `cells` is how finely a tile is traced, and `tolerance` is in tile units. */
type Detail = { intervalFeet: number; cells: number; tolerance: number };

/**
 * The top zoom is also drawn many times enlarged, so its bends must be round. Below zoom 10,
 * contours would run together and the hillshade says enough.
 */
const DETAIL_BY_ZOOM: Partial<Record<number, Detail>> = {
  10: { intervalFeet: 200, cells: 128, tolerance: 5 },
  11: { intervalFeet: 100, cells: 256, tolerance: 1.5 },
};
const INTERVALS_PER_INDEX = 5;

/** A map tile is traced from a quarter of a terrain tile of the zoom above. */
const SOURCE_PX = TERRAIN_TILE_SIZE / 2;

export function contoursOf(pyramid: Pyramid, address: TileAddress): GeoJSONVTFeature[] {
  const detail = DETAIL_BY_ZOOM[address.z];
  if (!detail) return [];
  const { intervalFeet, cells, tolerance } = detail;
  const corners = heightsAtCellCorners(pyramid, address, cells);
  if (!corners) return [];

  const { width, height, values } = corners;
  const feetAt = (x: number, y: number): number => values[y * width + x] * FEET_PER_METRE;
  const tile = new contour.HeightTile(width, height, feetAt);
  const linesByFeet = contour.generateIsolines(intervalFeet, tile, TILE_EXTENT, 0);

  const features: GeoJSONVTFeature[] = [];
  for (const [level, lines] of Object.entries(linesByFeet)) {
    const feet = Number(level);
    // The coastline already draws sea level.
    if (feet <= 0) continue;
    const isIndex = feet % (intervalFeet * INTERVALS_PER_INDEX) === 0;
    const tags: BaseMapLayers['contours'] = { feet, index: isIndex ? 1 : 0 };
    features.push({ type: 2, tags, geometry: lines.map((line) => simplifyLine(line, tolerance)) });
  }
  return features;
}

/** Neighbouring tiles share the corners along their edge, so their contours meet. */
function heightsAtCellCorners(
  pyramid: Pyramid,
  { z, x, y }: TileAddress,
  cells: number,
): Grid | null {
  const heights = pyramid[z - 1];
  if (!heights.get(Math.floor(x / 2), Math.floor(y / 2))) return null;

  const side = SOURCE_PX + 2 * REACH_PX;
  const left = x * SOURCE_PX - REACH_PX;
  const top = y * SOURCE_PX - REACH_PX;
  const corners = evenSteps(REACH_PX, SOURCE_PX / cells, cells + 1);
  return resample(heights.read({ left, top, width: side, height: side }), corners, corners);
}

/** The tracer gives a line as x, y, x, y… */
function simplifyLine(flat: number[], tolerance: number): [number, number][] {
  const points = [];
  for (let index = 0; index < flat.length; index += 2) {
    points.push({ x: flat[index], y: flat[index + 1] });
  }
  return simplify(points, tolerance).map(({ x, y }) => [x, y]);
}
