import { samplePositions } from '@/common/lines/samplePositions';
import type { LineDraft } from '@/server/improve/draft';
import { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';
import { SAME_WAY_M } from '@/server/improve/trails/repeats';

const SAMPLES_PER_TRAIL = 10;
/** With no road of its forest this near, a trail may lie on one that the road map lacks. */
const MAPPED_ROADS_M = 2000;
const NAMED_FOR_A_ROAD = /\broad\b/i;

/** Those of the trails that are known to follow no road for half their length or more. */
export function offRoadTrails(trails: LineDraft[], roads: LineDraft[]): LineDraft[] {
  const forests = new Set(trails.map((trail) => trail.manager));
  const index = new PackedLineIndex(roads.filter((road) => forests.has(road.manager)));

  function hasRoadWithin(radiusM: number, trail: LineDraft): boolean {
    const nearRoad = samplePositions(trail.geometry, SAMPLES_PER_TRAIL).filter((position) =>
      index.near(position, radiusM).some(({ line }) => line.manager === trail.manager),
    );
    return nearRoad.length > SAMPLES_PER_TRAIL / 2;
  }

  return trails
    .filter((trail) => !NAMED_FOR_A_ROAD.test(trail.name))
    .filter((trail) => !hasRoadWithin(SAME_WAY_M, trail) && hasRoadWithin(MAPPED_ROADS_M, trail));
}
