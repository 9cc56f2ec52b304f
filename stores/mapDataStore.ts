import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/data/database/database';
import { FEATURE_SOURCES, type FeatureSource, versionOf } from '@/data/map/featureSources';
import { type FeedStamp, readFeedStamp } from '@/data/map/feedStamp';
import { readGeoJson, readGeoJsonText } from '@/data/map/geoJsonQuery';
import { type MapFile, mapFileSchema, provideMapFile } from '@/data/map/mapFile';
import type { MapInputs } from '@/data/map/mapQueries';
import type { Services } from '@/services/services';
import { keepStored } from './keepStored';
import { type MapInputStores, mapInputsOf } from './mapInputs';

const storedSchema = z.object({ files: z.record(z.string(), mapFileSchema) });

export type MapDataStore = StoreApi<{
  /** GeoJSON text or a file's address, by the id of its source. A hidden source has none. */
  data: Partial<Record<string, string>>;
  /** These outlast a relaunch, so that a launch with nothing new writes nothing. */
  files: Partial<Record<string, MapFile>>;
  /** Whether a source could not be read, and so may be missing or out of date. */
  hasFailed: boolean;
  /** Reads each source that is out of date. It never rejects. */
  catchUp(): Promise<void>;
}>;

export async function createMapDataStore(
  services: Services,
  db: Database,
  inputStores: MapInputStores,
): Promise<MapDataStore> {
  const drawnVersions = new Map<string, string>();
  const oneAtATime = pLimit(1);

  const store: MapDataStore = createStore((set) => ({
    data: {},
    files: {},
    hasFailed: false,
    async catchUp() {
      try {
        await oneAtATime(refreshAll);
        set({ hasFailed: false });
      } catch (error) {
        console.warn('The map’s data could not be prepared.', error);
        set({ hasFailed: true });
      }
    },
  }));

  async function refreshAll(): Promise<void> {
    const inputs = mapInputsOf(inputStores);
    const stamp = await readFeedStamp(db, inputs.now);
    for (const source of FEATURE_SOURCES) {
      // Someone is waiting to see a new filter, so it does not queue behind the old one's files.
      if (inputStores.filter.getState().filter !== inputs.filter) return refreshAll();
      await refresh(source, inputs, stamp);
    }
  }

  async function refresh(
    source: FeatureSource,
    inputs: MapInputs,
    stamp: FeedStamp,
  ): Promise<void> {
    const { id } = source.overlay;
    const version = `${services.appVersion} ${versionOf(source, inputs, stamp)}`;
    if (drawnVersions.get(id) === version) return;

    const fresh = await read(source, inputs, version);
    drawnVersions.set(id, version);
    store.setState(({ data }) => ({ data: { ...data, [id]: fresh } }));
  }

  async function read(
    source: FeatureSource,
    inputs: MapInputs,
    version: string,
  ): Promise<string | undefined> {
    const queries = source.queries(inputs);
    if (queries.length === 0) return undefined;
    if (source.travelsAs === 'text') return readGeoJsonText(db, queries);

    const sourceId = source.overlay.id;
    const file = await provideMapFile(services, {
      sourceId,
      version,
      last: store.getState().files[sourceId],
      fill: (take) => readGeoJson(db, queries, take),
    });
    store.setState(({ files }) => ({ files: { ...files, [sourceId]: file } }));
    return services.files.urlOf(file.path);
  }

  await keepStored(store, { keyValue: services.keyValue, key: 'map files', schema: storedSchema });
  return store;
}
