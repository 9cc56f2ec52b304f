import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { findFeatureSet } from '@/data/database/featureSets';
import { useFeed } from '@/hooks/feed/useFeed';
import type { FeedState } from '@/stores/feedStore';
import { formatCount } from '@/utils/format/numbers';

/** Until the first sync is through, a list may lack its best answer. */
export function MissingRegionsNote(): ReactNode {
  const { caution } = useColors();
  const note = useFeed(describeMissing);
  if (note === null) return null;
  return (
    <AppText variant="caption" role="status" color={caution.strong} style={styles.note}>
      {note}
    </AppText>
  );
}

function describeMissing({ regions, featureSets, isSyncing }: FeedState): string | null {
  const outlook = isSyncing ? 'They are loading now.' : 'They load once you are connected.';
  if (featureSets.length === 0) return `No places are on this phone yet. ${outlook}`;

  const missing = regions.filter(({ id }) => !findFeatureSet(featureSets, id, 'winter'));
  if (missing.length === 0) return null;
  return `The places of ${formatCount(missing.length, 'region')} are not on this phone yet. ${outlook}`;
}

const styles = StyleSheet.create({
  note: { paddingBottom: SPACE.sm },
});
