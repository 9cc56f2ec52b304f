import type { Geometry as GeoJsonGeometry, Position } from 'geojson';
import { type Geometry, geometrySchema } from '@/common/geometry';

const isLine = (part: Position[]): boolean => part.length >= 2;
const isRing = (ring: Position[]): boolean => ring.length >= 4;

/** Holes mean nothing without their outer ring. */
function soundRings([outer = [], ...holes]: Position[][]): Position[][] {
  return isRing(outer) ? [outer, ...holes.filter(isRing)] : [];
}

function withoutSlivers(geometry: GeoJsonGeometry | null): GeoJsonGeometry | null {
  switch (geometry?.type) {
    case 'MultiLineString':
      return { ...geometry, coordinates: geometry.coordinates?.filter(isLine) };
    case 'Polygon':
      return { ...geometry, coordinates: soundRings(geometry.coordinates ?? []) };
    case 'MultiPolygon': {
      const polygons = geometry.coordinates?.map(soundRings);
      return { ...geometry, coordinates: polygons?.filter((rings) => rings.length > 0) };
    }
    default:
      return geometry;
  }
}

/**
 * A row's point, line or area, or null when it has none. Thinning leaves parts with too few
 * positions, and one of those must not cost a whole trail or closure.
 */
export function rowGeometry(geometry: GeoJsonGeometry | null): Geometry | null {
  return geometrySchema.safeParse(withoutSlivers(geometry)).data ?? null;
}
