import type { TextStyle } from 'react-native';

/** Text follows the phone's text size up to this factor. */
export const MAX_FONT_SCALE = 2;
/** Titles start out large and stop here, as the systems' own do, or they would fill the screen. */
export const MAX_FONT_SIZE = 34;
/** What floats over the map grows less, so that the map stays in sight. */
export const OVER_MAP_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  screenTitle: { fontFamily: 'Barlow_700Bold', fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: 'Barlow_700Bold', fontSize: 26, lineHeight: 32 },
  sheetTitle: { fontFamily: 'Barlow_700Bold', fontSize: 22, lineHeight: 28 },
  rowTitle: { fontFamily: 'Barlow_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Barlow_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Barlow_500Medium', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: 'Barlow_400Regular', fontSize: 14, lineHeight: 18 },
  captionStrong: { fontFamily: 'Barlow_600SemiBold', fontSize: 14, lineHeight: 18 },
  sectionTitle: {
    fontFamily: 'Barlow_600SemiBold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
