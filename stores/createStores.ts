import { QueryClient } from '@tanstack/react-query';
import type { Services } from '@/services/services';
import { createFilterStore, type FilterStore } from './filterStore';
import { createNavigationStore, type NavigationStore } from './navigationStore';
import { createPlannerStore, type PlannerStore } from './plannerStore';
import { createSelectionStore, type SelectionStore } from './selectionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTimeStore, type TimeStore } from './timeStore';
import { createToastStore, type ToastStore } from './toastStore';

export type Stores = {
  /** Caches what screens have read from the phone's databases. */
  queries: QueryClient;
  settings: SettingsStore;
  time: TimeStore;
  toasts: ToastStore;
  filter: FilterStore;
  selection: SelectionStore;
  planner: PlannerStore;
  navigation: NavigationStore;
};

/** Opens what the phone has stored. Nothing here waits for the network. */
export async function createStores(services: Services): Promise<Stores> {
  const queries = createQueryClient();
  const toasts = createToastStore(services);
  const time = createTimeStore(services);
  const settings = await createSettingsStore(services);
  return {
    queries,
    settings,
    time,
    toasts,
    filter: await createFilterStore(services),
    selection: createSelectionStore(),
    planner: await createPlannerStore(services, toasts),
    navigation: createNavigationStore(),
  };
}

/** Queries read SQLite, so they run offline and stay fresh until a write invalidates them. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
