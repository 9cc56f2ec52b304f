import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import { withInferred } from '@/server/improve/draft';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import type { SportNetwork } from './SportNetwork';
import { trailsNearestFirst } from './nearestFirst';

/** More than any network in the three states has, so it only bounds the work on larger data. */
const MOST_TRAILS_PER_NETWORK = 200;

/** A lot with the trails that it reaches, how far each sport goes, and those sports. */
export function withReach(lot: PlaceDraft, networks: SportNetwork[]): PlaceDraft {
  if (networks.length === 0) return lot;

  const lengthMByActivity: Record<string, number> = {};
  for (const { sport, lengthM } of networks) {
    if (sport) lengthMByActivity[sport] = (lengthMByActivity[sport] ?? 0) + lengthM;
  }
  const around = networks.flatMap((network) => network.trailsAround(lot, MOST_TRAILS_PER_NETWORK));
  const trails = trailsNearestFirst(around, lot);
  const activities = believedSports(lot, networks);
  const reached = {
    ...lot,
    activities,
    reach: { trailIds: trails.map(({ id }) => id), lengthMByActivity },
  };

  const sports = ACTIVITIES.filter(
    (sport) => activities.includes(sport) || sport in lengthMByActivity,
  );
  const gainsSports = sports.length > activities.length;
  return gainsSports ? withInferred(reached, 'activities', sports) : reached;
}

/** The activity list yields when the lot's prose and its trails agree that it is for other sports. */
function believedSports(place: PlaceDraft, networks: SportNetwork[]): Activity[] {
  const isDoubtful = place.lot?.hasDoubtfulSnowmobiling && !place.hasTypedSports;
  const mayBeRidden = networks.some(({ sport }) => sport === 'snowmobile' || sport === null);
  if (!isDoubtful || mayBeRidden) return place.activities;
  return place.activities.filter((sport) => sport !== 'snowmobile');
}
