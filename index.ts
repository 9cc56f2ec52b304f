import { registerRootComponent, reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { appState } from '@/native/appState';
import { runInBackground } from '@/native/backgroundTask';
import { databases } from '@/native/databases';
import { files } from '@/native/files';
import { haptics } from '@/native/haptics';
import { keepAwake } from '@/native/keepAwake';
import { keyValue } from '@/native/keyValue';
import { links } from '@/native/links';
import { locale } from '@/native/locale';
import { location } from '@/native/location';
import { createMap } from '@/native/map/createMap';
import { network } from '@/native/network';
import { sharing } from '@/native/sharing';
import type { Services } from '@/services/services';
import { SYNC_INTERVAL_MS } from '@/stores/keepInSync';
import { syncInBackground } from '@/stores/syncInBackground';
import { systemClock } from '@/utils/systemClock';
import { version } from './package.json';

const feedUrl = process.env.EXPO_PUBLIC_FEED_URL?.replace(/\/$/, '');
if (!feedUrl) throw new Error('Set EXPO_PUBLIC_FEED_URL, or start Metro with `npm run dev`.');

const services: Services = {
  feedUrl,
  appVersion: version,
  map: createMap(),
  databases,
  files,
  keyValue,
  location,
  network,
  appState,
  links,
  keepAwake,
  haptics,
  sharing,
  locale,
  clock: systemClock,
  newId: randomUUID,
  hideSplashScreen: SplashScreen.hide,
  restart: () => void reloadAppAsync(),
};

void SplashScreen.preventAutoHideAsync();
runInBackground('sync', SYNC_INTERVAL_MS, () => syncInBackground(services));
registerRootComponent(() => createElement(App, { services }));
