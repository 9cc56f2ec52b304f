import type { ViewStyle } from 'react-native';
import type { Palette } from '@/constants/colors/types';

/** The ground and soft shadow of whatever floats over the map. */
export function floatingSurface(colors: Palette): ViewStyle {
  // A shadow does not show on the dark map, so there it has a rim too.
  const rim = colors.scheme === 'dark' ? `0 0 0 1px ${colors.separator}, ` : '';
  return { backgroundColor: colors.surface, boxShadow: `${rim}0 2px 8px ${colors.shadow}` };
}
