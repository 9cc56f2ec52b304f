import path from 'node:path';
import sharp from 'sharp';
import { DARK_THEME } from '@/constants/colors/darkTheme';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';

const BLUE = LIGHT_THEME.primary.strong;
/** Bright enough for a dark ground, and still dark enough under a white peak. */
const BLUE_ON_DARK = '#2F76E8';
const SHADED_SNOW = '#BFD6F8';

const DIAMOND = '<rect x="-38" y="-38" width="76" height="76" rx="10" transform="rotate(45)"/>';
const PEAK = '<path d="M-28 15 L-6 -23 L6 -3 L12 -11 L28 15 Z"/>';
const SHADED_FACES = '<path d="M-6 -23 L6 -3 L16 15 L0 15 L-8 3 L-3 -6 Z M12 -11 L28 15 L21 15 L12 -1 Z"/>';

/** A trail blaze that holds a white peak, 100 units wide and centred on the origin. */
function blaze(color: string): string {
  return `<g fill="${color}">${DIAMOND}</g><g fill="white">${PEAK}</g><g fill="${SHADED_SNOW}">${SHADED_FACES}</g>`;
}

const BLAZE_STENCIL = `<mask id="peak"><g fill="white">${DIAMOND}</g>${PEAK}</mask><g mask="url(#peak)">${DIAMOND}</g>`;

/** `share` is how much of the picture's width the blaze takes. Android crops all but the middle 61%. */
const ICONS: { name: string; drawing: string; share: number; ground?: string }[] = [
  { name: 'icon', drawing: blaze(BLUE), share: 0.84, ground: LIGHT_THEME.background },
  { name: 'icon-dark', drawing: blaze(BLUE_ON_DARK), share: 0.84, ground: DARK_THEME.background },
  { name: 'adaptive-icon', drawing: blaze(BLUE), share: 0.56 },
  { name: 'adaptive-icon-monochrome', drawing: BLAZE_STENCIL, share: 0.56 },
  { name: 'splash', drawing: blaze(BLUE), share: 0.9 },
  { name: 'splash-dark', drawing: blaze(BLUE_ON_DARK), share: 0.9 },
];

export async function writeAppIcons(folder: string): Promise<void> {
  for (const { name, drawing, share, ground } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
      <g transform="scale(${share})">${drawing}</g></svg>`;
    const picture = sharp(Buffer.from(svg));
    if (ground) picture.flatten({ background: ground });
    await picture.toFile(path.join(folder, `${name}.png`));
  }
}
