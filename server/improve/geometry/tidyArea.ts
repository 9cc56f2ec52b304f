import { feature, featureCollection } from '@turf/helpers';
import { union } from '@turf/union';
import PrecisionModel from 'jsts/org/locationtech/jts/geom/PrecisionModel.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import GeometryPrecisionReducer from 'jsts/org/locationtech/jts/precision/GeometryPrecisionReducer.js';
import { type AreaGeometry, areaGeometrySchema, type Position } from '@/common/geometry';
import { roundPosition, STEPS_PER_DEGREE } from '@/common/lines/roundPosition';
import { areaOf, polygonsOf } from './polygons';
import { toArea, toShape } from './shapes';
import { simplifyPart } from './simplifyPart';

/** Official boundaries are no more exact than this. */
const AREA_TOLERANCE_M = 20;

/** An outline as the feed sends it: simplified, rounded and valid. Null when it encloses nothing. */
export function tidyArea(area: AreaGeometry, toleranceM = AREA_TOLERANCE_M): AreaGeometry | null {
  const simplified = areaOf(
    polygonsOf(area).map((rings) => rings.map((ring) => simplifyRing(ring, toleranceM))),
  );
  return IsValidOp.isValid(toShape(simplified)) ? simplified : repair(simplified);
}

/** Also closes a ring that was left open. One that is narrower than the tolerance keeps its shape. */
function simplifyRing(ring: Position[], toleranceM: number): Position[] {
  const closed = [...ring, ring[0]];
  const simplified = simplifyPart(closed, toleranceM);
  return simplified.length > 3 ? simplified : closed.map(roundPosition);
}

/** A union redraws the outline, and keeps both halves of a ring that crosses itself. */
function repair(area: AreaGeometry): AreaGeometry | null {
  const redrawn = union(featureCollection([feature(area), feature(areaOf([]))]));
  const repaired = areaGeometrySchema.safeParse(redrawn?.geometry).data;
  if (!repaired) return null;
  // Plain rounding of the new corners could make the outline cross itself again.
  const precision = new PrecisionModel(STEPS_PER_DEGREE);
  return toArea(GeometryPrecisionReducer.reduce(toShape(repaired), precision));
}
