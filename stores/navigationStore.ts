import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Trip } from '@/utils/navigation/trip';

export type NavigationStore = StoreApi<{
  /** Navigation is on for as long as there is a trip. */
  trip: Trip | null;
  start(tour: Trip): void;
  end(): void;
}>;

export function createNavigationStore(): NavigationStore {
  return createStore((set) => ({
    trip: null,
    start: (trip) => set({ trip }),
    end: () => set({ trip: null }),
  }));
}
