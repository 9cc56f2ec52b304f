import { createHash } from 'node:crypto';
import { type Zippable, strToU8, zipSync } from 'fflate';
import { MANIFEST_PATH, type Manifest } from '@/common/tiles';
import { writeWholeFile } from '@/server/replaceFile';
import type { PackFacts } from './builtTiles';

export type PackTile = { path: string; bytes: Uint8Array };

/** A zip dates each entry in local time. A fixed date keeps the same tiles at the same checksum. */
const ENTRY_DATE = new Date(2000, 0, 1);

/** Zips a region's tiles behind their manifest. */
export async function writePack(
  file: string,
  regionId: string,
  tiles: PackTile[],
): Promise<PackFacts> {
  const manifest: Manifest = {
    regionId,
    tiles: tiles.map(({ path, bytes }) => ({ path, bytes: bytes.length })),
  };
  const entries: Zippable = { [MANIFEST_PATH]: strToU8(JSON.stringify(manifest)) };
  for (const { path, bytes } of tiles) {
    // A PNG is compressed already, and the phone unzips a stored entry far faster.
    entries[path] = path.endsWith('.png') ? [bytes, { level: 0 }] : bytes;
  }

  const zip = zipSync(entries, { mtime: ENTRY_DATE });
  await writeWholeFile(file, zip);
  return {
    bytes: zip.length,
    unpackedBytes: tiles.reduce((total, tile) => total + tile.bytes.length, 0),
    md5: createHash('md5').update(zip).digest('hex'),
  };
}
