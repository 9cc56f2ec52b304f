import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { countMatches, type MatchCount } from '@/data/finder/matches';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { FilterState } from '@/utils/filter/filterState';

/** Undefined until the first count has been read. */
export function useMatchCount(filter: FilterState): MatchCount | undefined {
  const view = useStore(useStores().camera, ({ viewport }) => viewport.bounds);
  return useFeedQuery(
    ['match count', filter, view],
    (db, now) => countMatches(db, filter, now, view),
    { keepsPrevious: true },
  ).data;
}
