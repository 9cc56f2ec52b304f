import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Position } from '@/common/geometry';
import { FeatureRow } from '@/components/features/FeatureRow';
import { Separator } from '@/components/layout/Separator';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import type { SearchResult } from '@/data/finder/search';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import { describeKindAndPlace } from '@/utils/features/featureWording';
import type { Find } from '@/utils/search/find';
import { SpotRow } from './SpotRow';

type SearchListProps = {
  results: SearchResult[];
  from: Position;
  header?: ReactElement;
  footer?: ReactElement;
  whenEmpty: ReactElement;
};

/** A tap on a row shows it on the map, and puts it among the recent searches. */
export function SearchList({
  results,
  from,
  header,
  footer,
  whenEmpty,
}: SearchListProps): ReactNode {
  const { selection, recentSearches } = useStores();
  const openTab = useOpenTab();
  const { bottom } = useSafeAreaInsets();

  function show(find: Find): void {
    recentSearches.getState().remember(find);
    selection.getState().select(find);
    openTab('Map');
  }

  function rowOf(result: SearchResult): ReactElement {
    if ('spot' in result) {
      return (
        <SpotRow
          spot={result.spot}
          from={from}
          onPress={() => show({ type: 'spot', spot: result.spot })}
        />
      );
    }
    const { summary } = result;
    return (
      <FeatureRow
        summary={summary}
        caption={describeKindAndPlace(summary)}
        from={from}
        onPress={() => show({ type: 'feature', featureId: summary.id })}
      />
    );
  }

  return (
    <FlatList
      data={results}
      renderItem={({ item }) => rowOf(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={whenEmpty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottom + SPACE.lg }}
    />
  );
}
