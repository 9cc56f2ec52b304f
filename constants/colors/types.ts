import type { Activity } from '@/common/vocabulary';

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
  map: MapPalette;
};

export type MapPalette = {
  ground: string;
  hillShadow: string;
  hillLight: string;
  contour: string;
  contourLabel: string;
  forest: string;
  wilderness: string;
  greenLabel: string;
  water: string;
  stream: string;
  waterLabel: string;
  glacier: string;
  road: string;
  roadCasing: string;
  border: string;

  /** A trail has its sport's colour, but one groomed for skating alone has `skate`. */
  sports: Record<Activity, string>;
  skate: string;
  /** The edge that lifts a line off the relief. */
  casing: string;
  summerLine: string;
  summerLabel: string;
  /** The highlighter under a tour. */
  tour: string;

  /** The grounds of markers. A sno-park or trailhead is orange where snowmobiles start. */
  blueBlaze: string;
  orangeBlaze: string;
  facility: string;
  station: string;
  business: string;
  event: string;
  area: string;
  closureBadge: string;
  gpsDot: string;
  /** A marker's icon and rim. */
  onMarker: string;
};
