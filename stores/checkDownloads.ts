import type { RegionInstaller } from '@/data/downloads/RegionInstaller';
import { withoutId } from '@/utils/byId';
import type { DownloadsStore } from './downloadsStore';
import { holdsFeaturesOf } from './regionStatus';

/** Compares what is recorded as installed with what is really on the phone. */
export async function checkDownloads(
  downloads: DownloadsStore,
  installer: RegionInstaller,
): Promise<void> {
  await installer.tiles.sweep();
  for (const region of downloads.getState().installed) {
    const holdsTiles = await installer.tiles.holdsAllOf(region);
    const { installed, lackingTiles, download } = downloads.getState();
    const wasDeletedMeanwhile = !installed.includes(region);
    if (wasDeletedMeanwhile) continue;

    if (!holdsTiles) {
      // A pack is too large to fetch again without being asked.
      downloads.setState({
        installed: withoutId(installed, region.id),
        lackingTiles: [...lackingTiles, region],
      });
    } else if (!holdsFeaturesOf(region, installer.feedCopy.catalog)) {
      await download(region);
    }
  }
}
