import { DAY_MS } from '@/common/time';
import type { Database } from '@/data/database/database';
import { readFeedFact, saveFeedFact } from '@/data/database/feedFacts';
import { newestClosureStamp } from '@/data/database/readClosures';
import { mergeClosures, replaceClosures } from '@/data/database/writeClosures';
import type { FeedAccess } from '@/data/feed/feedRequest';
import { fetchAllClosures, fetchClosuresSince, fetchRegions } from '@/data/feed/feedRoutes';
import { isDue } from './isDue';

/** Changes alone never tell of a closure that a restored server has forgotten. The whole set does. */
const WHOLE_SET_INTERVAL_MS = DAY_MS;

/** Brings the phone's closures up to date, and says whether any changed. */
export async function syncClosures(feed: FeedAccess, db: Database): Promise<boolean> {
  const now = feed.clock.now();
  const cursor = await newestClosureStamp(db);
  const wholeSetCheckedMs = await readFeedFact(db, 'allClosuresCheckedMs');
  if (cursor !== null && !isDue(wholeSetCheckedMs, WHOLE_SET_INTERVAL_MS, now)) {
    return syncChanges(feed, db, cursor);
  }

  const hasChanged = await syncWholeSet(feed, db);
  await saveFeedFact(db, 'allClosuresCheckedMs', now.getTime());
  return hasChanged;
}

async function syncChanges(feed: FeedAccess, db: Database, cursor: Date): Promise<boolean> {
  const { isEmpty, slices } = await fetchClosuresSince(feed, cursor);
  if (isEmpty) return false;
  await mergeClosures(db, slices);
  return true;
}

async function syncWholeSet(feed: FeedAccess, db: Database): Promise<boolean> {
  const answer = await fetchAllClosures(feed, await readFeedFact(db, 'closuresEtag'));
  if (answer === 'unchanged') return false;
  // A server that is being rebuilt has no closures either. This rejects for one, so that none is lost.
  if (answer.isEmpty) await fetchRegions(feed);
  await replaceClosures(db, answer.slices, answer.etag);
  return true;
}
