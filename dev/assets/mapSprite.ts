import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DARK_THEME } from '@/constants/colors/darkTheme';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import { imageOf, MARKER_RULES } from '@/utils/map/markers';
import { type ThemedImage, themedImage } from '@/utils/map/themedImages';
import { type Drawing, drawMarker, drawThemedImages } from './mapDrawings';

/** Keeps one image from bleeding into the next. */
const GAP = 2;

function allDrawings(): Map<string, Drawing> {
  const drawings = new Map<string, Drawing>();
  for (const marker of MARKER_RULES) drawings.set(imageOf(marker), drawMarker(marker, LIGHT_THEME));
  for (const colors of [LIGHT_THEME, DARK_THEME]) {
    for (const [image, drawing] of Object.entries(drawThemedImages(colors))) {
      drawings.set(themedImage(image as ThemedImage, colors), drawing);
    }
  }
  return drawings;
}

/** Writes every image in one row, with the index that says where each lies. */
export async function writeSprite(folder: string, pixelRatio: 1 | 2): Promise<void> {
  const index: Record<string, object> = {};
  const groups: string[] = [];
  let x = 0;
  let sheetHeight = 0;

  for (const [name, drawing] of allDrawings()) {
    const [width, height] = [drawing.width * pixelRatio, drawing.height * pixelRatio];
    const transform = `translate(${x + width / 2} ${height / 2}) scale(${pixelRatio})`;
    groups.push(`<g transform="${transform}">${drawing.shapes}</g>`);
    index[name] = { x, y: 0, width, height, pixelRatio };
    x += width + GAP;
    sheetHeight = Math.max(sheetHeight, height);
  }

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${x}" height="${sheetHeight}">
    ${groups.join('')}</svg>`;
  const base = path.join(folder, pixelRatio === 1 ? 'sprite' : 'sprite@2x');
  await sharp(Buffer.from(svg)).png().toFile(`${base}.png`);
  await writeFile(`${base}.json`, JSON.stringify(index));
}
