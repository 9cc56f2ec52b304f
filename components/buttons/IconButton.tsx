import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import { floatingSurface } from '@/components/layout/floatingSurface';
import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { Tappable } from './Tappable';

type IconButtonProps = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: string;
  /** Draws it as a round button with a shadow, for use over the map. */
  floating?: boolean;
  disabled?: boolean;
  /** Drawn over the button, such as a count. */
  children?: ReactNode;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  floating,
  disabled,
  children,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, floating && floatingSurface(colors)]}
    >
      <Icon name={icon} color={color} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
