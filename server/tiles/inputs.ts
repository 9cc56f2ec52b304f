import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { InputError } from '@/server/inputError';
import type { RegionDefinition } from '@/server/regions';
import { ROWS_FILE, filesOf } from '@/server/sources/rows';

/** Raise this with any change to how tiles are cut, so that the next `tiles` builds them again. */
const RECIPE_REVISION = 6;

/** The files that tiles are made from, by source. */
type Inputs = Record<'basemap' | 'land' | 'terrain', string[]>;

export function findInputs(sourcesDir: string): Inputs {
  const inputs = {
    basemap: filesOf(sourcesDir, 'basemap', ROWS_FILE),
    land: filesOf(sourcesDir, 'land', ROWS_FILE),
    terrain: filesOf(sourcesDir, 'terrain', /\.tiff?$/i),
  };
  if (Object.values(inputs).flat().length === 0) {
    throw new InputError(`${sourcesDir} has no basemap, land or terrain files. Check SOURCES_DIR.`);
  }
  return inputs;
}

/** The same files and regions give the same version, on any server. */
export async function versionOf(inputs: Inputs, regions: RegionDefinition[]): Promise<string> {
  const hash = createHash('sha256');
  hash.update(JSON.stringify([RECIPE_REVISION, regions.map(({ id, bbox }) => [id, bbox])]));
  for (const [source, files] of Object.entries(inputs)) {
    hash.update(source);
    for (const file of files) {
      for await (const chunk of createReadStream(file)) hash.update(chunk);
    }
  }
  return hash.digest('hex').slice(0, 12);
}
