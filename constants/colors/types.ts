/** A colour for text and icons, and the soft ground on which it keeps its contrast. */
type TonePair = { strong: string; soft: string };

/** Red, the `closed` tone, means closed and nothing else on the map. */
export type Tone = 'primary' | 'closed' | 'open' | 'caution' | 'neutral';

export type Palette = Record<Tone, TonePair> & {
  scheme: 'light' | 'dark';
  background: string;
  surface: string;
  text: string;
  mutedText: string;
  separator: string;
  /** Text on a tone's strong colour. */
  onStrong: string;
  /** The ground of banners and toasts, and the text and action on it. */
  inverse: string;
  onInverse: string;
  actionOnInverse: string;
  shadow: string;
  /** Dims what lies behind a sheet or a dialog. */
  scrim: string;
};
