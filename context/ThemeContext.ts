import { createContext, use } from 'react';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import type { Palette } from '@/constants/colors/types';

export const ThemeContext = createContext<Palette>(LIGHT_THEME);

export function useColors(): Palette {
  return use(ThemeContext);
}
