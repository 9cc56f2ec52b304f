import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { type Find, findSchema } from '@/utils/search/find';
import { keepStored } from './keepStored';

/** About a screenful. */
const MAX_RECENT = 8;

export type RecentSearchesStore = StoreApi<{
  /** The results that were opened, the latest first. */
  finds: Find[];
  remember(find: Find): void;
  forgetAll(): void;
}>;

export async function createRecentSearchesStore({
  keyValue,
}: Services): Promise<RecentSearchesStore> {
  const store: RecentSearchesStore = createStore((set, get) => ({
    finds: [],
    remember(find) {
      const others = get().finds.filter((other) => JSON.stringify(other) !== JSON.stringify(find));
      set({ finds: [find, ...others].slice(0, MAX_RECENT) });
    },
    forgetAll: () => set({ finds: [] }),
  }));
  const schema = z.object({ finds: z.array(findSchema) });
  await keepStored(store, { keyValue, key: 'recent searches', schema });
  return store;
}
