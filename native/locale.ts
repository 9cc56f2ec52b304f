import { getLocales } from 'expo-localization';
import type { Locale } from '@/services/device';

export function locale(): Locale {
  const [{ measurementSystem, regionCode }] = getLocales();
  return { measurementSystem, regionCode };
}
