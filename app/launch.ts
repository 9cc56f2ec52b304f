import { loadAsync } from 'expo-font';
import { FONTS } from '@/constants/text/fonts';
import type { AppContextValue } from '@/context/AppContext';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

/** Loads what the first screen needs. All of it is on the phone. */
export async function launch(services: Services): Promise<AppContextValue> {
  const [stores] = await Promise.all([createStores(services), loadAsync(FONTS)]);
  return { services, stores };
}
