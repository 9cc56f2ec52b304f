import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/filters/Chip';
import { SectionTitle } from '@/components/text/SectionTitle';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/spacing';
import { toggled } from '@/utils/toggled';

type ChipGroupProps<Value extends string> = {
  title: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  icons?: Record<Value, IconName>;
  chosen: Value[];
  onChange(chosen: Value[]): void;
};

export function ChipGroup<Value extends string>({
  title,
  options,
  labels,
  icons,
  chosen,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View role="group" aria-label={title} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={labels[option]}
            icon={icons?.[option]}
            isSelected={chosen.includes(option)}
            onToggle={() => onChange(toggled(chosen, option))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
