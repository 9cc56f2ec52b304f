import type { DataName } from '@/dev/loadData';
import { launchOptions } from './chromium';

const SET_UP = { testDir: `${__dirname}/../setUp`, timeout: 20 * 60_000 };

/** Real data is checked only when `SOURCES_DIR` says where it is. */
export const DATA_NAMES: DataName[] = process.env.SOURCES_DIR ? ['sample', 'real'] : ['sample'];

export const SET_UP_PROJECTS = [
  { ...SET_UP, name: 'preview', testMatch: 'preview.setup.ts' },
  ...DATA_NAMES.map((data) => ({
    ...SET_UP,
    name: `${data} data`,
    testMatch: 'data.setup.ts',
    use: { data },
  })),
];

/** `*.real.spec.ts` runs on the real data, and the other specs on the sample. */
export function specsOn(data: DataName) {
  return {
    testMatch: data === 'real' ? /\.real\.spec\.ts$/ : /(?<!\.real)\.spec\.ts$/,
    dependencies: ['preview', `${data} data`],
  };
}

/** The limits are long because a machine with no graphics card draws the map slowly. */
export const SHARED_CONFIG = {
  fullyParallel: true,
  forbidOnly: true,
  // A check that passes only at the second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 6 * 60_000,
  expect: { timeout: 45_000 },
  use: {
    launchOptions,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
} as const;
