import type { Position } from '@/common/geometry';
import type { Landmark } from '@/common/landmark';
import type { Queryable } from '@/data/database/database';
import { nearestFirst } from '@/data/database/nearestFirst';
import { notPastEventCondition } from '@/data/database/notPastEvent';
import type { Find } from '@/utils/search/find';
import { searchKeyOf } from '@/utils/search/searchText';
import { spotOfLandmark } from '@/utils/search/spot';

/** The ways to spell one typed word, the likeliest first. A name needs any one of them. */
export type Spellings = string[];

/** Where and when someone searches. */
export type Searcher = { from: Position; now: Date };

/** A row is a feature when it has an id, and otherwise a landmark. */
type FoundRow = { id: string | null; lon: number; lat: number } & Omit<Landmark, 'position'>;

/** More than fits above a keyboard. Past that, another letter is quicker than scrolling. */
const MAX_RESULTS = 20;

/** Each row has an `obscurity`: how unlikely its kind of place is to be the one that is meant. */
const FOUND_FEATURES = `
  SELECT id, NULL AS name, NULL AS type, NULL AS "where", lon, lat, search_key, road_key,
         CASE WHEN season = 'summer' THEN 7
              WHEN kind IN ('snopark', 'trailhead') OR subkind = 'ski_area' THEN 1
              WHEN kind = 'business' OR subkind = 'downhill_run' THEN 3
              ELSE 2 END AS obscurity
  FROM features_search(?) JOIN features ON key = features_search.rowid`;
const FOUND_LANDMARKS = `
  SELECT NULL, name, type, whereabouts, lon, lat, search_key, NULL,
         CASE WHEN type IN ('city', 'town') THEN 0 ELSE 2 END
  FROM landmarks_search(?) JOIN landmarks ON key = landmarks_search.rowid`;

/** How far a name is from what was typed: the same, starting with it, or only holding its words. */
const MISFIT = `CASE WHEN ? IN (search_key, road_key) THEN 0
                     WHEN instr(search_key, ?) = 1 THEN 2
                     ELSE 4 END`;

/** The names in which every typed word starts a word. The best fit is first, then the nearest. */
export async function findNames(
  db: Queryable,
  words: Spellings[],
  { from, now }: Searcher,
): Promise<Find[]> {
  if (words.length === 0) return [];

  // Words hold only letters and digits, so nothing that is typed can act as query syntax.
  const everyWord = words
    .map((spellings) => `(${spellings.map((word) => `"${word}"*`).join(' OR ')})`)
    .join(' AND ');
  const key = searchKeyOf(words.map(([likeliest]) => likeliest).join(' '));
  const notPast = notPastEventCondition(now);
  const distance = nearestFirst(from);
  const rows = await db.all<FoundRow>(
    `SELECT id, name, type, "where", lon, lat
     FROM (${FOUND_FEATURES} WHERE ${notPast.sql} UNION ALL ${FOUND_LANDMARKS})
     ORDER BY obscurity + ${MISFIT}, ${distance.sql} LIMIT ?`,
    [everyWord, ...notPast.params, everyWord, key, key, ...distance.params, MAX_RESULTS],
  );
  return rows.map(toFind);
}

function toFind({ id, lon, lat, ...landmark }: FoundRow): Find {
  if (id !== null) return { type: 'feature', featureId: id };
  return { type: 'spot', spot: spotOfLandmark({ ...landmark, position: [lon, lat] }) };
}
