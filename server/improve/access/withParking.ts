import type { Activity, GroomingType } from '@/common/vocabulary';
import { type LineDraft, withInferred } from '@/server/improve/draft';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { lotsNearestFirst } from './nearestFirst';

/** A snowmobile network can have dozens of lots, and only the nearest few are worth the drive. */
const MOST_LOTS_LISTED = 5;

/** A trail with the lots that reach it, and what those tell of its pass and its grooming. */
export function withParking(trail: LineDraft, lots: PlaceDraft[]): LineDraft {
  if (lots.length === 0) return trail;
  const nearestFirst = lotsNearestFirst(lots, trail);
  const parkingIds = nearestFirst.slice(0, MOST_LOTS_LISTED).map(({ id }) => id);
  return withGrooming(withPass({ ...trail, parkingIds }, nearestFirst), nearestFirst[0]);
}

/** Passes are for parking, so a trail needs one only when there is no way to it without. */
function withPass(trail: LineDraft, nearestFirst: PlaceDraft[]): LineDraft {
  const isStated = trail.passRequired !== null || trail.noPassNeeded;
  if (isStated || nearestFirst.some((lot) => lot.passRequired === null)) return trail;
  return withInferred(trail, 'passRequired', nearestFirst[0].passRequired);
}

function withGrooming(trail: LineDraft, nearest: PlaceDraft): LineDraft {
  const bySport: Partial<Record<Activity, GroomingType>> = nearest.lot?.grooming ?? {};
  const grooming = trail.activities.flatMap((sport) => bySport[sport] ?? []).at(0);
  if (trail.groomingType !== null || grooming === undefined) return trail;
  return withInferred(trail, 'groomingType', grooming);
}
