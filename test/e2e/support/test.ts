import { test as base, expect } from '@playwright/test';
import type { DataName } from '@/dev/loadData';
import { Phone } from './phone';
import { type RunningFeed, startFeed } from './runningFeed';

/** Each check has a newly installed phone and a feed of its own. An uncaught error fails it. */
export const test = base.extend<{ data: DataName; feed: RunningFeed; phone: Phone }>({
  data: ['sample', { option: true }],

  async feed({ data }, provide) {
    const feed = await startFeed(data);
    await provide(feed);
    await feed.stop();
  },

  async phone({ page, feed }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(new Phone(page, feed.url));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
