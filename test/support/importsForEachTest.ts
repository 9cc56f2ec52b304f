import { isInForce } from '@/common/closure';
import { publishDataset } from '@/server/publish/publishDataset';
import { refreshClosures } from '@/server/publish/refreshClosures';
import { Tally } from '@/server/sources/tally';
import { sourceFolder } from './sourceFolder';
import type { TestFeed } from './testFeed';

export const IMPORT_TIME = new Date('2027-01-07T20:00:00Z');

/** Imports given features into a feed, as if each had been one row of `usfs-trails`. */
export function importsForEachTest(feed: TestFeed) {
  let dir: string;
  beforeEach(() => {
    dir = sourceFolder({ 'usfs-trails': [] }).dir;
  });

  return {
    sourcesDir: () => dir,

    writeOrders(rows, source = 'usfs-forest-orders') {
      dir = sourceFolder({ 'usfs-trails': [], [source]: rows }).dir;
    },

    runImport(features, options = {}) {
      const tally = new Tally();
      tally.countRows('usfs-trails', features.length);
      const drafts = features.map((feature) => ({ ...feature, source: 'usfs-trails' }));
      const dataset = { drafts, knownPlaces: [], landmarks: [], states: [], coverage: null };
      return publishDataset(feed.db, { dir, tally }, dataset, { now: IMPORT_TIME, ...options });
    },

    refresh: (options = {}) => refreshClosures(feed.db, dir, { now: IMPORT_TIME, ...options }),

    /** The features that a phone with the whole set shows as closed. */
    async closedIds(at = IMPORT_TIME) {
      const closures = await feed.getJson('/closures');
      return closures
        .filter((closure) => closure.featureId !== closure.orderId && isInForce(closure, at))
        .map((closure) => closure.featureId)
        .sort();
    },
  };
}
