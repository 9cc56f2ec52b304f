import { loadAsync } from 'expo-font';
import { FONTS } from '@/constants/text/fonts';
import type { AppContextValue } from '@/context/AppContext';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

/**
 * Android mounts the app again in the same JavaScript, as after a change of text size. A second set
 * of stores would run each download beside the first, into the same file.
 */
const launches = new WeakMap<Services, Promise<AppContextValue>>();

/** Loads what the first screen needs, once. All of it is on the phone. */
export function launch(services: Services): Promise<AppContextValue> {
  const launching = launches.get(services) ?? load(services);
  launches.set(services, launching);
  return launching;
}

async function load(services: Services): Promise<AppContextValue> {
  const [stores] = await Promise.all([createStores(services), loadAsync(FONTS)]);
  return { services, stores };
}
