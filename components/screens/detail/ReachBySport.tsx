import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_LABELS } from '@/common/labels';
import { ACTIVITIES } from '@/common/vocabulary';
import { Badge } from '@/components/badges/Badge';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { SPACE } from '@/constants/spacing';
import { useUnits } from '@/hooks/settings/useUnits';
import { formatDistance } from '@/utils/format/units';

/** How much trail each sport has from a sno-park or a trailhead. */
export function ReachBySport({
  lengthMByActivity,
}: {
  lengthMByActivity: Record<string, number>;
}): ReactNode {
  const units = useUnits();
  const sports = ACTIVITIES.filter((sport) => lengthMByActivity[sport] > 0);
  return (
    <View style={styles.badges}>
      {sports.map((sport) => (
        <Badge
          key={sport}
          tone="primary"
          icon={ACTIVITY_ICONS[sport]}
          label={`${ACTIVITY_LABELS[sport]} ${formatDistance(lengthMByActivity[sport], units)}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
