import { readFileSync, statSync } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { geomEach } from '@turf/meta';
import type { Geometry as GeoJsonGeometry } from 'geojson';
import { type AreaGeometry, areaGeometrySchema } from '@/common/geometry';
import { BYTES_PER_MB } from '@/common/region';
import { mergeAreas } from '@/server/closures/mergeShapes';
import { InputError } from '@/server/inputError';
import { regionsTouched } from '@/server/publish/regionsTouched';
import { REGIONS } from '@/server/regions';
import { RECORD_SEPARATOR } from '@/server/sources/rows';

/** Several times the outline of the largest fire. */
const MAX_FILE_MB = 20;
/** Within one JSON document, a comma always stands between two objects. */
const BETWEEN_DOCUMENTS = /(?<=\}) *[\r\n]+(?=\{)/;

function readText(file: string): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new InputError(`There is no file ${file}.`);
  if (stats.size > MAX_FILE_MB * BYTES_PER_MB) {
    throw new InputError(`${file} is over ${MAX_FILE_MB} MB. Simplify its outline first.`);
  }
  // Windows tools save with a byte-order mark, and some as UTF-16.
  return legacyHookDecode(readFileSync(file), 'utf-8');
}

/** GIS tools save GeoJSON as one document, or with one feature a line. */
function readShapes(file: string): GeoJsonGeometry[] {
  const text = readText(file).replaceAll(RECORD_SEPARATOR, '');
  const shapes: GeoJsonGeometry[] = [];
  try {
    for (const document of text.split(BETWEEN_DOCUMENTS)) {
      geomEach(JSON.parse(document), (shape) => {
        if (shape) shapes.push(shape);
      });
    }
  } catch (cause) {
    throw new InputError(`${file} is not GeoJSON. Export the area in that format.`, { cause });
  }
  return shapes;
}

/** Every polygon in a GeoJSON file, as one outline. */
export function readAreaFile(file: string, warn: (warning: string) => void): AreaGeometry {
  const shapes = readShapes(file);
  const ofType = (type: RegExp): unknown[] => shapes.filter((shape) => type.test(shape.type));
  const polygons = areaGeometrySchema.array().safeParse(ofType(/Polygon$/));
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
  if (ofType(/(LineString|Point)$/).length > 0) {
    warn(`The lines and points in ${file} close nothing. Close each of those with --feature.`);
  }
  return area;
}
