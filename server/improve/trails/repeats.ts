import { bboxOf, growBbox } from '@/common/bbox';
import { groupBy } from '@/common/groupBy';
import { samplePositions } from '@/common/lines/samplePositions';
import { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';
import type { Tally } from '@/server/sources/tally';
import type { WayRow } from '@/server/sources/wayRow';

/** Two surveys of one trail lie up to this far apart. */
export const SAME_WAY_M = 40;
const SAMPLES_PER_ROW = 10;
/** Less than all, because two surveys seldom start and end at the same place. */
const REPEATED_SHARE = 0.8;

/** The copies that do not merely repeat the originals. */
export function withoutRepeats(copies: WayRow[], originals: WayRow[], tally: Tally): WayRow[] {
  const index = new PackedLineIndex(originals);
  return copies.filter((copy) => {
    const isRepeat = rowsAlong(copy, index).length >= REPEATED_SHARE * SAMPLES_PER_ROW;
    if (isRepeat) tally.drop(copy.source, 'repeats a Forest Service trail');
    return !isRepeat;
  });
}

/** Gives each original what the copies along most of its length say of one field. */
export function takeFromRepeats(
  originals: WayRow[],
  copies: WayRow[],
  field: 'groomingType' | 'season',
): WayRow[] {
  const index = new PackedLineIndex(copies.filter((copy) => copy[field] !== undefined));
  return originals.map((original) => {
    if (original[field] !== undefined) return original;
    const along = rowsAlong(original, index);
    if (!isMost(along)) return original;
    const byValue = [...groupBy(along, (copy) => JSON.stringify(copy[field])).values()];
    const [commonest] = byValue.sort((a, b) => b.length - a.length);
    return { ...original, [field]: commonest[0][field] };
  });
}

/** A road that is a non-motorized trail in winter is no way round that trail's rule. */
export function withRuleOfSnowTrails(roads: WayRow[], snowTrails: WayRow[]): WayRow[] {
  const index = new PackedLineIndex(snowTrails);
  return roads.map((road) => {
    const nonMotorized = rowsAlong(road, index).filter(
      (trail) => trail.snowmobileRule === 'prohibited',
    );
    return isMost(nonMotorized) ? { ...road, snowmobileRule: 'prohibited' } : road;
  });
}

function isMost(rowsAtSamples: WayRow[]): boolean {
  return rowsAtSamples.length > SAMPLES_PER_ROW / 2;
}

/** The nearest of the other rows at each sample of the row that has one beside it. */
function rowsAlong(row: WayRow, others: PackedLineIndex<WayRow>): WayRow[] {
  if (!others.mayOverlap(growBbox(bboxOf(row.geometry), SAME_WAY_M))) return [];
  return samplePositions(row.geometry, SAMPLES_PER_ROW).flatMap(
    (position) => others.near(position, SAME_WAY_M).at(0)?.line ?? [],
  );
}
