import { Command } from 'commander';
import type { Database } from '@/server/db/database';
import { publishPacks } from '@/server/publish/publishPacks';
import { showProgress } from './progress';
import { filledSourcesDir, packsDir } from './settings';
import { withDatabase } from './withDatabase';

async function tiles(db: Database): Promise<void> {
  // Loaded only here, so that the other commands start without the image libraries.
  const { buildTiles } = await import('@/server/tiles/buildTiles');
  await buildTiles({
    sourcesDir: filledSourcesDir(),
    packsDir: packsDir(),
    onProgress: showProgress,
  });
  await publishPacks(db, packsDir());
}

export const tilesCommand = new Command('tiles')
  .description('build the base map, the terrain and the region packs in PACKS_DIR')
  .action(() => withDatabase(tiles));
