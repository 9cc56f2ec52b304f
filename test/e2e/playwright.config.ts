import { defineConfig } from '@playwright/test';
import { DATA_NAMES, SET_UP_PROJECTS, SHARED_CONFIG, specsOn } from './support/sharedConfig';

export default defineConfig({
  ...SHARED_CONFIG,
  outputDir: '../../var/e2e/results',
  projects: [
    ...SET_UP_PROJECTS,
    ...DATA_NAMES.map((data) => ({ name: data, ...specsOn(data), use: { data } })),
  ],
});
