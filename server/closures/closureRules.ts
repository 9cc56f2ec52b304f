import { groupBy } from '@/common/groupBy';
import type { Draft, Season } from '@/server/improve/draft';
import type { Tally } from '@/server/sources/tally';
import { timeZoneAt } from '@/server/timeZoneAt';
import { readPeriods } from './seasonDates';

/** What a feature's own record says about when it is closed. */
export type ClosureRule = {
  featureId: string;
  timeZone: string;
  season: Season | null;
  closedReason: string | null;
};

export function closureRulesOf(drafts: Draft[]): ClosureRule[] {
  return drafts
    .filter((draft) => draft.season || draft.closedReason)
    .map((draft) => ({
      featureId: draft.id,
      timeZone: timeZoneAt(draft.geometry),
      season: draft.season ?? null,
      closedReason: draft.closedReason ?? null,
    }));
}

/** One problem for each spelling, since hundreds of ways may share it. */
export function reportUnreadableSeasons(drafts: Draft[], tally: Tally): void {
  const seasonal = drafts.filter((draft) => draft.season);
  const bySpelling = groupBy(seasonal, ({ source, season }) => `${source} ${season?.dates}`);
  for (const sharing of bySpelling.values()) {
    const [draft] = sharing;
    const dates = draft.season?.dates;
    if (dates && readPeriods(dates)) continue;
    const fault = dates ? `The season "${dates}" cannot be read` : 'A season has no dates';
    const ways = `${sharing.length}, such as ${draft.name} (${draft.id})`;
    tally.reportProblem(draft.source, `${fault}. Ways shown as closed for that: ${ways}.`);
  }
}
