import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import type { FeedState } from '@/stores/feedStore';

/** One value of the feed's store, such as `useFeed(feedStatusOf)`. */
export function useFeed<Value>(select: (feed: FeedState) => Value): Value {
  return useStore(useStores().feed, select);
}
