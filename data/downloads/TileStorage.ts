import pLimit from 'p-limit';
import type { Database } from '@/data/database/database';
import { queuedRegions } from '@/data/database/downloadRecords';
import {
  abandonedPacks,
  forgetManifest,
  saveManifest,
  tilesOfPack,
  tilesOnlyOfPack,
} from '@/data/database/packTiles';
import type { PackedRegion } from '@/data/feed/fetchPackRange';
import type { FileService } from '@/services/files';
import { inBatches } from '@/utils/inBatches';
import { nextTurn } from '@/utils/nextTurn';
import { stopIfCancelled } from './downloadError';
import { packPathOf } from './fetchPack';
import { openPack } from './openPack';
import { packFolderOf, PACKS_FOLDER, TILE_FOLDER } from './paths';
import { requireSpace } from './requireSpace';

/** The phone lists and deletes files on the JavaScript thread, so the screen gets turns between. */
const FILE_CALLS_PER_TURN = 15;

/** The tile folder that all regions share, and the packs on their way into it. */
export class TileStorage {
  /** A sweep must not take a tile that an unzip has just written. */
  private readonly queue = pLimit(1);

  constructor(
    private readonly files: FileService,
    private readonly db: Database,
  ) {}

  /** Unzips a fetched pack. Wherever it is stopped, every tile is whole, the old one or the new. */
  unzip(region: PackedRegion, signal: AbortSignal): Promise<void> {
    const { files, db } = this;
    return this.queue(async () => {
      const { manifest, tiles } = openPack(await files.read(packPathOf(region)), region);
      // Recorded first, so that no tile is ever on disk with nothing to account for it.
      await saveManifest(db, region, manifest);

      const unfinishedTile = `${packFolderOf(region.id)}/tile.part`;
      let bytesLeft = region.tileUnpackedBytes;
      for (const { path, bytes } of tiles) {
        stopIfCancelled(signal);
        await requireSpace(files, bytesLeft);
        await files.write(unfinishedTile, bytes);
        await files.move(unfinishedTile, `${TILE_FOLDER}/${path}`);
        bytesLeft -= bytes.length;
      }
    });
  }

  /** Deletes what no installed or queued region needs. If it is cut short, the next one finishes. */
  sweep(): Promise<void> {
    const { files, db } = this;
    return this.queue(async () => {
      for (const pack of await abandonedPacks(db)) {
        const paths = await tilesOnlyOfPack(db, pack);
        await inTurns(paths, (path) => files.remove(`${TILE_FOLDER}/${path}`));
        await forgetManifest(db, pack);
      }

      const withPacks = await files.list(PACKS_FOLDER);
      const queuedIds = (await queuedRegions(db)).map((region) => region.id);
      for (const regionId of withPacks) {
        if (!queuedIds.includes(regionId)) await files.remove(packFolderOf(regionId));
      }
    });
  }

  async holdsAllOf(region: PackedRegion): Promise<boolean> {
    const paths = await tilesOfPack(this.db, region);
    const folders = new Set(paths.map((path) => path.slice(0, path.lastIndexOf('/'))));
    const present = new Set<string>();
    await inTurns([...folders], async (folder) => {
      const names = await this.files.list(`${TILE_FOLDER}/${folder}`);
      for (const name of names) present.add(`${folder}/${name}`);
    });
    return paths.every((path) => present.has(path));
  }
}

async function inTurns(paths: string[], work: (path: string) => Promise<void>): Promise<void> {
  for (const batch of inBatches(paths, FILE_CALLS_PER_TURN)) {
    await Promise.all(batch.map(work));
    await nextTurn();
  }
}
