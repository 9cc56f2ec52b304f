import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { AppText } from '@/components/text/AppText';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useUnits } from '@/hooks/settings/useUnits';
import { formatDistance } from '@/utils/format/units';

type PlaceRowProps = {
  marker: ReactNode;
  name: string;
  caption: string;
  badge?: ReactNode;
  distanceM?: number;
  onPress?(): void;
  /** More lines under the caption. */
  children?: ReactNode;
};

/** With less room than this for text of normal size, the badge moves under the name. */
const ROOM_FOR_TWO_COLUMNS = 300;

/** The layout that every list of places shares. The list gives it its side margins. */
export function PlaceRow({
  marker,
  name,
  caption,
  badge,
  distanceM,
  onPress,
  children,
}: PlaceRowProps): ReactNode {
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= ROOM_FOR_TWO_COLUMNS;
  const badgeAndDistance = (
    <View style={hasTwoColumns ? styles.beside : styles.below}>
      {badge}
      {distanceM !== undefined && (
        <AppText variant="caption" muted>
          {formatDistance(distanceM, units)}
        </AppText>
      )}
    </View>
  );
  const row = (
    <View style={styles.row}>
      {marker}
      <View style={styles.words}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="caption" muted numberOfLines={3}>
          {caption}
        </AppText>
        {children}
        {!hasTwoColumns && badgeAndDistance}
      </View>
      {hasTwoColumns && badgeAndDistance}
    </View>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : row;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1 },
  beside: { maxWidth: '36%', alignItems: 'flex-end', gap: SPACE.xs },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.xs,
  },
});
