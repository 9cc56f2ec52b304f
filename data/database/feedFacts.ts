import type { About } from '@/common/about';
import type { Region } from '@/common/region';
import type { Queryable } from './database';

type FeedFacts = {
  regions: Region[];
  about: About;
  /** When closures were last checked, by the phone's clock. */
  closuresCheckedMs: number;
  /** When the whole set was last compared with the feed's. */
  allClosuresCheckedMs: number;
  closuresEtag: string | null;
  landmarksEtag: string | null;
};

/** Null until it has been saved. */
export async function readFeedFact<Name extends keyof FeedFacts>(
  db: Queryable,
  name: Name,
): Promise<FeedFacts[Name] | null> {
  const row = await db.first<{ value: string }>('SELECT value FROM feed_facts WHERE name = ?', [
    name,
  ]);
  return row && JSON.parse(row.value);
}

export function saveFeedFact<Name extends keyof FeedFacts>(
  db: Queryable,
  name: Name,
  value: FeedFacts[Name],
): Promise<void> {
  const params = [name, JSON.stringify(value)];
  return db.run('INSERT OR REPLACE INTO feed_facts (name, value) VALUES (?, ?)', params);
}
