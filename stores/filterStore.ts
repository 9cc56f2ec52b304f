import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { filterSchema, type FilterState, NO_FILTER } from '@/utils/filter/filterState';
import { keepStored } from './keepStored';

export type FilterStore = StoreApi<{
  /** The applied filter. The Filter sheet keeps its own draft until Apply. */
  filter: FilterState;
  /** Each Apply starts the result list afresh, also when the filter is the same. */
  timesApplied: number;
  apply(filter: FilterState): void;
}>;

export async function createFilterStore({ keyValue }: Services): Promise<FilterStore> {
  const store: FilterStore = createStore((set) => ({
    filter: NO_FILTER,
    timesApplied: 0,
    apply: (filter) => set(({ timesApplied }) => ({ filter, timesApplied: timesApplied + 1 })),
  }));
  await keepStored(store, { keyValue, key: 'filter', schema: z.object({ filter: filterSchema }) });
  return store;
}
