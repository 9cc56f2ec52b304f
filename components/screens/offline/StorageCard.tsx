import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { ProgressBar } from '@/components/offline/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useStorage } from '@/hooks/offline/useStorage';
import { formatBytes } from '@/utils/format/numbers';

export function StorageCard(): ReactNode {
  const storage = useStorage();
  const { usedBytes = 0, freeBytes = 0 } = storage ?? {};
  const fraction = usedBytes === 0 ? 0 : usedBytes / (usedBytes + freeBytes);
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <AppText variant="rowTitle">
          {storage ? `${formatBytes(usedBytes)} used` : 'Measuring storage…'}
        </AppText>
        {storage && <AppText variant="caption" muted>{`${formatBytes(freeBytes)} free`}</AppText>}
      </View>
      <ProgressBar fraction={fraction} label="Storage used by regions" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
