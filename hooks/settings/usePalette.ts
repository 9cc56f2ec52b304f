import { useColorScheme } from 'react-native';
import { DARK_THEME } from '@/constants/colors/darkTheme';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import type { Palette } from '@/constants/colors/types';
import type { Settings } from '@/stores/settingsStore';

/** The colours of a theme setting. Components read them with `useColors`. */
export function usePalette(theme: Settings['theme']): Palette {
  const phoneScheme = useColorScheme();
  const scheme = theme === 'automatic' ? phoneScheme : theme;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
