import {
  type AreaGeometry,
  type Geometry,
  isArea,
  isLine,
  type LineGeometry,
  partsOf,
} from '@/common/geometry';
import { lineOf } from '@/common/lines/parts';
import { roundPosition } from '@/common/lines/roundPosition';
import { polygonsOf } from '@/server/improve/geometry/polygons';
import { tidyArea } from '@/server/improve/geometry/tidyArea';
import { tidyLine } from '@/server/improve/geometry/tidyLine';

/** All of the areas as one outline, ready for the feed. Null when they enclose nothing. */
export function mergeAreas(areas: AreaGeometry[]): AreaGeometry | null {
  return tidyArea({ type: 'MultiPolygon', coordinates: areas.flatMap(polygonsOf) });
}

function mergeLines(lines: LineGeometry[]): LineGeometry | null {
  const merged = tidyLine(lineOf(lines.flatMap(partsOf)));
  if (!merged) return null;
  const distinctParts = new Map(partsOf(merged).map((part) => [part.join(), part]));
  return lineOf([...distinctParts.values()]);
}

/** Shapes of one kind as one shape. Null when they draw nothing. */
export function mergeShapes(shapes: Geometry[]): Geometry | null {
  const [first] = shapes;
  if (isArea(first)) return mergeAreas(shapes.filter(isArea));
  if (isLine(first)) return mergeLines(shapes.filter(isLine));
  return { type: 'Point', coordinates: roundPosition(first.coordinates) };
}
