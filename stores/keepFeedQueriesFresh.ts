import type { QueryClient } from '@tanstack/react-query';
import type { Database } from '@/data/database/database';
import { hasTurnBetween } from '@/data/database/turns';
import { type FeedStore, raisedRevisions } from './feedStore';
import type { TimeStore } from './timeStore';

/** Starts the key of every query that reads the feed's database. */
export const FEED_QUERY_KEY = 'feed';

type Watched = { feed: FeedStore; feedDatabase: Database; time: TimeStore; queries: QueryClient };

/** Has screens read again when the feed's rows change, or a closure or an event starts or ends. */
export function keepFeedQueriesFresh({ feed, feedDatabase, time, queries }: Watched): void {
  feed.subscribe(async ({ revisions }, before) => {
    if (revisions === before.revisions) return;
    time.getState().tick();
    // Left alone, a first read that began before the change would pass for fresh.
    await queries.cancelQueries({ queryKey: [FEED_QUERY_KEY] });
    await queries.invalidateQueries({ queryKey: [FEED_QUERY_KEY] });
  });

  time.subscribe(async ({ now }, before) => {
    try {
      if (await hasTurnBetween(feedDatabase, before.now, now)) {
        feed.setState((state) => raisedRevisions(state, ['closures']));
      }
    } catch (error) {
      console.warn('Could not check whether a closure has started or ended.', error);
    }
  });
}
