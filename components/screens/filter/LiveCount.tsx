import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useDebounced } from '@/hooks/app/useDebounced';
import { useMatchCount } from '@/hooks/finder/useMatchCount';
import type { FilterState } from '@/utils/filter/filterState';
import { formatInView, formatMatches } from '@/utils/filter/filterWording';

/** A quick run of taps is counted once, and a single tap still seems to count at once. */
const SETTLE_MS = 100;

export function LiveCount({ filter }: { filter: FilterState }): ReactNode {
  const count = useMatchCount(useDebounced(filter, SETTLE_MS));
  useAnnouncement(count && formatMatches(count.total));
  return (
    <View accessible role="status" style={styles.count}>
      <AppText variant="rowTitle">{count ? formatMatches(count.total) : 'Counting…'}</AppText>
      {count && count.total > 0 && (
        <AppText variant="caption" muted>
          {formatInView(count.inView)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for "12,345 matches", so that the buttons hold still while the count changes.
  count: { minWidth: 124 },
});
