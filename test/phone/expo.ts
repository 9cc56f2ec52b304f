import { execFileSync } from 'node:child_process';
import { EXPO_ENV } from '@/dev/expoEnv';

export const FEED_URL = 'https://feed.example.org';

/** Runs Expo's command line as a release would. */
export function expo(args: string[], { cwd = process.cwd(), feedUrl = FEED_URL } = {}) {
  const env = {
    ...process.env,
    ...EXPO_ENV,
    NODE_ENV: 'production',
    EXPO_PUBLIC_FEED_URL: feedUrl,
    JEST_WORKER_ID: undefined,
  };
  execFileSync('npx', ['expo', ...args], { cwd, env, stdio: 'pipe' });
}
