import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_LABELS } from '@/common/labels';
import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import { Chip } from '@/components/filters/Chip';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { SPACE } from '@/constants/spacing';

type SportChipsProps = { selected: Activity; onSelect(sport: Activity): void };

export function SportChips({ selected, onSelect }: SportChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      {ACTIVITIES.map((sport) => (
        <Chip
          key={sport}
          label={ACTIVITY_LABELS[sport]}
          icon={ACTIVITY_ICONS[sport]}
          isSelected={sport === selected}
          onToggle={() => onSelect(sport)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingVertical: SPACE.md },
});
