import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Where the badge would leave the words less room than this, it moves under them. */
const LEAST_ROOM_FOR_WORDS = 130;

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
  const row = (
    <View style={styles.row}>
      {marker}
      <View style={styles.columns}>
        <View style={styles.words}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption" muted numberOfLines={3}>
            {caption}
          </AppText>
          {children}
        </View>
        <View style={styles.aside}>
          {badge}
          {distanceM !== undefined && (
            <AppText variant="caption" muted>
              {formatDistance(distanceM, units)}
            </AppText>
          )}
        </View>
      </View>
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
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexBasis: LEAST_ROOM_FOR_WORDS },
  aside: { alignItems: 'flex-end', gap: SPACE.xs },
});
