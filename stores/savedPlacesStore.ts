import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/data/database/database';
import { allSavedPlaces, deleteSavedPlace, putSavedPlace } from '@/data/database/savedPlaces';
import type { SavedPlace } from '@/utils/saved/savedPlace';
import type { ToastStore } from './toastStore';

export type SavedPlacesStore = StoreApi<{
  places: SavedPlace[];
  /** Adds a place or changes its note, and says whether that was stored. */
  put(place: SavedPlace): Promise<boolean>;
  /** Deletes a place, and offers to undo that. */
  remove(place: SavedPlace): Promise<void>;
}>;

export const NOT_STORED = 'That could not be saved. Free some storage and try again.';

export async function createSavedPlacesStore(
  db: Database,
  toasts: ToastStore,
): Promise<SavedPlacesStore> {
  const { show } = toasts.getState();
  const places = await allSavedPlaces(db);
  const store: SavedPlacesStore = createStore(() => ({ places, put, remove }));

  async function showOutcome(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      store.setState({ places: await allSavedPlaces(db) });
      return true;
    } catch {
      show(NOT_STORED);
      return false;
    }
  }

  function put(place: SavedPlace): Promise<boolean> {
    return showOutcome(putSavedPlace(db, place));
  }

  async function remove(place: SavedPlace): Promise<void> {
    const isDeleted = await showOutcome(deleteSavedPlace(db, place.featureId));
    if (isDeleted) show(`Removed ${place.name}`, { label: 'Undo', onPress: () => void put(place) });
  }

  return store;
}
