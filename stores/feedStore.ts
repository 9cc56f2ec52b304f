import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bbox, Position } from '@/common/geometry';
import type { Region } from '@/common/region';
import { findFeatureSet } from '@/data/database/featureSets';
import { FeedError, type FeedFailure } from '@/data/feed/feedError';
import type { FeedCopy, FeedPart } from '@/data/sync/FeedCopy';
import type { Catalog } from '@/data/sync/catalog';
import { syncFeed } from '@/data/sync/syncFeed';
import type { Services } from '@/services/services';
import { regionsTouching } from '@/utils/regions/regionsNear';

export type FeedState = Catalog & {
  /** Each rises when that part changes. `closures` also rises when one, or an event, starts or ends. */
  revisions: Record<FeedPart, number>;
  /** What the phone believes. `feedStatusOf` also knows whether the feed answers. */
  hasNetwork: boolean;
  isSyncing: boolean;
  /** Why the last sync failed. `unsaved` is the phone's own fault, such as a full disk. */
  failure: FeedFailure | 'unsaved' | null;
  /** The regions nearest to here are fetched first. */
  origin: Position | null;
  /** Syncs now, or joins the sync that is under way. It never rejects. */
  refresh(): Promise<void>;
  /** Fetches the summer roads and trails that a box lacks, and says whether it now has them all. */
  loadSummerFeatures(bbox: Bbox): Promise<boolean>;
};

export type FeedStore = StoreApi<FeedState>;

export type FeedStatus = 'online' | 'offline' | 'slow' | 'updateFailed';

export function feedStatusOf({ hasNetwork, failure }: FeedState): FeedStatus {
  if (!hasNetwork || failure === 'unreachable') return 'offline';
  if (failure === null) return 'online';
  return failure === 'slow' ? 'slow' : 'updateFailed';
}

export function raisedRevisions(
  { revisions }: FeedState,
  parts: readonly FeedPart[],
): Pick<FeedState, 'revisions'> {
  let raised = revisions;
  for (const part of parts) raised = { ...raised, [part]: raised[part] + 1 };
  return { revisions: raised };
}

export function createFeedStore({ network }: Services, copy: FeedCopy): FeedStore {
  let syncUnderWay = Promise.resolve();

  const store = createStore<FeedState>(() => ({
    ...copy.catalog,
    revisions: { winter: 0, summer: 0, closures: 0, landmarks: 0 },
    hasNetwork: true,
    isSyncing: false,
    failure: null,
    origin: null,
    refresh,
    async loadSummerFeatures(bbox) {
      const regions = regionsTouching(store.getState().regions, bbox);
      await Promise.all(regions.map(loadSummerOf));
      return regions.every(hasSummerOf);
    },
  }));

  function refresh(): Promise<void> {
    if (!store.getState().isSyncing) syncUnderWay = sync();
    return syncUnderWay;
  }

  async function sync(): Promise<void> {
    store.setState({ isSyncing: true });
    try {
      const hasNetwork = await network.isOnline();
      store.setState({ hasNetwork });
      if (!hasNetwork) throw new FeedError('unreachable');
      const { origin } = store.getState();
      await syncFeed(copy, { origin, onReached: () => store.setState({ failure: null }) });
      store.setState({ isSyncing: false });
    } catch (error) {
      const failure = error instanceof FeedError ? error.failure : 'unsaved';
      store.setState({ isSyncing: false, failure });
      if (failure === 'unsaved') console.warn('The sync could not be saved.', error);
    }
  }

  function hasSummerOf(region: Region): boolean {
    return findFeatureSet(store.getState().featureSets, region.id, 'summer') !== undefined;
  }

  /** Features of an older version serve at once, and are replaced when the newer ones come. */
  async function loadSummerOf(region: Region): Promise<void> {
    if (!store.getState().hasNetwork) return;
    const fetched = Promise.allSettled([copy.refreshFeatures(region, 'summer')]);
    if (!hasSummerOf(region)) await fetched;
  }

  copy.onChange((parts) =>
    store.setState((state) => ({ ...copy.catalog, ...raisedRevisions(state, parts) })),
  );
  copy.db.onReset(() => void syncUnderWay.then(refresh));
  return store;
}
