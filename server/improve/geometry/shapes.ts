import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import type MultiPolygon from 'jsts/org/locationtech/jts/geom/MultiPolygon.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import { type AreaGeometry, areaGeometrySchema } from '@/common/geometry';

const reader = new GeoJSONReader(new GeometryFactory());
const writer = new GeoJSONWriter();

/** An area as JSTS works on it. */
export function toShape(area: AreaGeometry): MultiPolygon {
  return reader.read(area);
}

/** Null when nothing is left of the shape. */
export function toArea(shape: MultiPolygon): AreaGeometry | null {
  return areaGeometrySchema.safeParse(writer.write(shape)).data ?? null;
}
