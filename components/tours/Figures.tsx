import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';

/** A row of large numbers, each over its label. */
export function Figures({ figures }: { figures: { label: string; value: string }[] }): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption" muted>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  figure: { flexGrow: 1, minWidth: '26%' },
});
