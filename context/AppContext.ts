import { createContext, use } from 'react';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';

export type AppContextValue = { services: Services; stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('This component must be inside an AppContext.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Read a store's state with zustand's `useStore(stores.name, selector)`. */
export function useStores(): Stores {
  return useAppContext().stores;
}
