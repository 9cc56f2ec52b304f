import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueService } from '@/services/device';

type Storage<State> = {
  keyValue: KeyValueService;
  key: string;
  /** Names the fields to keep, and checks them when they are read back. */
  schema: z.ZodType<Partial<State>>;
};

/** Fills a store from its last run, and saves it again whenever a kept field changes. */
export async function keepStored<State>(
  store: StoreApi<State>,
  { keyValue, key, schema }: Storage<NoInfer<State>>,
): Promise<void> {
  let saved = await keyValue.get(key);
  try {
    if (saved !== null) store.setState(schema.parse(JSON.parse(saved)));
  } catch (error) {
    console.warn(`The stored ${key} could not be read, so the defaults apply.`, error);
  }

  store.subscribe((state) => {
    const json = JSON.stringify(schema.parse(state));
    if (json === saved) return;
    saved = json;
    keyValue.set(key, json).catch((error) => console.warn(`Could not save ${key}.`, error));
  });
}
