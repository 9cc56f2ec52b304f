import { rm } from 'node:fs/promises';
import path from 'node:path';
import { MAP_ASSETS_DIR } from '@/plugins/mapAssets';
import { writeAppIcons } from './appIcons';
import { writeGlyphs } from './mapGlyphs';
import { writeSprite } from './mapSprite';

/** Run it after changing the icon, or a marker, a font or a colour of the map, and commit what it writes. */
async function makeAssets(): Promise<void> {
  const glyphsDir = path.join(MAP_ASSETS_DIR, 'glyphs');
  await rm(glyphsDir, { recursive: true, force: true });
  await writeGlyphs(glyphsDir);
  await writeSprite(MAP_ASSETS_DIR, 1);
  await writeSprite(MAP_ASSETS_DIR, 2);
  await writeAppIcons(path.join(MAP_ASSETS_DIR, '../icons'));
}

void makeAssets();
