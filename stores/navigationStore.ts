import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '@/common/time';
import type { LocationFix } from '@/services/location';
import type { Services } from '@/services/services';
import { Course, type Trip } from '@/utils/navigation/Course';
import { eitherWayRound } from '@/utils/navigation/eitherWayRound';
import { advance, type Journey, NOT_STARTED } from '@/utils/navigation/progress';
import type { LocationStore } from './locationStore';

/** The GPS rests while the map is out of sight, so an older fix may be from another outing. */
const FRESH_FIX_MS = 10 * MINUTE_MS;

type NavigationState = {
  /** Navigation is on for as long as there is one. */
  journey: Journey | null;
  /** The tour that was broken off to head back. */
  pausedTour: Journey | null;
  start(tour: Trip): void;
  headBack(wayBack: Trip): void;
  resumeTour(): void;
  end(): void;
};
export type NavigationStore = StoreApi<NavigationState>;

/** The tour that is being followed, or that was broken off to head back. */
export function tourInHand({ journey, pausedTour }: NavigationState): Journey | null {
  return journey?.isHeadingBack ? pausedTour : journey;
}

export function createNavigationStore(
  { clock, haptics }: Services,
  location: LocationStore,
): NavigationStore {
  const store: NavigationStore = createStore((set, get) => ({
    journey: null,
    pausedTour: null,
    start: (tour) => follow(journeyOn(tour, { isHeadingBack: false }), null),
    headBack: (wayBack) => follow(journeyOn(wayBack, { isHeadingBack: true }), tourInHand(get())),
    resumeTour: () => follow(get().pausedTour, null),
    end: () => set({ journey: null, pausedTour: null }),
  }));

  function follow(journey: Journey | null, pausedTour: Journey | null): void {
    store.setState({ journey, pausedTour });
    const { fix } = location.getState();
    if (fix && clock.now().getTime() - fix.timeMs < FRESH_FIX_MS) takeFix(fix);
  }

  function takeFix(fix: LocationFix): void {
    const { journey } = store.getState();
    if (journey === null) return;
    const progress = advance(journey.course.line, journey.progress, fix);
    // The last fix may have been a wild one that fell on the route, and is now left out of `before`.
    const wasOffRoute = [journey.progress, progress.before].some(
      (each) => each?.stage === 'offRoute',
    );
    if (progress.stage === 'offRoute' && !wasOffRoute) haptics.play('warning');
    store.setState({ journey: eitherWayRound({ ...journey, progress }) });
  }

  location.subscribe(({ fix }, before) => {
    if (fix && fix !== before.fix) takeFix(fix);
  });
  return store;
}

function journeyOn(trip: Trip, { isHeadingBack }: Pick<Journey, 'isHeadingBack'>): Journey {
  return { course: new Course(trip), progress: NOT_STARTED, isHeadingBack };
}
