import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { PlaceRow } from '@/server/sources/curated/placeRows';
import { readCurated } from '@/server/sources/curated/readCurated';
import type { SourceFolder } from '@/server/sources/rows';
import { sourceFolder } from './sourceFolder';

/** A `SOURCES_DIR` that holds one file of the operator's and nothing else. */
export function curatedFolder(fileName: string, content: string | Buffer): SourceFolder {
  const folder = sourceFolder({});
  mkdirSync(path.join(folder.dir, 'curated'));
  writeFileSync(path.join(folder.dir, 'curated', fileName), content);
  return folder;
}

/** The rows of a places.csv with these lines. */
export async function placesSheet(...lines: string[]): Promise<PlaceRow[]> {
  const { places } = await readCurated(curatedFolder('places.csv', lines.join('\n')));
  return places;
}
