import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStores } from '@/context/AppContext';
import type { Database } from '@/data/database/database';
import { FEED_QUERY_KEY } from '@/stores/keepFeedQueriesFresh';

type Options = {
  enabled?: boolean;
  /** Shows the last key's answer until the new key's has been read. */
  keepsPrevious?: boolean;
};

/**
 * Reads the feed's database, and reads again when its rows change or when a closure or an event
 * starts or ends. The key must hold every value that `read` depends on.
 */
export function useFeedQuery<Result>(
  key: readonly unknown[],
  read: (db: Database, now: Date) => Promise<Result>,
  { enabled = true, keepsPrevious = false }: Options = {},
): UseQueryResult<Result> {
  const { feedDatabase, time } = useStores();
  return useQuery({
    queryKey: [FEED_QUERY_KEY, ...key],
    queryFn: () => read(feedDatabase, time.getState().now),
    enabled,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
}
