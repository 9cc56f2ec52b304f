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

/** The land, and the sea that it leaves out. */
export function* coastFeatures(land: AreaGeometry[]): Generator<MapFeature> {
  for (const geometry of land) yield { layer: 'land', properties: {}, minZoom: 0, geometry };

  const sea = toArea(wholeSea(land));
  if (sea) yield { layer: 'water', properties: { class: 'sea' }, minZoom: 0, geometry: sea };
}

/** Beyond the given land's rectangle an atlas carries the coast on, or the Pacific would stop dead. */
function wholeSea(land: AreaGeometry[]): Shape {
  const atlasSea = seaAround(atlasLand(SURROUNDINGS), SURROUNDINGS);
  if (land.length === 0) return atlasSea;

  const spanned = bbox({ type: 'GeometryCollection', geometries: land }) as Bbox;
  const farSea = OverlayOp.difference(atlasSea, rectangle(spanned));
  return OverlayOp.union(farSea, seaAround(land, spanned));
}

function seaAround(land: AreaGeometry[], within: Bbox): Shape {
  const pieces = new GeometryFactory().createGeometryCollection(land.map(toShape));
  return OverlayOp.difference(rectangle(within), UnaryUnionOp.union(pieces));
}
