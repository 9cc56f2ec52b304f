import { readFileSync, statSync } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { geomEach } from '@turf/meta';
import { type AreaGeometry, areaGeometrySchema } from '@/common/geometry';
import { BYTES_PER_MB } from '@/common/region';
import { mergeAreas } from '@/server/closures/mergeShapes';
import { InputError } from '@/server/inputError';
import { regionsTouched } from '@/server/publish/regionsTouched';
import { REGIONS } from '@/server/regions';

/** Several times the outline of the largest fire. */
const MAX_FILE_MB = 20;

function readText(file: string): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new InputError(`There is no file ${file}.`);
  if (stats.size > MAX_FILE_MB * BYTES_PER_MB) {
    throw new InputError(`${file} is over ${MAX_FILE_MB} MB. Simplify its outline first.`);
  }
  // Windows tools save with a byte-order mark, and some as UTF-16.
  return legacyHookDecode(readFileSync(file), 'utf-8');
}

function readPolygons(file: string): unknown[] {
  const text = readText(file);
  const polygons: unknown[] = [];
  try {
    geomEach(JSON.parse(text), (geometry) => {
      if (geometry?.type.endsWith('Polygon')) polygons.push(geometry);
    });
  } catch (cause) {
    throw new InputError(`${file} is not GeoJSON. Export the area in that format.`, { cause });
  }
  return polygons;
}

/** Every polygon in a GeoJSON file, as one outline. */
export function readAreaFile(file: string): AreaGeometry {
  const polygons = areaGeometrySchema.array().safeParse(readPolygons(file));
  if (!polygons.success) {
    throw new InputError(
      `${file}: a ring needs four or more positions, each a WGS84 longitude and then a latitude.`,
    );
  }
  const area = polygons.data.length > 0 ? mergeAreas(polygons.data) : null;
  if (!area) throw new InputError(`${file} holds no polygon that encloses an area.`);
  if (regionsTouched(area, REGIONS).length === 0) {
    throw new InputError(`The area in ${file} lies outside every region.`);
  }
  return area;
}
