import { execFileSync } from 'node:child_process';
import { test as setUp } from '@playwright/test';
import { EXPO_ENV } from '@/dev/expoEnv';
import { fillPublicFolder } from '@/dev/preview/publicFolder';

setUp('export the preview', async () => {
  await fillPublicFolder();
  execFileSync('npx', ['expo', 'export', '--no-minify'], {
    cwd: 'dev/preview',
    env: { ...process.env, ...EXPO_ENV },
  });
});
