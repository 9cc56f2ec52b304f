import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Position } from '@/common/geometry';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { Loaded } from '@/components/layout/Loaded';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { readResults } from '@/data/finder/search';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { SearchList } from './SearchList';

export function RecentSearches({ from }: { from: Position }): ReactNode {
  const { finds, forgetAll } = useStore(useStores().recentSearches);
  const query = useFeedQuery(['recent searches', finds], (db, now) => readResults(db, finds, now), {
    keepsPrevious: true,
  });

  const header = (
    <View style={styles.header}>
      <AppText variant="sectionTitle" role="heading" muted style={styles.title}>
        Recent searches
      </AppText>
      <Button
        label="Clear"
        spokenLabel="Clear recent searches"
        emphasis="plain"
        onPress={forgetAll}
      />
    </View>
  );
  const invitation = (
    <EmptyState
      icon="magnify"
      title="Where to?"
      message="Find a sno-park, trail, town, peak, pass or road number, or paste coordinates. Search works with no signal."
    />
  );
  return (
    <Loaded query={query}>
      {(results) => (
        <SearchList
          results={results}
          from={from}
          header={results.length > 0 ? header : undefined}
          whenEmpty={invitation}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.lg },
  title: { flex: 1 },
});
