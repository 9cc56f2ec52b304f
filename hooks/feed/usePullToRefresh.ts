import { useState } from 'react';
import { useFeed } from './useFeed';

/** The props with which a list syncs on a pull. A sync that nobody pulled for shows no spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const refresh = useFeed((feed) => feed.refresh);
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
