import { statSync } from 'node:fs';
import { toMercator, toWgs84 } from '@turf/projection';
import { type GeoTIFFImage, fromFile } from 'geotiff';
import type { Bbox, Position } from '@/common/geometry';
import { InputError } from '@/server/inputError';
import type { Grid, PixelBox } from './HeightMap';

/** Files mark a gap with all sorts of impossible heights, and do not always declare which. */
const LOWEST_LAND_M = -450;
const HIGHEST_LAND_M = 9000;

const WEB_MERCATOR_EPSG = 3857;
/** WGS 84, and NAD 83 as the USGS publishes. They differ by a metre or two. */
const DEGREES_EPSG = [4326, 4269];

export type TerrainFile = {
  bbox: Bbox;
  width: number;
  height: number;
  /** The column and row of a position, in pixels from the file's corner. */
  pixelAt: (position: Position) => { column: number; row: number };
  read: (box: PixelBox) => Promise<Grid>;
};

/** Opens a GeoTIFF for as long as `work` runs, and names the file in any error. */
export async function withTerrainFile<Result>(
  path: string,
  work: (file: TerrainFile) => Result | Promise<Result>,
): Promise<Result> {
  let tiff;
  try {
    tiff = await fromFile(path);
    const image = await tiff.getImage();
    // The reader would take the missing part for ground at sea level.
    if (statSync(path).size < (await lastByteOf(image))) throw new Error('it is cut short.');
    return await work(describe(image));
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new InputError(`${path} cannot be read as terrain: ${reason}`, { cause });
  } finally {
    await tiff?.close();
  }
}

async function lastByteOf(image: GeoTIFFImage): Promise<number> {
  const directory = image.getFileDirectory();
  const block = directory.hasTag('TileOffsets') ? 'Tile' : 'Strip';
  const starts = (await directory.loadValue(`${block}Offsets`)) ?? [];
  const sizes = (await directory.loadValue(`${block}ByteCounts`)) ?? [];
  return [...starts].reduce((last, start, index) => Math.max(last, start + sizes[index]), 0);
}

function describe(image: GeoTIFFImage): TerrainFile {
  const { project, unproject } = projectionOf(image);
  const [left, bottom, right, top] = image.getBoundingBox();
  const width = image.getWidth();
  const height = image.getHeight();
  return {
    bbox: [...unproject([left, bottom]), ...unproject([right, top])],
    width,
    height,
    pixelAt(position) {
      const [x, y] = project(position);
      return {
        column: ((x - left) / (right - left)) * width,
        row: ((top - y) / (top - bottom)) * height,
      };
    },
    read: (box) => readHeights(image, box),
  };
}

type Projection = Record<'project' | 'unproject', (position: Position) => Position>;

function projectionOf(image: GeoTIFFImage): Projection {
  const keys = image.getGeoKeys();
  const epsg = keys?.ProjectedCSTypeGeoKey ?? keys?.GeographicTypeGeoKey;
  if (epsg === WEB_MERCATOR_EPSG) return { project: toMercator, unproject: toWgs84 };
  if (DEGREES_EPSG.includes(epsg)) return { project: (same) => same, unproject: (same) => same };
  throw new Error('it is not in EPSG:3857 or 4326. Convert it with `gdalwarp -t_srs EPSG:3857`.');
}

async function readHeights(image: GeoTIFFImage, box: PixelBox): Promise<Grid> {
  const { left, top, width, height } = box;
  const window = [left, top, left + width, top + height];
  const [band] = await image.readRasters({ window, samples: [0] });
  const values = new Float32Array(band);
  const noData = image.getGDALNoData();
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value === noData || value < LOWEST_LAND_M || value > HIGHEST_LAND_M) values[index] = NaN;
  }
  return { width, height, values };
}
