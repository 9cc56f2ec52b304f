import type { Activity, GroomingType } from '@/common/vocabulary';
import { type LineDraft, withInferred } from '@/server/improve/draft';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import type { SportNetwork } from './SportNetwork';
import { lotsNearestFirst } from './nearestFirst';

/** A snowmobile network can have dozens of lots, and only the nearest few are worth the drive. */
const MOST_LOTS_LISTED = 5;

/** A trail with the lots that reach it, and what those tell of its pass and its grooming. */
export function withParking(trail: LineDraft, networks: SportNetwork[]): LineDraft {
  const around = networks.flatMap((network) => network.lotsAround(trail, MOST_LOTS_LISTED));
  const lots = lotsNearestFirst(around, trail).slice(0, MOST_LOTS_LISTED);
  if (lots.length === 0) return trail;

  const [nearest] = lots;
  const linked = withGrooming({ ...trail, parkingIds: lots.map(({ id }) => id) }, nearest);
  // Passes are for parking, so a trail needs one only when there is no way to it without.
  const needsPass = networks.every((network) => network.needsPassAtEveryLot);
  const isPassStated = trail.passRequired !== null || trail.noPassNeeded;
  if (!needsPass || isPassStated) return linked;
  // A trailhead's record often names its summer pass, so a sno-park's comes first.
  const { passRequired } = lots.find((lot) => lot.kind === 'snopark') ?? nearest;
  return withInferred(linked, 'passRequired', passRequired);
}

function withGrooming(trail: LineDraft, nearest: PlaceDraft): LineDraft {
  const bySport: Partial<Record<Activity, GroomingType>> = nearest.lot?.grooming ?? {};
  const grooming = trail.activities.flatMap((sport) => bySport[sport] ?? []).at(0);
  if (trail.groomingType !== null || grooming === undefined) return trail;
  return withInferred(trail, 'groomingType', grooming);
}
