import { feature, featureCollection } from '@turf/helpers';
import { union } from '@turf/union';
import PrecisionModel from 'jsts/org/locationtech/jts/geom/PrecisionModel.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import GeometryPrecisionReducer from 'jsts/org/locationtech/jts/precision/GeometryPrecisionReducer.js';
import TopologyPreservingSimplifier from 'jsts/org/locationtech/jts/simplify/TopologyPreservingSimplifier.js';
import { METRES_PER_DEGREE } from '@/common/distance';
import { type AreaGeometry, areaGeometrySchema } from '@/common/geometry';
import { STEPS_PER_DEGREE } from '@/common/lines/roundPosition';
import { toArea, toShape } from './shapes';

/** Official boundaries are no more exact than this. */
const AREA_TOLERANCE_M = 20;

/** An outline as the feed sends it: valid, simplified and rounded. Null when it encloses nothing. */
export function tidyArea(area: AreaGeometry, toleranceM = AREA_TOLERANCE_M): AreaGeometry | null {
  const valid = IsValidOp.isValid(toShape(area)) ? area : repair(area);
  if (!valid) return null;
  const tolerance = toleranceM / METRES_PER_DEGREE;
  const simplified = TopologyPreservingSimplifier.simplify(toShape(valid), tolerance);
  return toArea(GeometryPrecisionReducer.reduce(simplified, new PrecisionModel(STEPS_PER_DEGREE)));
}

/** A union with itself keeps both halves of a ring that crosses itself. A zero buffer loses one. */
function repair(area: AreaGeometry): AreaGeometry | null {
  const repaired = union(featureCollection([feature(area), feature(area)]));
  return areaGeometrySchema.safeParse(repaired?.geometry).data ?? null;
}
