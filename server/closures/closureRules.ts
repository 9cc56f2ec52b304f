import { groupBy } from '@/common/groupBy';
import type { Draft, Season } from '@/server/improve/draft';
import type { Tally } from '@/server/sources/tally';
import { timeZoneAt } from '@/server/timeZoneAt';
import { isReadable } from './closedTimes';

/** What a feature's own record says about when it is closed. */
export type ClosureRule = {
  featureId: string;
  timeZone: string;
  seasons: Season[];
  closedReason: string | null;
};

export function closureRulesOf(drafts: Draft[]): ClosureRule[] {
  return drafts
    .filter((draft) => draft.seasons?.length || draft.closedReason)
    .map((draft) => ({
      featureId: draft.id,
      timeZone: timeZoneAt(draft.geometry),
      seasons: draft.seasons ?? [],
      closedReason: draft.closedReason ?? null,
    }));
}

/** One problem for each spelling, since hundreds of ways may share it. */
export function reportUnreadableSeasons(drafts: Draft[], tally: Tally): void {
  const all = drafts.flatMap((draft) => (draft.seasons ?? []).map((season) => ({ draft, season })));
  const bySpelling = groupBy(all, ({ draft, season }) => `${draft.source} ${season.dates}`);
  for (const sharing of bySpelling.values()) {
    const [{ draft, season }] = sharing;
    if (isReadable(season)) continue;
    const fault = season.dates
      ? `The season "${season.dates}" cannot be read`
      : 'A season has no dates';
    const ways = `${sharing.length}, such as ${draft.name} (${draft.id})`;
    tally.reportProblem(draft.source, `${fault}. Ways shown as closed for that: ${ways}.`);
  }
}
