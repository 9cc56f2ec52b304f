import type Shape from 'jsts/org/locationtech/jts/geom/Geometry.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import CoordinateArraySequence from 'jsts/org/locationtech/jts/geom/impl/CoordinateArraySequence.js';
import CoordinateArraySequenceFactory from 'jsts/org/locationtech/jts/geom/impl/CoordinateArraySequenceFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import { type AreaGeometry, areaGeometrySchema, type Geometry } from '@/common/geometry';

/** The library's own factory inspects every position, twice, to learn that it is only two numbers. */
class FlatSequenceFactory extends CoordinateArraySequenceFactory {
  override create(...args: unknown[]): CoordinateArraySequence {
    const [coordinates] = args;
    if (!Array.isArray(coordinates)) return super.create(...args);
    const [dimensions, measures] = [2, 0];
    return new CoordinateArraySequence(coordinates, dimensions, measures);
  }
}

const reader = new GeoJSONReader(new GeometryFactory(new FlatSequenceFactory()));
const writer = new GeoJSONWriter();

/** A geometry as JSTS works on it. */
export function toShape(geometry: Geometry): Shape {
  return reader.read(geometry);
}

/** Null when nothing is left of the shape. */
export function toArea(shape: Shape): AreaGeometry | null {
  return areaGeometrySchema.safeParse(writer.write(shape)).data ?? null;
}
