import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Region } from '@/common/region';
import {
  addToQueue,
  forgetRegion,
  type InstalledRegion,
  installedRegions,
  queuedRegions,
  removeFromQueue,
} from '@/data/database/downloadRecords';
import type { FeatureSet } from '@/data/database/featureSets';
import type { RegionInstaller } from '@/data/downloads/RegionInstaller';
import type { DownloadFailure } from '@/data/downloads/downloadError';
import { findById, withoutId } from '@/utils/byId';

export type DownloadsState = {
  /** Regions whose tiles are all on the phone. */
  installed: InstalledRegion[];
  /** Regions that were installed but have lost tiles, as after a restore from backup. */
  lackingTiles: InstalledRegion[];
  /** Downloads and updates that have not finished, in the order asked for. */
  queue: Region[];
  /** By region id. The queue passes over these until they are tried again. */
  failures: Partial<Record<string, DownloadFailure>>;
  /** Once all has been received, the pack is being unzipped. */
  active: { regionId: string; receivedBytes: number | 'all' } | null;
  /** True while the installed regions are checked: at launch, and after damage to the feed's copy. */
  isChecking: boolean;
  /** Rises each time that files have been cleared away. */
  sweeps: number;
  /** Also updates and retries. */
  download(region: Region): Promise<void>;
  /** Leaves an installed version as it is. */
  cancel(regionId: string): Promise<void>;
  remove(regionId: string): Promise<void>;
  clearCachedFeatures(): Promise<void>;
};

export type DownloadsStore = StoreApi<DownloadsState>;

/** Each region that is on the phone or on its way, once. */
export function chosenRegionsOf({ installed, lackingTiles, queue }: DownloadsState): Region[] {
  const onPhone = [...installed, ...lackingTiles];
  return [...onPhone, ...queue.filter((region) => !findById(onPhone, region.id))];
}

/** The summer features that were fetched for a look around, and not for a download. */
export function cachedSetsOf(featureSets: FeatureSet[], state: DownloadsState): FeatureSet[] {
  const chosen = chosenRegionsOf(state);
  return featureSets.filter((set) => set.season === 'summer' && !findById(chosen, set.regionId));
}

/** What the user has asked for. `keepDownloading` works through the queue. */
export async function createDownloadsStore(installer: RegionInstaller): Promise<DownloadsStore> {
  const { db, tiles, feedCopy } = installer;
  const stored = { installed: await installedRegions(db), queue: await queuedRegions(db) };

  const store: DownloadsStore = createStore((set, get) => ({
    ...stored,
    lackingTiles: [],
    failures: {},
    active: null,
    isChecking: true,
    sweeps: 0,

    async download(region) {
      set(({ queue, failures }) => ({
        queue: findById(queue, region.id) ? queue : [...queue, region],
        failures: { ...failures, [region.id]: undefined },
      }));
      await addToQueue(db, region);
    },

    async cancel(regionId) {
      set(({ failures }) => ({ failures: { ...failures, [regionId]: undefined } }));
      if (!findById(get().installed, regionId)) return get().remove(regionId);
      set(({ queue }) => ({ queue: withoutId(queue, regionId) }));
      await removeFromQueue(db, regionId);
      await sweep();
    },

    async remove(regionId) {
      set(({ installed, lackingTiles, queue }) => ({
        installed: withoutId(installed, regionId),
        lackingTiles: withoutId(lackingTiles, regionId),
        queue: withoutId(queue, regionId),
      }));
      // Winter features stay, as they do for every region.
      await Promise.all([forgetRegion(db, regionId), feedCopy.deleteFeatures(regionId, 'summer')]);
      await sweep();
    },

    async clearCachedFeatures() {
      const cached = cachedSetsOf(feedCopy.catalog.featureSets, get());
      await Promise.all(
        cached.map(({ regionId, season }) => feedCopy.deleteFeatures(regionId, season)),
      );
    },
  }));

  async function sweep(): Promise<void> {
    await tiles.sweep();
    store.setState(({ sweeps }) => ({ sweeps: sweeps + 1 }));
  }

  return store;
}
