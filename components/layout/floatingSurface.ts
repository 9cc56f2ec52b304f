import type { ViewStyle } from 'react-native';
import type { Palette } from '@/constants/colors/types';

/** The ground and soft shadow of whatever floats over the map. */
export function floatingSurface(colors: Palette): ViewStyle {
  return { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` };
}
