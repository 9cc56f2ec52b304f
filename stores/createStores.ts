import { QueryClient } from '@tanstack/react-query';
import type { Database } from '@/data/database/database';
import { openUserDatabase } from '@/data/database/userDatabase';
import { RegionInstaller } from '@/data/downloads/RegionInstaller';
import type { Services } from '@/services/services';
import { type CameraStore, createCameraStore } from './cameraStore';
import { createTourStores, type TourStores } from './createTourStores';
import { createDownloadsStore, type DownloadsStore } from './downloadsStore';
import type { FeedStore } from './feedStore';
import { createFilterStore, type FilterStore } from './filterStore';
import { createHintsStore, type HintsStore } from './hintsStore';
import { keepDownloading } from './keepDownloading';
import { keepFeedQueriesFresh } from './keepFeedQueriesFresh';
import { keepInSync } from './keepInSync';
import { createLocationStore, type LocationStore } from './locationStore';
import { createMapDataStore, type MapDataStore } from './mapDataStore';
import { createMapLayersStore, type MapLayersStore } from './mapLayersStore';
import { openFeed } from './openFeed';
import { createRecentSearchesStore, type RecentSearchesStore } from './recentSearchesStore';
import { createSavedPlacesStore, type SavedPlacesStore } from './savedPlacesStore';
import { createSelectionStore, type SelectionStore } from './selectionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTabBarStore, type TabBarStore } from './tabBarStore';
import { createTimeStore, type TimeStore } from './timeStore';
import { createToastStore, type ToastStore } from './toastStore';

export type Stores = TourStores & {
  /** Caches what screens have read from the phone's databases. */
  queries: QueryClient;
  /** The phone's copy of the feed. Read it with `useFeedQuery`. */
  feedDatabase: Database;
  userDatabase: Database;
  feed: FeedStore;
  downloads: DownloadsStore;
  settings: SettingsStore;
  location: LocationStore;
  camera: CameraStore;
  mapLayers: MapLayersStore;
  mapData: MapDataStore;
  tabBar: TabBarStore;
  hints: HintsStore;
  time: TimeStore;
  toasts: ToastStore;
  filter: FilterStore;
  selection: SelectionStore;
  recentSearches: RecentSearchesStore;
  savedPlaces: SavedPlacesStore;
};

/** Opens what the phone has stored. Nothing here waits for the network. */
export async function createStores(services: Services): Promise<Stores> {
  const queries = createQueryClient();
  const toasts = createToastStore(services);
  const time = createTimeStore(services);
  const settings = await createSettingsStore(services);
  const userDatabase = await openUserDatabase(services.databases);
  const { feed, feedCopy } = await openFeed(services);
  const feedDatabase = feedCopy.db;
  const installer = new RegionInstaller(services, feedCopy, userDatabase);
  const downloads = await createDownloadsStore(installer);
  const location = await createLocationStore(services);
  const camera = await createCameraStore(services, location);
  const mapLayers = await createMapLayersStore(services, settings);
  const filter = await createFilterStore(services);

  feed.setState({ origin: camera.getState().viewport.center });
  keepFeedQueriesFresh({ feed, feedDatabase, time, queries });
  keepInSync(services, feed);
  keepDownloading(services, { downloads, feed, installer });
  return {
    queries,
    feedDatabase,
    userDatabase,
    feed,
    downloads,
    settings,
    location,
    camera,
    mapLayers,
    mapData: await createMapDataStore(services, feedDatabase, {
      feed,
      filter,
      mapLayers,
      camera,
      time,
    }),
    tabBar: createTabBarStore(),
    hints: createHintsStore(),
    time,
    toasts,
    savedPlaces: await createSavedPlacesStore(userDatabase, toasts),
    filter,
    selection: createSelectionStore(),
    recentSearches: await createRecentSearchesStore(services),
    ...(await createTourStores(services, {
      feedDatabase,
      userDatabase,
      feed,
      downloads,
      location,
      toasts,
    })),
  };
}

/** Queries read SQLite, so they run offline and stay fresh until a write invalidates them. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
