import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@/services/subscription';

export type TabBarStore = StoreApi<{
  /** How many sheets and overlays need the room that the map's tab bar takes. */
  hiders: number;
  hide(): Unsubscribe;
}>;

export function createTabBarStore(): TabBarStore {
  return createStore((set) => ({
    hiders: 0,
    hide() {
      set(({ hiders }) => ({ hiders: hiders + 1 }));
      return () => set(({ hiders }) => ({ hiders: hiders - 1 }));
    },
  }));
}
