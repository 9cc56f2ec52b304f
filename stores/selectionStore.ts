import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Position } from '@/common/geometry';
import type { Spot } from '@/utils/search/spot';

/** Features to choose from. */
export type ShortList = {
  type: 'shortList';
  title: string;
  featureIds: string[];
  /** Where the rows' distances are measured from, if they show any. */
  from?: Position;
  tappedAt?: Position;
};

/** What a sheet over the map shows. */
export type Selection =
  /** `featureId` may also be that of a closure whose feature is not on the phone. */
  | { type: 'feature'; featureId: string; tappedAt?: Position }
  | { type: 'spot'; spot: Spot }
  | ShortList;

export type SelectionStore = StoreApi<{
  /** The last one shows, and Back returns to the one before it. Empty when nothing is selected. */
  history: Selection[];
  /** Shows a selection in place of any other. */
  select(selection: Selection): void;
  /** Shows a selection that was reached from the present one. */
  follow(selection: Selection): void;
  goBack(): void;
  clear(): void;
}>;

export function createSelectionStore(): SelectionStore {
  return createStore((set) => ({
    history: [],
    select: (selection) => set({ history: [selection] }),
    follow: (selection) => set(({ history }) => ({ history: [...history, selection] })),
    goBack: () => set(({ history }) => ({ history: history.slice(0, -1) })),
    clear: () => set({ history: [] }),
  }));
}
