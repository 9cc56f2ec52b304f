import { readFileSync } from 'node:fs';
import { bboxClip } from '@turf/bbox-clip';
import { flatten } from '@turf/flatten';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { type AreaGeometry, type Bbox, areaGeometrySchema } from '@/common/geometry';
import { toArea, toShape } from '@/server/improve/geometry/shapes';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** The parts of some countries that lie in a rectangle, from Natural Earth: good to a kilometre. */
export function countryLand(names: string[], bbox: Bbox): AreaGeometry[] {
  const file = require.resolve('world-atlas/countries-10m.json');
  const atlas: Atlas = JSON.parse(readFileSync(file, 'utf8'));
  return feature(atlas, atlas.objects.countries)
    .features.filter((country) => names.includes(country.properties.name))
    .flatMap((country) => flatten(country as Feature<MultiPolygon>).features)
    .flatMap((island) => clip(island, bbox) ?? []);
}

function clip(island: Feature<Polygon>, bbox: Bbox): AreaGeometry | null {
  const clipped = areaGeometrySchema.safeParse(bboxClip(island, bbox).geometry).data;
  // Clipping leaves spikes of no width along the rectangle, which a zero buffer removes.
  return clipped ? toArea(BufferOp.bufferOp(toShape(clipped), 0)) : null;
}
