import { FeedCopy } from '@/data/sync/FeedCopy';
import type { Services } from '@/services/services';
import { createFeedStore, type FeedStore } from './feedStore';

type OpenFeed = { feed: FeedStore; feedCopy: FeedCopy };

/** The background task may run beside the open app. The two must share one connection and sync. */
const opened = new WeakMap<Services, Promise<OpenFeed>>();

export function openFeed(services: Services): Promise<OpenFeed> {
  const opening = opened.get(services) ?? openAfresh(services);
  opened.set(services, opening);
  return opening;
}

async function openAfresh(services: Services): Promise<OpenFeed> {
  const feedCopy = await FeedCopy.open(services);
  return { feed: createFeedStore(services, feedCopy), feedCopy };
}
