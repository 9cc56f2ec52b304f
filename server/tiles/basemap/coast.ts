import { bbox } from '@turf/bbox';
import type Shape from 'jsts/org/locationtech/jts/geom/Geometry.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import OverlayOp from 'jsts/org/locationtech/jts/operation/overlay/OverlayOp.js';
import UnaryUnionOp from 'jsts/org/locationtech/jts/operation/union/UnaryUnionOp.js';
import type { AreaGeometry, Bbox } from '@/common/geometry';
import { toArea, toShape } from '@/server/improve/geometry/shapes';
import { atlasLand, rectangle } from './atlasLand';
import type { MapFeature } from './mapFeature';

/** All that a screen shows around the three states when zoomed out. */
const SURROUNDINGS: Bbox = [-160, 18, -100, 64];

/**
 * The land, and the sea that it leaves out. Beyond the rectangle that the given land spans, a world
 * atlas carries the coast on, so that the Pacific does not end in a straight line.
 */
export function coastFeatures(land: AreaGeometry[]): MapFeature[] {
  let sea = seaAround(atlasLand(SURROUNDINGS), SURROUNDINGS);
  if (land.length > 0) {
    const spanned = bbox({ type: 'GeometryCollection', geometries: land }) as Bbox;
    const farSea = OverlayOp.difference(sea, rectangle(spanned));
    sea = OverlayOp.union(farSea, seaAround(land, spanned));
  }

  const features: MapFeature[] = land.map((geometry) => ({
    layer: 'land',
    properties: {},
    minZoom: 0,
    geometry,
  }));
  const geometry = toArea(sea);
  if (geometry)
    features.push({ layer: 'water', properties: { class: 'sea' }, minZoom: 0, geometry });
  return features;
}

function seaAround(land: AreaGeometry[], within: Bbox): Shape {
  const pieces = new GeometryFactory().createGeometryCollection(land.map(toShape));
  return OverlayOp.difference(rectangle(within), UnaryUnionOp.union(pieces));
}
