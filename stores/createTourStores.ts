import type { Database } from '@/data/database/database';
import { Router } from '@/data/tours/Router';
import type { Services } from '@/services/services';
import type { DownloadsStore } from './downloadsStore';
import type { FeedStore } from './feedStore';
import { keepJourneys } from './keepJourneys';
import type { LocationStore } from './locationStore';
import { createNavigationStore, type NavigationStore } from './navigationStore';
import { createPlannerStore, type PlannerStore } from './plannerStore';
import type { ToastStore } from './toastStore';
import { createToursStore, type ToursStore } from './toursStore';

export type TourStores = {
  router: Router;
  planner: PlannerStore;
  tours: ToursStore;
  navigation: NavigationStore;
};

type Needed = {
  feedDatabase: Database;
  userDatabase: Database;
  feed: FeedStore;
  downloads: DownloadsStore;
  location: LocationStore;
  toasts: ToastStore;
};

/** The stores that plan, keep and follow tours, kept in step with the data on the phone. */
export async function createTourStores(services: Services, needed: Needed): Promise<TourStores> {
  const { feedDatabase, userDatabase, feed, downloads, location, toasts } = needed;
  const router = new Router(feedDatabase, services.files);
  const planner = await createPlannerStore(services, toasts);
  const tours = createToursStore(services, userDatabase, router);
  const navigation = createNavigationStore(services, location);
  await keepJourneys(services, navigation, userDatabase);

  feed.subscribe(({ revisions }, { revisions: before }) => {
    if (revisions.winter !== before.winter || revisions.summer !== before.summer)
      router.forgetAll();
    if (revisions.closures !== before.closures) router.forgetLegs();
  });
  planner.subscribe(({ draft }) => {
    if (draft === null) router.forgetAll();
  });
  navigation.subscribe(({ journey }) => {
    if (journey === null) router.forgetAll();
  });
  downloads.subscribe(({ installed }, before) => {
    if (installed === before.installed) return;
    const { addMissingClimbs } = tours.getState();
    addMissingClimbs().catch((error) => console.warn('Could not add climbs to tours.', error));
  });

  return { router, planner, tours, navigation };
}
