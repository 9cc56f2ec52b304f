import type { AreaGeometry, Position } from '@/common/geometry';

/** An outer ring, then its holes. */
type Polygon = Position[][];

export function polygonsOf(area: AreaGeometry): Polygon[] {
  return area.type === 'Polygon' ? [area.coordinates] : area.coordinates;
}

export function areaOf(polygons: Polygon[]): AreaGeometry {
  if (polygons.length === 1) return { type: 'Polygon', coordinates: polygons[0] };
  return { type: 'MultiPolygon', coordinates: polygons };
}
