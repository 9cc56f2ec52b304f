import { startTestFeed, type TestFeed, type TestFeedOptions } from './testFeed';

/** One feed for a Jest file, empty at the start of each test. Use it inside tests and hooks. */
export function feedForEachTest(options?: TestFeedOptions): TestFeed {
  const feed = {} as TestFeed;
  beforeAll(async () => {
    Object.assign(feed, await startTestFeed(options));
  });
  beforeEach(() => feed.reset());
  afterAll(() => feed.stop());
  return feed;
}
