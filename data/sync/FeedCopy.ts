import pLimit, { type LimitFunction } from 'p-limit';
import type { Region } from '@/common/region';
import type { SeasonLayer } from '@/common/vocabulary';
import {
  deleteFeatureSet,
  featureSetsOnPhone,
  findFeatureSet,
  replaceFeatureSet,
} from '@/data/database/featureSets';
import { type FeedDatabase, isDamage, openFeedDatabase } from '@/data/database/feedDatabase';
import { readFeedFact, saveFeedFact } from '@/data/database/feedFacts';
import { forgetAllIncoming } from '@/data/database/incoming';
import { replaceLandmarks } from '@/data/database/writeLandmarks';
import type { FeedAccess } from '@/data/feed/feedRequest';
import { fetchAbout, fetchFeatureSet, fetchLandmarks, fetchRegions } from '@/data/feed/feedRoutes';
import { onceMoreIfChanged, type PageProgress } from '@/data/feed/fetchLongAnswer';
import type { Services } from '@/services/services';
import { createListeners } from '@/utils/listeners';
import { type Catalog, EMPTY_CATALOG, readCatalog } from './catalog';
import { syncClosures } from './syncClosures';

const FEED_PARTS = ['winter', 'summer', 'closures', 'landmarks'] as const;
export type FeedPart = (typeof FEED_PARTS)[number];

/** The phone's copy of the feed. Every change to it is made here, and announced. */
export class FeedCopy {
  private readonly changes = createListeners<readonly FeedPart[]>();
  private readonly queues = new Map<string, LimitFunction>();

  /** Calls back after each change to the catalog, with the parts whose rows changed too. */
  readonly onChange = this.changes.add;

  static async open(services: Services): Promise<FeedCopy> {
    const db = await openFeedDatabase(services.databases);
    // The app must open even on a phone that is too full to write to.
    await Promise.allSettled([forgetAllIncoming(db)]);
    const catalog = await readCatalog(db).catch((error) => {
      if (!isDamage(error)) throw error;
      return EMPTY_CATALOG;
    });
    return new FeedCopy(services, db, catalog);
  }

  private constructor(
    private readonly feed: FeedAccess,
    readonly db: FeedDatabase,
    public catalog: Catalog,
  ) {
    db.onReset(() => this.announce(EMPTY_CATALOG, FEED_PARTS));
  }

  refreshClosures(): Promise<void> {
    return this.oneAtATime('closures', async () => {
      const hasChanged = await syncClosures(this.feed, this.db);
      const lastSyncAt = this.feed.clock.now();
      this.announce({ lastSyncAt }, hasChanged ? ['closures'] : []);
      await saveFeedFact(this.db, 'closuresCheckedMs', lastSyncAt.getTime());
    });
  }

  async refreshRegions(): Promise<void> {
    const regions = await fetchRegions(this.feed, this.catalog.regions);
    await saveFeedFact(this.db, 'regions', regions);
    this.announce({ regions });
  }

  async refreshAbout(): Promise<void> {
    const about = await fetchAbout(this.feed);
    await saveFeedFact(this.db, 'about', about);
    this.announce({ about });
  }

  refreshLandmarks(): Promise<void> {
    return this.oneAtATime('landmarks', async () => {
      const answer = await fetchLandmarks(this.feed, await readFeedFact(this.db, 'landmarksEtag'));
      if (answer === 'unchanged') return;
      await replaceLandmarks(this.db, answer.slices, answer.etag);
      this.announce({}, ['landmarks']);
    });
  }

  /** Fetches nothing if the phone has these very features. Versions cannot tell: they start again. */
  refreshFeatures(
    { id: regionId, dataChecksum }: Region,
    season: SeasonLayer,
    onProgress?: PageProgress,
  ): Promise<void> {
    return this.oneAtATime(`${regionId} ${season}`, async () => {
      const onPhone = findFeatureSet(this.catalog.featureSets, regionId, season);
      if (onPhone?.dataChecksum === dataChecksum) return;
      const name = { regionId, season };
      const { envelope, slices } = await fetchFeatureSet(this.feed, name, onProgress);
      await replaceFeatureSet(this.db, { ...name, ...envelope }, slices);
      await this.announceFeatures(season);
    });
  }

  deleteFeatures(regionId: string, season: SeasonLayer): Promise<void> {
    return this.oneAtATime(`${regionId} ${season}`, async () => {
      await deleteFeatureSet(this.db, { regionId, season });
      await this.announceFeatures(season);
    });
  }

  private oneAtATime(subject: string, work: () => Promise<void>): Promise<void> {
    const queue = this.queues.get(subject) ?? pLimit(1);
    this.queues.set(subject, queue);
    return queue(() => onceMoreIfChanged(work));
  }

  private async announceFeatures(season: SeasonLayer): Promise<void> {
    this.announce({ featureSets: await featureSetsOnPhone(this.db) }, [season]);
  }

  private announce(change: Partial<Catalog>, parts: readonly FeedPart[] = []): void {
    this.catalog = { ...this.catalog, ...change };
    this.changes.notify(parts);
  }
}
