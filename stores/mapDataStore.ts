import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/data/database/database';
import { MapFiles } from '@/data/map/MapFiles';
import { FEATURE_SOURCES, type FeatureSource, type MapInputs } from '@/data/map/featureSources';
import { readGeoJson } from '@/data/map/geoJsonQuery';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';
import { summerRegionsIn } from '@/utils/map/features/summerLines';
import type { CameraStore } from './cameraStore';
import type { FeedState, FeedStore } from './feedStore';
import type { FilterStore } from './filterStore';
import type { MapLayersStore } from './mapLayersStore';
import type { TimeStore } from './timeStore';

export type MapDataStore = StoreApi<{
  /** GeoJSON text or a file's address, by the id of its overlay. A hidden source has none. */
  data: Partial<Record<string, string>>;
  /** The sources that could not be read, and so may be missing or out of date. */
  failedIds: string[];
  /** Reads each source whose inputs have changed. It never rejects. */
  catchUp(): Promise<void>;
  retry(): Promise<void>;
  /** Catches up now and after every change, until the result is called. */
  keepFresh(): Unsubscribe;
}>;

type Watched = {
  feedDatabase: Database;
  feed: FeedStore;
  filter: FilterStore;
  mapLayers: MapLayersStore;
  camera: CameraStore;
  time: TimeStore;
};

export function createMapDataStore(services: Services, watched: Watched): MapDataStore {
  const { feedDatabase, feed, filter, mapLayers, camera, time } = watched;
  const mapFiles = new MapFiles(services);
  /** What each source depended on when it was last read. */
  const readFor = new Map<string, string>();
  let work = Promise.resolve();

  async function read(source: FeatureSource, inputs: MapInputs): Promise<string | undefined> {
    if (!source.isShown(inputs)) return undefined;
    const queries = source.queries(inputs, time.getState().now);
    if (source.travelsAs === 'file') {
      return mapFiles.write(source.overlay.id, (take) => readGeoJson(feedDatabase, queries, take));
    }
    const pieces: string[] = [];
    await readGeoJson(feedDatabase, queries, (text) => pieces.push(text));
    return pieces.join('');
  }

  async function readIfStale(source: FeatureSource): Promise<void> {
    const { id } = source.overlay;
    const inputs = inputsOf(watched);
    const version = JSON.stringify(source.isShown(inputs) && source.dependsOn(inputs));
    if (readFor.get(id) === version) return;
    readFor.set(id, version);

    const otherFailedIds = store.getState().failedIds.filter((failedId) => failedId !== id);
    try {
      const fresh = await read(source, inputs);
      store.setState(({ data }) => ({ data: { ...data, [id]: fresh }, failedIds: otherFailedIds }));
    } catch (error) {
      console.warn(`The map's ${id} could not be prepared.`, error);
      store.setState({ failedIds: [...otherFailedIds, id] });
    }
  }

  /** Passes run one at a time, so a burst of changes costs one more read and not one each. */
  function catchUp(): Promise<void> {
    work = work.then(async () => {
      for (const source of FEATURE_SOURCES) await readIfStale(source);
    });
    return work;
  }

  const store: MapDataStore = createStore((_, get) => ({
    data: {},
    failedIds: [],
    catchUp,
    retry() {
      for (const id of get().failedIds) readFor.delete(id);
      return catchUp();
    },
    keepFresh() {
      void catchUp();
      const subscriptions = [
        feed.subscribe((now, before) => isWorthDrawing(now, before) && catchUp()),
        filter.subscribe(catchUp),
        mapLayers.subscribe(catchUp),
        camera.subscribe((now, before) => now.viewport !== before.viewport && catchUp()),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  }));
  return store;
}

/**
 * A sync brings winter features region by region, and each drawing writes all that have come. So
 * only the 1st, 2nd, 4th, 8th and 16th are drawn at once, and the rest when the sync ends.
 */
function isWorthDrawing({ isSyncing, revisions }: FeedState, before: FeedState): boolean {
  if (!isSyncing) return true;
  if (revisions.winter !== before.revisions.winter)
    return Number.isInteger(Math.log2(revisions.winter));
  return revisions !== before.revisions;
}

function inputsOf({ feed, filter, mapLayers, camera }: Watched): MapInputs {
  const { revisions, regions } = feed.getState();
  const summerRegions = summerRegionsIn(camera.getState().viewport, regions);
  return {
    revisions,
    filter: filter.getState().filter,
    layers: mapLayers.getState(),
    summerRegionIds: summerRegions.map((region) => region.id),
  };
}
