import { z } from 'zod';

/** Longitude, then latitude, as GeoJSON orders them. */
export type Position = [number, number];

export const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
/** West, south, east, north. */
export type Bbox = z.infer<typeof bboxSchema>;

function isPosition(value: unknown): value is Position {
  if (!Array.isArray(value)) return false;
  const lon: unknown = value[0];
  const lat: unknown = value[1];
  return (
    typeof lon === 'number' &&
    typeof lat === 'number' &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= 90
  );
}

/** Checks a line in one pass. A tuple schema would copy each of a region's million positions. */
function positions(atLeast: number): z.ZodType<Position[]> {
  return z.custom<Position[]>(
    (value) => Array.isArray(value) && value.length >= atLeast && value.every(isPosition),
    `expected at least ${atLeast} positions of longitude and latitude`,
  );
}

export const positionSchema = z.custom<Position>(isPosition, 'expected a longitude and a latitude');
const line = positions(2);
const rings = z.array(positions(4)).min(1);

const pointGeometrySchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });
export type PointGeometry = z.infer<typeof pointGeometrySchema>;

export const lineGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(line).min(1) }),
]);
export type LineGeometry = z.infer<typeof lineGeometrySchema>;

export const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) }),
]);
export type AreaGeometry = z.infer<typeof areaGeometrySchema>;

export const geometrySchema = z.discriminatedUnion('type', [
  pointGeometrySchema,
  lineGeometrySchema,
  areaGeometrySchema,
]);
export type Geometry = z.infer<typeof geometrySchema>;

export function isLine(geometry: Geometry): geometry is LineGeometry {
  return geometry.type === 'LineString' || geometry.type === 'MultiLineString';
}

export function isArea(geometry: Geometry): geometry is AreaGeometry {
  return geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

/** In the feed, each part of a trail or road runs from one junction to the next. */
export function partsOf(geometry: LineGeometry): Position[][] {
  return geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
}
