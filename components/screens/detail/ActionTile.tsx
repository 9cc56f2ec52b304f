import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type ActionTileProps = {
  icon: IconName;
  /** The label, broken where it should wrap. The longest line sets the tile's least width. */
  lines: string[];
  isOn?: boolean;
  onPress(): void;
};

export function ActionTile({ icon, lines, isOn, onPress }: ActionTileProps): ReactNode {
  const { primary, onStrong } = useColors();

  const color = isOn ? onStrong : primary.strong;
  const backgroundColor = isOn ? primary.strong : primary.soft;

  return (
    <Tappable
      aria-label={lines.join(' ')}
      hitSlop={SPACE.xs}
      onPress={onPress}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {lines.join('\n')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET - 2 * SPACE.xs,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  label: { textAlign: 'center' },
});
