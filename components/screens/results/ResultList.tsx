import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import type { Position } from '@/common/geometry';
import { FeatureRow } from '@/components/features/FeatureRow';
import { Loaded } from '@/components/layout/Loaded';
import { Separator } from '@/components/layout/Separator';
import { MissingRegionsNote } from '@/components/screens/finder/MissingRegionsNote';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { type Match, rankMatches } from '@/data/finder/matches';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { FilterState } from '@/utils/filter/filterState';
import { FilterAdvice } from './FilterAdvice';

/** A few screenfuls. A filter can match thousands, and few people scroll past the first dozens. */
const PAGE_SIZE = 40;

type ResultListProps = {
  filter: FilterState;
  from: Position;
  /** How much of the list's foot the tab bar covers. */
  bottomInset: number;
};

export function ResultList({ filter, from, bottomInset }: ResultListProps): ReactNode {
  const { select } = useStores().selection.getState();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useFeedQuery(
    ['matches', filter, from, limit],
    (db, now) => rankMatches(db, filter, now, { from, limit }),
    { keepsPrevious: true },
  );
  const matches = query.data ?? [];

  function renderItem({
    item: { summary, section },
    index,
  }: ListRenderItemInfo<Match>): ReactElement {
    const startsLaterSection = index > 0 && section !== matches[index - 1].section;
    return (
      <>
        <Separator />
        {startsLaterSection && <SectionTitle>{section}</SectionTitle>}
        <FeatureRow
          summary={summary}
          from={from}
          onPress={() => select({ type: 'feature', featureId: summary.id })}
        />
      </>
    );
  }

  const advice = (
    <>
      <MissingRegionsNote />
      <Loaded query={query}>
        {() => <FilterAdvice filter={filter} hasMatches={matches.length > 0} />}
      </Loaded>
    </>
  );
  return (
    <BottomSheetFlatList
      data={matches}
      keyExtractor={({ summary }: Match) => summary.id}
      renderItem={renderItem}
      ListHeaderComponent={advice}
      onEndReached={() => setLimit(matches.length + PAGE_SIZE)}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottomInset }}
    />
  );
}
