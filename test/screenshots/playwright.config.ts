import { defineConfig } from '@playwright/test';
import { DATA_NAMES, SET_UP_PROJECTS, SHARED_CONFIG, specsOn } from '../e2e/support/sharedConfig';

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

const LOOKS = {
  '390-light': { viewport: LARGE, colorScheme: 'light', deviceScaleFactor: 2 },
  '390-dark': { viewport: LARGE, colorScheme: 'dark' },
  '320-light': { viewport: SMALL, colorScheme: 'light' },
  '320-dark': { viewport: SMALL, colorScheme: 'dark' },
  '320-large-text': { viewport: SMALL, colorScheme: 'light', textScale: 2 },
} as const;

const pictureProjects = DATA_NAMES.flatMap((data) =>
  Object.entries(LOOKS).map(([look, settings]) => ({
    name: `${data}-${look}`,
    ...specsOn(data),
    use: { data, look, ...settings },
  })),
);

export default defineConfig({
  ...SHARED_CONFIG,
  outputDir: '../../var/e2e/screenshot-results',
  projects: [...SET_UP_PROJECTS, ...pictureProjects],
});
