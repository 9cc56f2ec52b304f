import { cp, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const MAP_ASSETS_DIR = path.join(__dirname, '../assets/map');

const RANGE_SIZE = 256;

/** The 256 blocks of letters for which the map may ask. */
export const GLYPH_RANGES = Array.from({ length: 256 }, (_, index) => {
  const start = index * RANGE_SIZE;
  const end = start + RANGE_SIZE - 1;
  return { start, end, fileName: `${start}-${end}.pbf` };
});

/**
 * Copies the sprite and the glyphs into a folder, with an empty file for each range that holds no
 * glyph. One missing range would stop a whole tile from drawing, lines and all.
 */
export async function layOutMapAssets(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  for (const font of await readdir(path.join(MAP_ASSETS_DIR, 'glyphs'))) {
    const fontFolder = path.join(folder, 'glyphs', font);
    await mkdir(fontFolder, { recursive: true });
    for (const { fileName } of GLYPH_RANGES) await writeFile(path.join(fontFolder, fileName), '');
  }
  await cp(MAP_ASSETS_DIR, folder, { recursive: true });
}
