import type { GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { convertLength } from '@turf/helpers';
import contour from 'maplibre-contour';
import simplify from 'simplify-js';
import type { BaseMapLayers } from '@/common/tiles';
import { TILE_EXTENT, encodeLayers } from '@/server/tiles/encodeLayers';
import type { Grid } from './HeightMap';
import { REACH_PX, evenSteps, resample } from './resample';

const FEET_PER_METRE = convertLength(1, 'metres', 'feet');
const INTERVALS_PER_INDEX = 5;

/** `cells` is how finely a tile is traced, and `tolerance` is in tile units. */
export type ContourDetail = { intervalFeet: number; cells: number; tolerance: number };

/** A tile's encoded `contours` layer, from its heights with a margin of `REACH_PX`. */
export function contourLayer(heights: Grid, detail: ContourDetail): Uint8Array | null {
  const features: GeoJSONVTFeature[] = [];
  for (const [level, lines] of Object.entries(traceByFeet(heights, detail))) {
    const feet = Number(level);
    // The coastline already draws sea level.
    if (feet <= 0) continue;
    const isIndex = feet % (detail.intervalFeet * INTERVALS_PER_INDEX) === 0;
    const tags: BaseMapLayers['contours'] = { feet, index: isIndex ? 1 : 0 };
    const geometry = lines.map((line) => simplifyLine(line, detail.tolerance));
    features.push({ type: 2, tags, geometry });
  }
  return features.length > 0 ? encodeLayers({ contours: { features } }) : null;
}

/** Neighbouring tiles share the cell corners along their edge, so their contours meet. */
function traceByFeet(heights: Grid, detail: ContourDetail): Record<number, number[][]> {
  const sidePx = heights.width - 2 * REACH_PX;
  const corners = evenSteps(REACH_PX, sidePx / detail.cells, detail.cells + 1);
  const { width, height, values } = resample(heights, corners, corners);
  const feetAt = (x: number, y: number): number => values[y * width + x] * FEET_PER_METRE;
  const tile = new contour.HeightTile(width, height, feetAt);
  return contour.generateIsolines(detail.intervalFeet, tile, TILE_EXTENT, 0);
}

/** The tracer gives a line as x, y, x, y… */
function simplifyLine(flat: number[], tolerance: number): [number, number][] {
  const points = [];
  for (let index = 0; index < flat.length; index += 2) {
    points.push({ x: flat[index], y: flat[index + 1] });
  }
  return simplify(points, tolerance).map(({ x, y }) => [x, y]);
}
