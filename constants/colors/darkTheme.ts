import { DARK_MAP } from './mapColors';
import type { Palette } from './types';

export const DARK_THEME: Palette = {
  scheme: 'dark',
  background: '#0C1524',
  surface: '#16233A',
  text: '#EEF3FA',
  mutedText: '#A2B1C6',
  separator: '#2A3A55',
  primary: { strong: '#7DB1FF', soft: '#1F3557' },
  closed: { strong: '#FF7A80', soft: '#45202A' },
  open: { strong: '#62D39B', soft: '#16382C' },
  caution: { strong: '#FFC861', soft: '#3D3017' },
  neutral: { strong: '#A2B1C6', soft: '#22314B' },
  onStrong: '#0C1524',
  inverse: '#2F4263',
  onInverse: '#FFFFFF',
  actionOnInverse: '#9CC4FF',
  shadow: 'rgba(0, 0, 0, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  map: DARK_MAP,
};
