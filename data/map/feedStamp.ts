import type { SeasonLayer } from '@/common/vocabulary';
import type { Queryable } from '@/data/database/database';
import { closedFlag } from './featureProperties';

/** Each part changes whenever what it names does, and stays the same from launch to launch. */
export type FeedStamp = Record<
  SeasonLayer | 'closures' | 'lastTurns' | 'winterOutOfSeason',
  string
>;

function featureSetsOf(season: SeasonLayer): string {
  return `(SELECT json_group_array(json_array(region_id, data_checksum, bytes))
           FROM feature_sets WHERE season = '${season}')`;
}

/** Every change to a closure moves its time of publication, and so the sum of them all. */
export async function readFeedStamp(db: Queryable, now: Date): Promise<FeedStamp> {
  const nowMs = now.getTime();
  const outOfSeason = closedFlag('seasonal', now);
  const [stamp] = await db.all<FeedStamp>(
    `SELECT
       ${featureSetsOf('winter')} AS winter,
       ${featureSetsOf('summer')} AS summer,
       (SELECT json_array(count(*), sum(published_ms)) FROM closures) AS closures,
       json_array(
         (SELECT max(starts_ms) FROM closures WHERE starts_ms <= ?),
         (SELECT max(ends_ms) FROM closures WHERE ends_ms <= ?),
         (SELECT max(event_ends_ms) FROM features WHERE event_ends_ms <= ?)
       ) AS lastTurns,
       (SELECT json_group_array(key) FROM features
        WHERE season = 'winter' AND ${outOfSeason.sql}) AS winterOutOfSeason`,
    [nowMs, nowMs, nowMs, ...outOfSeason.params],
  );
  return stamp;
}
