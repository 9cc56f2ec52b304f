import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { networksOf } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import type { LotsAt } from './lotsByTrail';

/** Connected trails of one sport, and the lots from which that sport may start on them. */
export type SportNetwork = {
  /** Null for trails whose sport is unknown. */
  sport: Activity | null;
  trails: LineDraft[];
  lots: PlaceDraft[];
};

export function sportNetworks(trails: LineDraft[], lotsAt: LotsAt): SportNetwork[] {
  return [...ACTIVITIES, null].flatMap((sport) => {
    const ofSport = trails.filter((trail) => sportsOf(trail).includes(sport));
    return networksOf(ofSport).map((network) => {
      const lots = [...new Set(network.flatMap(lotsAt))].filter((lot) => serves(lot, sport));
      return { sport, trails: network, lots };
    });
  });
}

export function servesTrail(lot: PlaceDraft, trail: LineDraft): boolean {
  return sportsOf(trail).some((sport) => serves(lot, sport));
}

function sportsOf(trail: LineDraft): (Activity | null)[] {
  return trail.activities.length > 0 ? trail.activities : [null];
}

/** A lift serves a downhill run, so a sno-park does not become a ski area's lot by lying beside it. */
function serves(place: PlaceDraft, sport: Activity | null): boolean {
  if (sport === null || place.activities.includes(sport)) return true;
  if (place.hasTypedSports) return false;
  return sport !== 'alpine_ski' && !place.lot?.ruledOut.includes(sport);
}
