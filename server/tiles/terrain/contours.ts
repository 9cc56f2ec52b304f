import type { GeoJSONVTFeature } from '@maplibre/geojson-vt';
import contour from 'maplibre-contour';
import simplify from 'simplify-js';
import { type BaseMapLayers, TERRAIN_TILE_SIZE, type TileAddress } from '@/common/tiles';
import { TILE_EXTENT } from '@/server/tiles/tileGrid';
import type { Grid } from './HeightMap';
import { type Pyramid, RESAMPLING_MARGIN_PX } from './pyramid';
import { evenSteps, resample } from './resample';

const FEET_PER_METRE = 1 / 0.3048;

/** Further out, contours would run together and the hillshade says enough. */
const INTERVAL_FEET_BY_ZOOM: Partial<Record<number, number>> = { 10: 200, 11: 100 };
const INTERVALS_PER_INDEX = 5;

/** A map tile is traced from a quarter of a terrain tile of the zoom above. */
const SOURCE_PX = TERRAIN_TILE_SIZE / 2;
/** Twice as many cells as pixels, so that bends come out round. */
const CELLS = 2 * SOURCE_PX;
/** In tile units: half a screen point at the tile's own zoom. */
const TOLERANCE = 4;

export function contoursOf(pyramid: Pyramid, address: TileAddress): GeoJSONVTFeature[] {
  const intervalFeet = INTERVAL_FEET_BY_ZOOM[address.z];
  const corners = intervalFeet && heightsAtCellCorners(pyramid, address);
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
    features.push({ type: 2, tags, geometry: lines.map(simplifyLine) });
  }
  return features;
}

/** Neighbouring tiles share the corners along their edge, so their contours meet. */
function heightsAtCellCorners(pyramid: Pyramid, { z, x, y }: TileAddress): Grid | null {
  const heights = pyramid[z - 1];
  if (!heights.get(Math.floor(x / 2), Math.floor(y / 2))) return null;

  const side = SOURCE_PX + 2 * RESAMPLING_MARGIN_PX;
  const left = x * SOURCE_PX - RESAMPLING_MARGIN_PX;
  const top = y * SOURCE_PX - RESAMPLING_MARGIN_PX;
  const corners = evenSteps(RESAMPLING_MARGIN_PX, SOURCE_PX / CELLS, CELLS + 1);
  return resample(heights.read({ left, top, width: side, height: side }), corners, corners);
}

/** The tracer gives a line as x, y, x, y… */
function simplifyLine(flat: number[]): [number, number][] {
  const points = [];
  for (let index = 0; index < flat.length; index += 2) {
    points.push({ x: flat[index], y: flat[index + 1] });
  }
  return simplify(points, TOLERANCE).map(({ x, y }) => [x, y]);
}
