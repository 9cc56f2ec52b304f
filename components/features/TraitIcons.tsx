import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeatureProperties } from '@/common/feature';
import { ACTIVITY_LABELS, FACILITY_LABELS } from '@/common/labels';
import { Icon } from '@/components/icons/Icon';
import { ACTIVITY_ICONS, FACILITY_ICONS } from '@/constants/icons';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

const ICON_SIZE = 18;

/** A feature's sports, each in its colour on the map, and then its facilities. */
export function TraitIcons({ feature }: { feature: FeatureProperties }): ReactNode {
  const colors = useColors();
  const { activities, facilities } = feature;
  const labels = [
    ...activities.map((activity) => ACTIVITY_LABELS[activity]),
    ...facilities.map((facility) => FACILITY_LABELS[facility]),
  ];
  if (labels.length === 0) return null;
  return (
    // A phone drops a view that draws nothing, and its label with it.
    <View collapsable={false} role="img" aria-label={labels.join(', ')} style={styles.icons}>
      {activities.map((activity) => (
        <Icon
          key={activity}
          name={ACTIVITY_ICONS[activity]}
          size={ICON_SIZE}
          color={colors.map.sports[activity]}
        />
      ))}
      {facilities.map((facility) => (
        <Icon
          key={facility}
          name={FACILITY_ICONS[facility]}
          size={ICON_SIZE}
          color={colors.mutedText}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginTop: SPACE.xs },
});
