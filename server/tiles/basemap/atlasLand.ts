import { readFileSync } from 'node:fs';
import { bboxPolygon } from '@turf/bbox-polygon';
import { flatten } from '@turf/flatten';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import type Shape from 'jsts/org/locationtech/jts/geom/Geometry.js';
import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import OverlayOp from 'jsts/org/locationtech/jts/operation/overlay/OverlayOp.js';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { bboxOf, bboxesOverlap } from '@/common/bbox';
import type { AreaGeometry, Bbox } from '@/common/geometry';
import { toArea, toShape } from '@/server/improve/geometry/shapes';

/** The land in a rectangle, from Natural Earth: good to a few kilometres. */
export function atlasLand(bbox: Bbox): AreaGeometry[] {
  const file = require.resolve('world-atlas/land-50m.json');
  const atlas: Topology<{ land: GeometryCollection }> = JSON.parse(readFileSync(file, 'utf8'));
  const world = feature(atlas, atlas.objects.land);

  return flatten(world as FeatureCollection<MultiPolygon>)
    .features.map((island) => island.geometry as AreaGeometry)
    .filter((island) => bboxesOverlap(bboxOf(island), bbox))
    .flatMap((island) => clip(island, bbox) ?? []);
}

function clip(island: AreaGeometry, bbox: Bbox): AreaGeometry | null {
  // The atlas's rounding makes some shores cross themselves, which a zero buffer mends.
  const mended = BufferOp.bufferOp(toShape(island), 0);
  return toArea(OverlayOp.intersection(mended, rectangle(bbox)));
}

export function rectangle(corners: Bbox): Shape {
  return toShape(bboxPolygon(corners).geometry as AreaGeometry);
}
