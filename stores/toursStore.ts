import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/data/database/database';
import {
  deleteTour,
  renameTour,
  tourById,
  toursWithoutClimb,
  writeTour,
  writeTourClimb,
} from '@/data/database/tours';
import type { Router } from '@/data/tours/Router';
import type { Services } from '@/services/services';
import type { Route, Tour } from '@/utils/tours/tour';
import type { Draft } from './plannerStore';

/** Each write rejects when the phone cannot store it. */
export type ToursStore = StoreApi<{
  /** Rises with each write, so that the list reads again. */
  revision: number;
  save(draft: Draft, route: Route): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Puts a removed tour back as it was. */
  restore(tour: Tour): Promise<void>;
  /** Works out the climb of the tours that were saved before their terrain was downloaded. */
  addMissingClimbs(): Promise<void>;
}>;

export function createToursStore(
  { clock, newId }: Services,
  db: Database,
  router: Router,
): ToursStore {
  return createStore((set) => {
    async function afterWriting(write: Promise<void>): Promise<void> {
      await write;
      set(({ revision }) => ({ revision: revision + 1 }));
    }

    async function save({ tourId, name, ...plan }: Draft, route: Route): Promise<void> {
      const updatedAt = clock.now().toISOString();
      const createdAt = (await tourById(db, tourId))?.createdAt ?? updatedAt;
      const label = { id: tourId ?? newId(), name: name.trim(), createdAt, updatedAt };
      await afterWriting(writeTour(db, { ...plan, ...route, ...label }));
    }

    async function addMissingClimbs(): Promise<void> {
      for (const { id, legs } of await toursWithoutClimb(db)) {
        const route = await router.measure(legs);
        if (route.climbM !== null) await afterWriting(writeTourClimb(db, id, route));
      }
    }

    return {
      revision: 0,
      save,
      rename: (id, name) => afterWriting(renameTour(db, id, name.trim(), clock.now())),
      remove: (id) => afterWriting(deleteTour(db, id)),
      restore: (tour) => afterWriting(writeTour(db, tour)),
      addMissingClimbs,
    };
  });
}
