import { HOUR_MS, SECOND_MS } from '@/common/time';
import type { Database } from '@/data/database/database';
import {
  deleteJourneysIdleSince,
  journeysUnderWay,
  replaceJourneys,
  writeProgress,
} from '@/data/database/journeys';
import type { Services } from '@/services/services';
import type { NavigationStore } from './navigationStore';

/** It covers a midwinter night in a hut. After longer, the user is on another outing. */
const RESUMES_WITHIN_MS = 18 * HOUR_MS;
/** A cold battery dies with no warning, so progress is also saved while the app is in front. */
const SAVE_EVERY_MS = 30 * SECOND_MS;

/** Carries on with the navigation of the app's last run, and keeps this run's for the next. */
export async function keepJourneys(
  { appState, clock }: Services,
  navigation: NavigationStore,
  db: Database,
): Promise<void> {
  let savedAt = clock.now();

  async function resume(): Promise<void> {
    await deleteJourneysIdleSince(db, clock.now().getTime() - RESUMES_WITHIN_MS);
    const [journey = null, pausedTour = null] = await journeysUnderWay(db);
    if (journey?.progress.stage !== 'arrived') navigation.setState({ journey, pausedTour });
  }

  function saveProgress(): void {
    const { journey } = navigation.getState();
    savedAt = clock.now();
    if (journey) writeProgress(db, journey, savedAt).catch(warn);
  }

  await resume().catch(warn);

  navigation.subscribe(({ journey, pausedTour }, before) => {
    const isDue = clock.now().getTime() - savedAt.getTime() >= SAVE_EVERY_MS;
    if (journey?.course !== before.journey?.course) {
      const journeys = [journey, pausedTour].filter((each) => each !== null);
      replaceJourneys(db, journeys, clock.now()).catch(warn);
    } else if (isDue || journey?.progress.stage !== before.journey?.progress.stage) {
      saveProgress();
    }
  });
  appState.onChange((isInFront) => {
    if (!isInFront) saveProgress();
  });
}

/** Navigation goes on without its record, as when the phone is full. */
function warn(error: unknown): void {
  console.warn('Navigation could not be kept from one launch to the next.', error);
}
