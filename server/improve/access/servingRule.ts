import type { Activity } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { groupsByMember } from '@/server/improve/groupsByMember';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import type { LotsAt } from './lotsByTrail';

/** With less than this share of a lot's trails, snowmobiles are only passing a Nordic area. */
const LEAST_SNOWMOBILE_SHARE = 0.25;

/** Tells whether a lot is a start for a sport whose trails pass it. Null is the unknown sport. */
export function servingRule(
  trails: LineDraft[],
  lotsAt: LotsAt,
): (place: PlaceDraft, sport: Activity | null) => boolean {
  const trailsAt = groupsByMember(trails, lotsAt);
  return (place, sport) => {
    if (sport === null || place.activities.includes(sport)) return true;
    if (place.hasTypedSports || place.lot?.ruledOut.includes(sport)) return false;
    if (sport === 'snowmobile') {
      // A lot that lists only quiet sports is no snowmobile lot, even with a trail across the road.
      if (place.activities.length > 0) return false;
      return snowmobileShare(trailsAt(place)) >= LEAST_SNOWMOBILE_SHARE;
    }
    // A downhill run is reached by a lift, and not from whatever lot lies beside it.
    return sport !== 'alpine_ski';
  };
}

function snowmobileShare(trails: LineDraft[]): number {
  return trails.filter((trail) => trail.activities.includes('snowmobile')).length / trails.length;
}
