import { bboxOf } from '@/common/bbox';
import { LineIndex } from '@/common/lines/LineIndex';
import { lineOf } from '@/common/lines/parts';
import { samplePositions } from '@/common/lines/samplePositions';
import type { AreaDraft, LineDraft } from '@/server/improve/draft';
import { AreaIndex } from '@/server/improve/geometry/AreaIndex';
import { polygonsOf } from '@/server/improve/geometry/polygons';

const SAMPLES_PER_TRAIL = 20;
/** The coarsest outlines stray this far, so a trail along the boundary seems to dip in and out. */
const OUTLINE_ERROR_M = 400;
/** A trail with this much of its length inside is inside, however near the boundary it stays. */
const INSIDE_SHARE = 0.4;

/**
 * Prohibits snowmobiles on the trails that enter Wilderness. A road, and a trail whose record allows
 * snowmobiles, are taken to lie outside: their records are more exact than the outlines.
 */
export function withWildernessRule(lines: LineDraft[], areas: AreaDraft[]): LineDraft[] {
  const wildernessEnteredBy = wildernessFinder(
    areas.filter((area) => area.subkind === 'wilderness'),
  );
  return lines.map((line) => {
    if (line.subkind === 'road' || line.snowmobileRule === 'allowed') return line;
    const wilderness = wildernessEnteredBy(line);
    if (!wilderness) return line;
    return {
      ...line,
      activities: line.activities.filter((sport) => sport !== 'snowmobile' && sport !== 'fat_bike'),
      snowmobileRule: 'prohibited',
      rulesText: `As mapped, it enters the ${wilderness.name}, where snowmobiles and bikes are prohibited.`,
    };
  });
}

function wildernessFinder(wilderness: AreaDraft[]): (line: LineDraft) => AreaDraft | undefined {
  const index = new AreaIndex(wilderness);
  const boundaries = new LineIndex(
    wilderness.map((area) => ({ geometry: lineOf(polygonsOf(area.geometry).flat()) })),
  );
  return (line) => {
    if (!index.mayOverlap(bboxOf(line.geometry))) return undefined;
    const samples = samplePositions(line.geometry, SAMPLES_PER_TRAIL);
    const inside = samples.filter((position) => index.holding(position).length > 0);
    const enters =
      inside.length >= INSIDE_SHARE * SAMPLES_PER_TRAIL ||
      inside.some((position) => boundaries.near(position, OUTLINE_ERROR_M).length === 0);
    return enters ? index.holding(inside[0])[0] : undefined;
  };
}
