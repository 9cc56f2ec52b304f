import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { keepStored } from './keepStored';

const settingsSchema = z.object({
  units: z.enum(['automatic', 'miles', 'kilometres']).catch('automatic'),
  theme: z.enum(['automatic', 'light', 'dark']).catch('automatic'),
  /** Whether the map opens with summer roads and trails showing. */
  showsSummerLayer: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SettingsStore = StoreApi<Settings & { change(values: Partial<Settings>): void }>;

export async function createSettingsStore({ keyValue }: Services): Promise<SettingsStore> {
  const store: SettingsStore = createStore((set) => ({
    ...settingsSchema.parse({}),
    change: (values) => set(values),
  }));
  await keepStored(store, { keyValue, key: 'settings', schema: settingsSchema });
  return store;
}
