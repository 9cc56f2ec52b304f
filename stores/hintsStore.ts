import { createStore, type StoreApi } from 'zustand/vanilla';

export type Hint = 'download' | 'noTrails';

export type HintsStore = StoreApi<{ dismissed: Hint[]; dismiss(hint: Hint): void }>;

/** The map's hints that the user has waved away. They come back at the next launch. */
export function createHintsStore(): HintsStore {
  return createStore((set) => ({
    dismissed: [],
    dismiss: (hint) => set(({ dismissed }) => ({ dismissed: [...dismissed, hint] })),
  }));
}
