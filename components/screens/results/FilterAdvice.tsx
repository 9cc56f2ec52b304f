import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { suggestFilter } from '@/data/finder/suggestFilter';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { FilterState } from '@/utils/filter/filterState';

type FilterAdviceProps = { filter: FilterState; hasMatches: boolean };

/** Offers a wider filter where one would help. */
export function FilterAdvice({ filter, hasMatches }: FilterAdviceProps): ReactNode {
  const stores = useStores();
  const hasData = useStore(stores.feed, ({ featureSets }) => featureSets.length > 0);
  const { data: suggestion } = useFeedQuery(['suggestion', filter], (db, now) =>
    suggestFilter(db, filter, now),
  );

  if (suggestion) {
    return (
      <View style={styles.advice}>
        <AppText>{suggestion.reason}</AppText>
        <Button
          label={suggestion.action}
          emphasis={hasMatches ? 'soft' : 'filled'}
          onPress={() => stores.filter.getState().apply(suggestion.filter)}
        />
      </View>
    );
  }
  if (hasMatches || !hasData || suggestion === undefined) return null;
  return (
    <AppText>
      No place has all of these, and dropping just one would not help. Clear the filters and start
      with fewer.
    </AppText>
  );
}

const styles = StyleSheet.create({
  advice: { gap: SPACE.md, paddingBottom: SPACE.md },
});
