import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/context/ThemeContext';

type IconProps = { name: IconName; size?: number; color?: string };

/** Hidden from screen readers: the control or the text beside it carries the label. */
export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons name={name} size={size} color={color ?? colors.text} aria-hidden />
  );
}
