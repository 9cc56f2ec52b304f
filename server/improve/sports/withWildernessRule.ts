import { samplePositions } from '@/common/lines/samplePositions';
import type { AreaDraft, LineDraft } from '@/server/improve/draft';
import { AreaIndex } from '@/server/improve/geometry/AreaIndex';

const SAMPLE_SPACING_M = 100;
/** Outlines are coarse, so a trail along the boundary seems to dip in and out by a little. */
const SURELY_INSIDE_M = 500;

/**
 * Prohibits snowmobiles on the trails that enter Wilderness. A road, and a trail whose record allows
 * snowmobiles, are taken to lie outside: their records are more exact than the outlines.
 */
export function withWildernessRule(lines: LineDraft[], areas: AreaDraft[]): LineDraft[] {
  const index = new AreaIndex(areas.filter((area) => area.subkind === 'wilderness'));
  return lines.map((line) => {
    if (line.subkind === 'road' || line.snowmobileRule === 'allowed') return line;
    const wilderness = wildernessEntered(line, index);
    if (!wilderness) return line;
    return {
      ...line,
      activities: line.activities.filter((sport) => sport !== 'snowmobile' && sport !== 'fat_bike'),
      snowmobileRule: 'prohibited',
      rulesText: `Enters the ${wilderness.name}, where snowmobiles and bikes are prohibited.`,
    };
  });
}

function wildernessEntered(line: LineDraft, index: AreaIndex<AreaDraft>): AreaDraft | undefined {
  const sampleCount = Math.ceil((line.lengthM ?? 0) / SAMPLE_SPACING_M);
  const holders = samplePositions(line.geometry, sampleCount).flatMap((at) => index.holding(at));
  const isMostlyInside = holders.length > sampleCount / 2;
  const isLongInside = holders.length * SAMPLE_SPACING_M >= SURELY_INSIDE_M;
  return isMostlyInside || isLongInside ? holders[0] : undefined;
}
