import { effects, record } from '@/dev/preview/effects';
import { feedUrl } from '@/dev/preview/feed';
import { switches } from '@/dev/preview/switches';
import { version } from '@/package.json';
import type { SharedFile } from '@/services/device';
import type { Services } from '@/services/services';
import { systemClock } from '@/utils/systemClock';
import { appState } from './appState';
import { databases } from './databases';
import { files } from './files';
import { location } from './location';
import { previewMap } from './map/previewMap';

async function download({ name, contents, mimeType }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = name;
  link.click();
}

export const previewServices: Services = {
  feedUrl,
  appVersion: version,
  map: previewMap,
  databases,
  files,
  location,
  appState,
  clock: systemClock,
  keyValue: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
  },
  network: {
    isOnline: async () => !switches.getState().airplaneMode,
    onChange: (listener) =>
      switches.subscribe((now, before) => {
        if (now.airplaneMode !== before.airplaneMode) listener(!now.airplaneMode);
      }),
  },
  links: {
    openPage: async (url) => record('openedLinks', url),
    openDrivingDirections: async ([lon, lat]) => record('openedLinks', `geo:${lat},${lon}`),
    openAppSettings: async () => record('settingsOpened', 'app'),
    openLocationSettings: async () => record('settingsOpened', 'location'),
  },
  keepAwake: {
    hold: (reason) =>
      effects.setState(({ keepAwake }) => ({ keepAwake: [...new Set([...keepAwake, reason])] })),
    release: (reason) =>
      effects.setState(({ keepAwake }) => ({
        keepAwake: keepAwake.filter((held) => held !== reason),
      })),
  },
  haptics: { play: (feel) => record('haptics', feel) },
  sharing: { shareText: async (text) => record('sharedTexts', text), shareFile: download },
  locale: () => ({
    measurementSystem: null,
    regionCode: new Intl.Locale(navigator.language).region ?? null,
  }),
  newId: () => crypto.randomUUID(),
  hideSplashScreen: () => {},
  restart: () => window.location.reload(),
};
