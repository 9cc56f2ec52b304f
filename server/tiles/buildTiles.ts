import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { BYTES_PER_MB } from '@/common/region';
import { REGIONS, type RegionDefinition } from '@/server/regions';
import { TileCutter } from './TileCutter';
import { BaseMapIndex } from './basemap/BaseMapIndex';
import { readBaseMap } from './basemap/readBaseMap';
import {
  type BuiltTiles,
  type PackFacts,
  buildDirOf,
  packPathOf,
  publishBuild,
  readBuiltTiles,
} from './builtTiles';
import { findInputs, versionOf } from './inputs';
import { heightAt } from './terrain/pyramid';
import { readTerrain } from './terrain/readTerrain';
import { writePack } from './writePack';

type BuildOptions = {
  sourcesDir: string;
  packsDir: string;
  onProgress: (line: string) => void;
  regions?: RegionDefinition[];
};

/**
 * Cuts the tiles and zips a pack for each region. A build fills a folder of its own and is
 * published as its last step, so the packs before it are served until then, whatever goes wrong.
 */
export async function buildTiles(options: BuildOptions): Promise<void> {
  const { sourcesDir, packsDir, onProgress, regions = REGIONS } = options;
  const inputs = findInputs(sourcesDir);
  for (const [source, files] of Object.entries(inputs)) {
    if (files.length === 0) onProgress(`No ${source} files in ${sourcesDir}: going on without.`);
  }

  const version = await versionOf(inputs, regions);
  const previous = await readBuiltTiles(packsDir);
  if (previous?.version === version && hasEveryPack(previous)) {
    onProgress(`Tiles are up to date (version ${version}).`);
    return;
  }

  const terrain = await readTerrain(inputs.terrain, onProgress);
  onProgress('Reading the base map');
  const features = readBaseMap(sourcesDir, (position) => heightAt(terrain, position));
  const baseMap = await BaseMapIndex.of(features);

  const buildDir = buildDirOf(packsDir, version);
  const cutter = new TileCutter(baseMap, terrain, buildDir);
  const packs: Record<string, PackFacts> = {};
  try {
    for (const [index, { id, name, bbox }] of regions.entries()) {
      packs[id] = await writePack(packPathOf(buildDir, id), id, await cutter.tilesOf(bbox));
      const megabytes = (packs[id].bytes / BYTES_PER_MB).toFixed(1);
      onProgress(`Packed ${index + 1} of ${regions.length}: ${name}, ${megabytes} MB`);
    }
  } finally {
    await cutter.stop();
  }

  await publishBuild(packsDir, { version, packs });
  await removeOlderBuilds(buildDir, previous);
  onProgress(`Published tiles version ${version}.`);
}

function hasEveryPack({ packs }: BuiltTiles): boolean {
  return [...packs.values()].every((pack) => existsSync(pack.path));
}

/** The previous build stays, because a running server may still be answering from it. */
async function removeOlderBuilds(buildDir: string, previous: BuiltTiles | null): Promise<void> {
  const allBuilds = path.dirname(buildDir);
  for (const name of await readdir(allBuilds)) {
    const dir = path.join(allBuilds, name);
    if (dir !== buildDir && dir !== previous?.tilesDir) await rm(dir, { recursive: true });
  }
}
