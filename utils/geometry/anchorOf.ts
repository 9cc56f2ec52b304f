import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { bboxCenter, bboxOf } from '@/common/bbox';
import { type Geometry, isLine, partsOf, type Position } from '@/common/geometry';

/** A position on a shape, near its middle where that is cheap to find. */
export function anchorOf(geometry: Geometry): Position {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (isLine(geometry)) return middleOf(middleOf(partsOf(geometry)));

  const center = bboxCenter(bboxOf(geometry));
  if (booleanPointInPolygon(center, geometry)) return center;
  const [outerRing] = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates[0];
  return outerRing[0];
}

function middleOf<Item>(items: Item[]): Item {
  return items[Math.floor(items.length / 2)];
}
