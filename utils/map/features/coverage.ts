import { bboxPolygon } from '@turf/bbox-polygon';
import { polygon } from '@turf/helpers';
import type { AreaGeometry } from '@/common/geometry';
import type { MapOverlay } from '@/utils/map/overlay';

/** Veils the land beyond the coverage, so that its lack of trails is not taken for a fact. */
export const BEYOND_COVERAGE: MapOverlay = {
  id: 'beyond-coverage',
  layers: (colors) => [
    {
      id: 'coverage-veil',
      type: 'fill',
      level: 'coverage',
      paint: { 'fill-color': colors.separator, 'fill-opacity': 0.5 },
    },
  ],
};

/** The whole world, with a hole for each part of the coverage. */
export function landBeyond(coverage: AreaGeometry): GeoJSON.Feature {
  const [world] = bboxPolygon([-180, -85, 180, 85]).geometry.coordinates;
  const parts = coverage.type === 'Polygon' ? [coverage.coordinates] : coverage.coordinates;
  return polygon([world, ...parts.map(([outerRing]) => outerRing)]);
}
