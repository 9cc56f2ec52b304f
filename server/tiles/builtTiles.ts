import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { writeWholeFile } from '@/server/replaceFile';

/** Names the build that is served. Replacing this one file is what publishes a build. */
const INDEX_FILE = 'current.json';

const packFactsSchema = z.object({ bytes: z.int(), unpackedBytes: z.int(), md5: z.string() });
export type PackFacts = z.infer<typeof packFactsSchema>;

const indexSchema = z.object({ version: z.string(), packs: z.record(z.string(), packFactsSchema) });
type BuildIndex = z.infer<typeof indexSchema>;

type BuiltPack = PackFacts & { path: string };

export type BuiltTiles = {
  /** The `{version}` of `/tiles/{version}/…`. */
  version: string;
  /** Holds every tile as a file, at its path in a pack. */
  tilesDir: string;
  /** By region id. */
  packs: Map<string, BuiltPack>;
};

export function buildDirOf(packsDir: string, version: string): string {
  return path.resolve(packsDir, 'builds', version);
}

export function packPathOf(buildDir: string, regionId: string): string {
  return path.join(buildDir, `${regionId}.zip`);
}

/** What the last finished build made, or null before the first. It reads one small file. */
export async function readBuiltTiles(packsDir: string): Promise<BuiltTiles | null> {
  const file = path.join(packsDir, INDEX_FILE);
  if (!existsSync(file)) return null;
  const index = indexSchema.parse(JSON.parse(await readFile(file, 'utf8')));

  const tilesDir = buildDirOf(packsDir, index.version);
  const packs = new Map<string, BuiltPack>();
  for (const [regionId, facts] of Object.entries(index.packs)) {
    packs.set(regionId, { ...facts, path: packPathOf(tilesDir, regionId) });
  }
  return { version: index.version, tilesDir, packs };
}

export async function publishBuild(packsDir: string, index: BuildIndex): Promise<void> {
  await writeWholeFile(path.join(packsDir, INDEX_FILE), JSON.stringify(index, null, 2));
}
