import type { Position } from '@/common/geometry';
import type { Landmark } from '@/common/landmark';
import type { Queryable } from '@/data/database/database';
import { readSummaries } from '@/data/database/featureSummaries';
import { nearestFirst } from '@/data/database/nearestFirst';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { Find } from '@/utils/search/find';
import { essentialWords, searchKeyOf, wordsOf } from '@/utils/search/searchText';
import { type Spot, spotAt, spotOfLandmark } from '@/utils/search/spot';
import { typedCoordinates } from '@/utils/search/typedCoordinates';
import { respell } from './respell';

export type SearchResult = { summary: FeatureSummary } | { spot: Spot };

/** More than fits above a keyboard. Past that, another letter is quicker than scrolling. */
const MAX_RESULTS = 20;

/** The ways to spell one typed word. A name needs any one of them. */
type Spellings = string[];

/** A row is a feature when it has an id, and otherwise a landmark. */
type FoundRow = { id: string | null; lon: number; lat: number } & Omit<Landmark, 'position'>;

/** Each row has an `obscurity`: how unlikely its kind of place is to be the one that is meant. */
const FOUND = `
  SELECT id, NULL AS name, NULL AS type, NULL AS "where", lon, lat, search_key, road_key,
         CASE WHEN season = 'summer' THEN 7
              WHEN kind IN ('snopark', 'trailhead') OR subkind = 'ski_area' THEN 1
              WHEN kind = 'business' OR subkind = 'downhill_run' THEN 3
              ELSE 2 END AS obscurity
  FROM features_search(?) JOIN features ON key = features_search.rowid
  UNION ALL
  SELECT NULL, name, type, whereabouts, lon, lat, search_key, NULL,
         CASE WHEN type IN ('city', 'town') THEN 0 ELSE 2 END
  FROM landmarks_search(?) JOIN landmarks ON key = landmarks_search.rowid`;

/** How far a name is from what was typed: the same, starting with it, or only holding its words. */
const MISFIT = `CASE WHEN ? IN (search_key, road_key) THEN 0
                     WHEN instr(search_key, ?) = 1 THEN 2
                     ELSE 4 END`;

/** Finds features, towns, peaks and passes on the phone. The best fit is first, then the nearest. */
export async function search(
  db: Queryable,
  typed: string,
  from: Position,
): Promise<SearchResult[]> {
  const position = typedCoordinates(typed);
  if (position) return [{ spot: spotAt(position) }];

  const rows = await findForgivingly(db, wordsOf(typed), from);
  return readResults(db, rows.map(toFind));
}

/** Forgives more at each try, and stops at the first that finds something. */
async function findForgivingly(
  db: Queryable,
  words: string[],
  from: Position,
): Promise<FoundRow[]> {
  const asTyped = (word: string): Spellings => [word];
  const essential = essentialWords(words);

  let rows = await findRows(db, words.map(asTyped), from);
  if (rows.length === 0) rows = await findRows(db, essential.map(asTyped), from);
  if (rows.length > 0) return rows;
  return findRows(db, await Promise.all(essential.map((word) => respell(db, word))), from);
}

/** Fills in the features, leaving out any that are no longer on the phone. */
export async function readResults(db: Queryable, finds: Find[]): Promise<SearchResult[]> {
  const featureIds = finds.flatMap((find) => (find.type === 'feature' ? find.featureId : []));
  const summaries = await readSummaries(db, featureIds);
  return finds.flatMap<SearchResult>((find) => {
    if (find.type === 'spot') return { spot: find.spot };
    const summary = summaries.find(({ id }) => id === find.featureId);
    return summary ? { summary } : [];
  });
}

function toFind({ id, lon, lat, ...landmark }: FoundRow): Find {
  if (id !== null) return { type: 'feature', featureId: id };
  return { type: 'spot', spot: spotOfLandmark({ ...landmark, position: [lon, lat] }) };
}

async function findRows(db: Queryable, words: Spellings[], from: Position): Promise<FoundRow[]> {
  if (words.length === 0) return [];

  // Words hold only letters and digits, so nothing that is typed can act as query syntax.
  const everyWordAsPrefix = words
    .map((spellings) => `(${spellings.map((word) => `"${word}"*`).join(' OR ')})`)
    .join(' AND ');
  const key = searchKeyOf(words.map(([likeliest]) => likeliest).join(' '));
  const distance = nearestFirst(from);
  return db.all(
    `SELECT id, name, type, "where", lon, lat FROM (${FOUND})
     ORDER BY obscurity + ${MISFIT}, ${distance.sql} LIMIT ?`,
    [everyWordAsPrefix, everyWordAsPrefix, key, key, ...distance.params, MAX_RESULTS],
  );
}
