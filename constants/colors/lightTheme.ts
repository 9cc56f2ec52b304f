import { LIGHT_MAP } from './mapColors';
import type { Palette } from './types';

export const LIGHT_THEME: Palette = {
  scheme: 'light',
  background: '#F3F6FA',
  surface: '#FFFFFF',
  text: '#11213A',
  mutedText: '#55657B',
  separator: '#DCE3EC',
  primary: { strong: '#1659C7', soft: '#E4EDFB' },
  closed: { strong: '#C8202B', soft: '#FCE9EA' },
  open: { strong: '#17754A', soft: '#E3F4EB' },
  caution: { strong: '#8A5200', soft: '#FFF2D6' },
  neutral: { strong: '#55657B', soft: '#EDF1F7' },
  onStrong: '#FFFFFF',
  inverse: '#11213A',
  onInverse: '#FFFFFF',
  actionOnInverse: '#9CC4FF',
  shadow: 'rgba(17, 33, 58, 0.22)',
  scrim: 'rgba(12, 21, 36, 0.5)',
  map: LIGHT_MAP,
};
