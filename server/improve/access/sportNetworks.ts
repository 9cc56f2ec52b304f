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

function serves(place: PlaceDraft, sport: Activity | null): boolean {
  if (sport === null || place.activities.includes(sport)) return true;
  if (place.hasTypedSports || place.lot?.ruledOut.includes(sport)) return false;
  // A lot that lists only quiet sports is no snowmobile lot, even with a trail across the highway.
  if (sport === 'snowmobile') return place.activities.length === 0;
  // A downhill run is reached by a lift, and not from whatever lot lies beside it.
  return sport !== 'alpine_ski';
}
