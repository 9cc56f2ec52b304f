import { createContext } from 'react';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import type { Palette } from '@/constants/colors/types';

/** The theme in which the map is drawn. During a tour it can lag behind the app's. */
export const MapThemeContext = createContext<Palette>(LIGHT_THEME);
