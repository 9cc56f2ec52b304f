import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { load, range } from 'fontnik';
import { GLYPH_RANGES } from '@/plugins/mapAssets';
import { MAP_FONTS } from '@/utils/map/fonts';

const FONT_FILES: Record<keyof typeof MAP_FONTS, string> = {
  regular: '@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf',
  italic: '@expo-google-fonts/barlow/500Medium_Italic/Barlow_500Medium_Italic.ttf',
  bold: '@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf',
};

/** Writes the glyph ranges in which each font has a letter. */
export async function writeGlyphs(folder: string): Promise<void> {
  for (const [weight, file] of Object.entries(FONT_FILES)) {
    const [name] = MAP_FONTS[weight as keyof typeof MAP_FONTS];
    const font = await readFile(require.resolve(file));
    const [{ points }] = await promisify(load)(font);
    await mkdir(path.join(folder, name), { recursive: true });

    for (const { start, end, fileName } of GLYPH_RANGES) {
      if (!points.some((point) => point >= start && point <= end)) continue;
      const glyphs = await promisify(range)({ font, start, end });
      await writeFile(path.join(folder, name, fileName), glyphs);
    }
  }
}
