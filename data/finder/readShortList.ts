import type { Closure } from '@/common/closure';
import { groupBy } from '@/common/groupBy';
import type { Queryable } from '@/data/database/database';
import { readSummaries } from '@/data/database/featureSummaries';
import { closuresOfFeatures } from '@/data/database/readClosures';
import type { FeatureSummary } from '@/utils/features/featureSummary';

/** With no `summary`, only its closures are on the phone. */
export type ShortListItem = { id: string; summary?: FeatureSummary; closures: Closure[] };

/** In the order of the ids, leaving out those of which the phone knows nothing. */
export async function readShortList(db: Queryable, ids: string[]): Promise<ShortListItem[]> {
  const summaries = await readSummaries(db, ids);
  const summaryById = new Map(summaries.map((summary) => [summary.id, summary]));
  const closuresById = groupBy(await closuresOfFeatures(db, ids), (closure) => closure.featureId);
  return ids
    .map((id) => ({ id, summary: summaryById.get(id), closures: closuresById.get(id) ?? [] }))
    .filter(({ summary, closures }) => summary || closures.length > 0);
}
