import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useServices } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';

type ChipProps = {
  label: string;
  icon?: IconName;
  /** Shares its row evenly with its neighbours, as the days of a week do. */
  sharesRow?: boolean;
  isSelected: boolean;
  onToggle(): void;
};

/** A chip is drawn smaller than a touch target, and takes taps this far around it. */
const HIT_SLOP = SPACE.xs;

export function Chip({ label, icon, sharesRow, isSelected, onToggle }: ChipProps): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();
  const color = isSelected ? colors.onStrong : colors.text;
  const ground = isSelected
    ? { backgroundColor: colors.primary.strong, borderColor: colors.primary.strong }
    : { backgroundColor: colors.surface, borderColor: colors.separator };

  function toggle(): void {
    haptics.play('selection');
    onToggle();
  }

  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onPress={toggle}
      style={[styles.chip, sharesRow && styles.sharing, ground]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET - 2 * HIT_SLOP,
    minWidth: TOUCH_TARGET - 2 * HIT_SLOP,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  sharing: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs / 2 },
  label: { flexShrink: 1 },
});
