import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/filters/Chip';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { DAY_LABELS, MONDAY_TO_SUNDAY } from '@/utils/features/daysOpen';
import { toggled } from '@/utils/toggled';

const TITLE = 'Days open';
const WEEKDAYS = MONDAY_TO_SUNDAY.slice(0, 5);
const WEEKEND = MONDAY_TO_SUNDAY.slice(5);
/** Two chips and their gap. Given no width, on a phone the pair would take a line of its own. */
const LEAST_WEEKEND_WIDTH = 88;

type DayChipsProps = { chosen: number[]; onChange(chosen: number[]): void };

/** The week in one row. Where a thumb would lack room, the weekend moves to a second. */
export function DayChips({ chosen, onChange }: DayChipsProps): ReactNode {
  const weekendWidth = LEAST_WEEKEND_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const chipOf = (day: number): ReactNode => (
    <Chip
      key={day}
      label={DAY_LABELS[day]}
      sharesRow
      isSelected={chosen.includes(day)}
      onToggle={() => onChange(toggled(chosen, day))}
    />
  );
  return (
    <>
      <SectionTitle>{TITLE}</SectionTitle>
      <View role="group" aria-label={TITLE} style={styles.week}>
        {WEEKDAYS.map(chipOf)}
        <View style={[styles.weekend, { flexBasis: weekendWidth }]}>{WEEKEND.map(chipOf)}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  weekend: { flexDirection: 'row', flexGrow: WEEKEND.length, flexShrink: 1, gap: SPACE.sm },
});
