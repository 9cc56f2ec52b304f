import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_SIZE } from '@/components/features/Marker';
import { AppText } from '@/components/text/AppText';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { legendOf } from '@/utils/map/legend';
import { LegendSample } from './LegendSample';

/** The width of "Groomed snowmobile" with its sample, at the normal size of text. */
const LONGEST_ENTRY = 178;

export function Legend(): ReactNode {
  const { map } = useColors();
  return (
    <>
      <AppText variant="sheetTitle" role="heading" style={styles.apart}>
        Legend
      </AppText>
      {legendOf(map).map(({ title, entries }) => (
        <View key={title}>
          <SectionTitle>{title}</SectionTitle>
          <View style={styles.entries}>
            {entries.map((entry) => (
              <View key={entry.label} style={styles.entry}>
                <View style={styles.sample}>
                  <LegendSample sample={entry} />
                </View>
                <AppText variant="caption" style={styles.label}>
                  {entry.label}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
      <AppText variant="caption" muted style={styles.apart}>
        A number counts the places grouped there, or those that match your filters. The map shows
        only what its sources list: many local trails and most streets are missing. Grooming is a
        trail’s type, not today’s condition.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: SPACE.lg },
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  // Two to a row, until a narrow phone or large text needs a whole one.
  entry: {
    minWidth: LONGEST_ENTRY,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  sample: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
});
