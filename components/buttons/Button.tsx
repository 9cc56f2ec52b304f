import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/types';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { Tappable } from './Tappable';

type ButtonProps = {
  label: string;
  onPress(): void;
  /** `filled` is for a screen's main action. */
  emphasis?: 'filled' | 'soft' | 'plain';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  emphasis = 'filled',
  tone = 'primary',
  icon,
  disabled,
  spokenLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { strong, soft } = colors[tone];
  const backgroundColor = { filled: strong, soft, plain: undefined }[emphasis];
  const color = emphasis === 'filled' ? colors.onStrong : strong;
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      aria-label={spokenLabel ?? label}
      style={[styles.button, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
