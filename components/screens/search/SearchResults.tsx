import type { ReactNode } from 'react';
import type { Position } from '@/common/geometry';
import { EmptyState } from '@/components/layout/EmptyState';
import { Loaded } from '@/components/layout/Loaded';
import { MissingRegionsNote } from '@/components/screens/finder/MissingRegionsNote';
import { search } from '@/data/finder/search';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { useRoadsToSearch } from '@/hooks/finder/useRoadsToSearch';
import { RoadsNote } from './RoadsNote';
import { SearchList } from './SearchList';

export function SearchResults({ text, from }: { text: string; from: Position }): ReactNode {
  const query = useFeedQuery(['search', text, from], (db, now) => search(db, text, { from, now }), {
    keepsPrevious: true,
  });
  const roads = useRoadsToSearch();
  const nothingFound =
    roads?.status === 'fetching' ? (
      <EmptyState icon="magnify" title="Still looking" />
    ) : (
      <EmptyState
        icon="magnify"
        title="Nothing found"
        message="Check the spelling, or try fewer words."
      />
    );
  return (
    <Loaded query={query}>
      {(results) => (
        <SearchList
          results={results}
          from={from}
          header={<MissingRegionsNote />}
          footer={<RoadsNote roads={roads} />}
          whenEmpty={nothingFound}
        />
      )}
    </Loaded>
  );
}
