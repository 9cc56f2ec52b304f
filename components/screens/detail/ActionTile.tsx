import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/spacing';
import { MAX_FONT_SCALE } from '@/constants/text/variants';
import { useColors } from '@/context/ThemeContext';

/** Room for one short word. With that, five tiles fit across the smallest phone. */
const NARROWEST = 44;

type ActionTileProps = {
  icon: IconName;
  label: string;
  isOn?: boolean;

  /** What the label needs to fit on two lines at the normal text size. */
  minWidth?: number;
  onPress(): void;
};

export function ActionTile({
  icon,
  label,
  isOn,
  minWidth = NARROWEST,
  onPress,
}: ActionTileProps): ReactNode {
  const { primary, onStrong } = useColors();
  const { fontScale } = useWindowDimensions();
  const color = isOn ? onStrong : primary.strong;
  const backgroundColor = isOn ? primary.strong : primary.soft;
  const flexBasis = minWidth * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Tappable
      aria-label={label}
      hitSlop={SPACE.xs}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, flexBasis }]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  label: { textAlign: 'center' },
});
