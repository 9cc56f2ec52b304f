import type { Queryable } from '@/data/database/database';
import { readSummaries } from '@/data/database/featureSummaries';
import { hasEnded } from '@/utils/events/hasEnded';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { Find } from '@/utils/search/find';
import { essentialWords, wordsOf } from '@/utils/search/searchText';
import { type Spot, spotAt } from '@/utils/search/spot';
import { typedCoordinates } from '@/utils/search/typedCoordinates';
import { findNames, type Searcher, type Spellings } from './findNames';
import { respell } from './respell';

export type SearchResult = { summary: FeatureSummary } | { spot: Spot };

/** Finds features, towns, peaks and passes on the phone, or the spot at typed coordinates. */
export async function search(
  db: Queryable,
  typed: string,
  searcher: Searcher,
): Promise<SearchResult[]> {
  const position = typedCoordinates(typed);
  if (position) return [{ spot: spotAt(position) }];

  return readResults(db, await findForgivingly(db, wordsOf(typed), searcher), searcher.now);
}

/** Forgives more at each try, and stops at the first that finds something. */
async function findForgivingly(
  db: Queryable,
  words: string[],
  searcher: Searcher,
): Promise<Find[]> {
  const asTyped = (word: string): Spellings => [word];
  const essential = essentialWords(words);

  let finds = await findNames(db, words.map(asTyped), searcher);
  if (finds.length === 0) finds = await findNames(db, essential.map(asTyped), searcher);
  if (finds.length > 0) return finds;
  return findNames(db, await Promise.all(essential.map((word) => respell(db, word))), searcher);
}

/** Fills in the features, leaving out past events and any that are no longer on the phone. */
export async function readResults(
  db: Queryable,
  finds: Find[],
  now: Date,
): Promise<SearchResult[]> {
  const featureIds = finds.flatMap((find) => (find.type === 'feature' ? find.featureId : []));
  const summaries = await readSummaries(db, featureIds);
  const current = summaries.filter(({ event }) => !event || !hasEnded(event, now));
  return finds.flatMap<SearchResult>((find) => {
    if (find.type === 'spot') return { spot: find.spot };
    const summary = current.find(({ id }) => id === find.featureId);
    return summary ? { summary } : [];
  });
}
