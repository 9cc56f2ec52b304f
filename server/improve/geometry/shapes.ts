import type Shape from 'jsts/org/locationtech/jts/geom/Geometry.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import { type AreaGeometry, areaGeometrySchema, type Geometry } from '@/common/geometry';

const reader = new GeoJSONReader(new GeometryFactory());
const writer = new GeoJSONWriter();

/** A geometry as JSTS works on it. */
export function toShape(geometry: Geometry): Shape {
  return reader.read(geometry);
}

/** Null when nothing is left of the shape. */
export function toArea(shape: Shape): AreaGeometry | null {
  return areaGeometrySchema.safeParse(writer.write(shape)).data ?? null;
}
