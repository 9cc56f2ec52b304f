import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js';
import type { StateOutline } from '@/common/about';
import { METRES_PER_DEGREE } from '@/common/distance';
import type { AreaGeometry } from '@/common/geometry';
import { areaOf, polygonsOf } from '@/server/improve/geometry/polygons';
import { toArea, toShape } from '@/server/improve/geometry/shapes';
import { tidyArea } from '@/server/improve/geometry/tidyArea';

/** The app draws a state no larger than a screen. */
const OUTLINE_TOLERANCE_M = 500;
/** Closes the gaps between simplified neighbours, and keeps a pass on a state line covered. */
const COVERAGE_MARGIN_M = 3 * OUTLINE_TOLERANCE_M;

export function coarseOutlines(states: StateOutline[]): StateOutline[] {
  return states.flatMap(({ state, outline }) => {
    const coarse = tidyArea(outline, OUTLINE_TOLERANCE_M);
    return coarse ? [{ state, outline: coarse }] : [];
  });
}

/** One outline around all the coarse ones. Null when there are none. */
export function coverageOf(coarseStates: StateOutline[]): AreaGeometry | null {
  const states = toShape(areaOf(coarseStates.flatMap(({ outline }) => polygonsOf(outline))));
  const grown = toArea(BufferOp.bufferOp(states, COVERAGE_MARGIN_M / METRES_PER_DEGREE));
  return grown && tidyArea(grown, OUTLINE_TOLERANCE_M);
}
