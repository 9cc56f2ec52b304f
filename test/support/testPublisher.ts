import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { About } from '@/common/about';
import type { Closure } from '@/common/closure';
import type { Feature } from '@/common/feature';
import type { Landmark } from '@/common/landmark';
import { type Database, inTransaction } from '@/server/db/database';
import { lockClosures } from '@/server/db/locks';
import { saveOutlines } from '@/server/db/outlines';
import { saveClosures } from '@/server/db/writeClosures';
import { publishFeatures } from '@/server/publish/publishFeatures';
import { publishLandmarks } from '@/server/publish/publishLandmarks';
import { publishPacks } from '@/server/publish/publishPacks';
import { publishRegions } from '@/server/publish/publishRegions';
import type { RegionDefinition } from '@/server/regions';
import { buildDirOf, packPathOf, publishBuild } from '@/server/tiles/builtTiles';
import { writePack } from '@/server/tiles/writePack';

/** A pack's tiles: the contents of each, by its path. */
type Tiles = Record<string, string | Uint8Array>;

async function writeTilesAndPack(buildDir: string, regionId: string, tiles: Tiles) {
  const entries = Object.entries(tiles).map(([tilePath, contents]) => ({
    path: tilePath,
    bytes: Buffer.from(contents),
  }));
  for (const entry of entries) {
    const file = path.join(buildDir, entry.path);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, entry.bytes);
  }
  return writePack(packPathOf(buildDir, regionId), regionId, entries);
}

/** Publishes given records through the server's own code, with no source files. */
export function createTestPublisher(db: Database, packsDir: string, regions: RegionDefinition[]) {
  let builds = 0;

  return {
    /** Replaces all features. A region's version rises if its features changed. */
    publishFeatures: (features: Feature[]) =>
      inTransaction(db, async (tx) => {
        await publishFeatures(tx, features, regions);
        await publishRegions(tx, regions);
      }),

    /** Adds closures, or changes them by id. The feed stamps `publishedAt` itself. */
    publishClosures: (closures: Closure[]) =>
      inTransaction(db, async (tx) => saveClosures(await lockClosures(tx, new Date()), closures)),

    publishLandmarks: (landmarks: Landmark[]) =>
      inTransaction(db, (tx) => publishLandmarks(tx, landmarks)),

    publishOutlines: (outlines: Pick<About, 'coverage' | 'states'>) =>
      inTransaction(db, (tx) => saveOutlines(tx, outlines)),

    /** Replaces all packs, given by region id. A region's version rises if its pack changed. */
    async publishPacks(tilesByRegion: Record<string, Tiles>) {
      const version = `build-${++builds}`;
      const buildDir = buildDirOf(packsDir, version);
      await mkdir(buildDir, { recursive: true });
      const packs = {};
      for (const [regionId, tiles] of Object.entries(tilesByRegion)) {
        packs[regionId] = await writeTilesAndPack(buildDir, regionId, tiles);
      }
      await publishBuild(packsDir, { version, packs });
      await publishPacks(db, packsDir);
    },
  };
}
