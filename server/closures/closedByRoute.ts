import { bboxOf, growBbox } from '@/common/bbox';
import type { Feature } from '@/common/feature';
import { isLine, type LineGeometry } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { totalLengthM } from '@/common/lines/parts';
import { samplePositions } from '@/common/lines/samplePositions';

/** Two drawings of one road lie this far apart at most. */
const SAME_WAY_M = 25;
/** A line that only crosses the route, or joins it, stays beside it for less than this. */
const SHARED_STRETCH_M = 200;
/** A line too short for that is on the route when this share of it is. */
const NEARLY_ALL = 0.9;
const SAMPLE_STEP_M = 20;

/** The trails and roads that run along a closed route. */
export function closedByRoute(route: LineGeometry, features: Feature[]): Feature[] {
  const index = new LineIndex([{ geometry: route }]);

  function runsAlong(line: LineGeometry): boolean {
    if (index.segmentsIn(growBbox(bboxOf(line), SAME_WAY_M)).length === 0) return false;
    const samples = samplePositions(line, Math.ceil(totalLengthM(line) / SAMPLE_STEP_M));
    const beside = samples.filter((sample) => index.near(sample, SAME_WAY_M).length > 0).length;
    return beside * SAMPLE_STEP_M >= SHARED_STRETCH_M || beside >= samples.length * NEARLY_ALL;
  }

  return features.filter(({ geometry }) => isLine(geometry) && runsAlong(geometry));
}
