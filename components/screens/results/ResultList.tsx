import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import type { Position } from '@/common/geometry';
import { FeatureRow } from '@/components/features/FeatureRow';
import { Loaded } from '@/components/layout/Loaded';
import { Separator } from '@/components/layout/Separator';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { type Match, rankMatches } from '@/data/finder/matches';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { FilterState } from '@/utils/filter/filterState';
import { FilterAdvice } from './FilterAdvice';
import { ShowNearestButton } from './ShowNearestButton';

/** A few screenfuls. A filter can match thousands, and few people scroll past the first dozens. */
const PAGE_SIZE = 40;

type ResultListProps = {
  filter: FilterState;
  from: Position;
  /** How much of the list's foot the tab bar covers. */
  bottomInset: number;
  onFrame(): void;
};

export function ResultList({ filter, from, bottomInset, onFrame }: ResultListProps): ReactNode {
  const { select } = useStores().selection.getState();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useFeedQuery(
    ['matches', filter, from, limit],
    (db, now) => rankMatches(db, filter, now, { from, limit }),
    { keepsPrevious: true },
  );

  return (
    <Loaded query={query}>
      {(matches) => (
        <BottomSheetFlatList
          data={matches}
          keyExtractor={({ summary }: Match) => summary.id}
          renderItem={({ item: { summary, section }, index }: ListRenderItemInfo<Match>) => (
            <>
              <Separator />
              {index > 0 && section !== matches[index - 1].section && (
                <SectionTitle>{section}</SectionTitle>
              )}
              <FeatureRow
                summary={summary}
                from={from}
                onPress={() => select({ type: 'feature', featureId: summary.id })}
              />
            </>
          )}
          ListHeaderComponent={
            <>
              {matches.length > 0 && (
                <ShowNearestButton filter={filter} nearest={matches[0].summary} onFrame={onFrame} />
              )}
              <FilterAdvice filter={filter} hasMatches={matches.length > 0} />
            </>
          }
          onEndReached={() => setLimit(matches.length + PAGE_SIZE)}
          contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottomInset }}
        />
      )}
    </Loaded>
  );
}
