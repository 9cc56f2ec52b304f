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

/** The atlas knows countries by their ISO 3166 numbers. */
const COUNTRY_IDS = { canada: '124', unitedStates: '840' };

/** The land in a rectangle, from Natural Earth: good to about a kilometre. */
export function atlasLand(bbox: Bbox): AreaGeometry[] {
  const ids = Object.values(COUNTRY_IDS);
  const file = require.resolve('world-atlas/countries-10m.json');
  const atlas: Topology<{ countries: GeometryCollection }> = JSON.parse(readFileSync(file, 'utf8'));
  const geometries = atlas.objects.countries.geometries.filter(({ id }) => ids.includes(`${id}`));
  const countries = feature(atlas, { type: 'GeometryCollection', geometries });

  return flatten(countries as FeatureCollection<MultiPolygon>)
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
