import type { Bbox, Position } from '@/common/geometry';
import type { Queryable } from '@/data/database/database';
import { readSummaries } from '@/data/database/featureSummaries';
import { filterCondition } from '@/data/database/filterCondition';
import { nearestFirst } from '@/data/database/nearestFirst';
import { OVERLAPS_BBOX } from '@/data/database/readFeatures';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { FilterState } from '@/utils/filter/filterState';

export type MatchCount = { total: number; inView: number };

const WHOLE_WORLD: Bbox = [-180, -90, 180, 90];

/** The parts of the result list, in order. */
const SECTIONS = ['Places to start', 'Other places', 'Trails', 'Public lands'];
/** Which of `SECTIONS` a row of `features` belongs in. */
const SECTION_INDEX = `CASE
  WHEN subkind IN ('forest', 'wilderness', 'park') THEN 3
  WHEN kind = 'trail' THEN 2
  WHEN kind IN ('snopark', 'trailhead', 'area') THEN 0
  ELSE 1 END`;

export type Match = { summary: FeatureSummary; section: string };

export async function countMatches(
  db: Queryable,
  filter: FilterState,
  now: Date,
  view = WHOLE_WORLD,
): Promise<MatchCount> {
  const matches = filterCondition(filter, now);
  const [count] = await db.all<MatchCount>(
    `SELECT count(*) AS total, count(*) FILTER (WHERE ${OVERLAPS_BBOX}) AS inView
     FROM features WHERE ${matches.sql}`,
    [...view, ...matches.params],
  );
  return count;
}

/** The first `limit` matches: section by section, and nearest first within each. */
export async function rankMatches(
  db: Queryable,
  filter: FilterState,
  now: Date,
  { from, limit }: { from: Position; limit: number },
): Promise<Match[]> {
  const matches = filterCondition(filter, now);
  const distance = nearestFirst(from);
  // Under "Not required", a place known to need no pass comes before one where none is listed.
  const isPassUnsure = filter.pass === 'none' ? 'NOT no_pass_needed' : 'FALSE';
  const rows = await db.all<{ id: string; sectionIndex: number; isPassUnsure: number }>(
    `SELECT id, ${SECTION_INDEX} AS sectionIndex, ${isPassUnsure} AS isPassUnsure
     FROM features WHERE ${matches.sql}
     ORDER BY sectionIndex, isPassUnsure, ${distance.sql}, id LIMIT ?`,
    [...matches.params, ...distance.params, limit],
  );

  const sectionById: Record<string, string> = {};
  for (const row of rows) {
    sectionById[row.id] = SECTIONS[row.sectionIndex] + (row.isPassUnsure ? ', no pass listed' : '');
  }
  const summaries = await readSummaries(
    db,
    rows.map((row) => row.id),
  );
  return summaries.map((summary) => ({ summary, section: sectionById[summary.id] }));
}
