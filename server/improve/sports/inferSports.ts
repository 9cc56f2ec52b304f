import type { Activity } from '@/common/vocabulary';
import { lotsByTrail } from '@/server/improve/access/placesByTrail';
import { type LineDraft, withInferred } from '@/server/improve/draft';
import { neighboursAmong, networkLengthM, networksOf } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';

/** Longer than any Nordic system here. Such a network that touches a ski trail only passes it. */
const LONGEST_SKI_NETWORK_M = 20_000;

/** Gives winter trails with no stated use the sport of the trails and lots to which they connect. */
export function inferSports(trails: LineDraft[], places: PlaceDraft[]): LineDraft[] {
  const lotsAt = lotsByTrail(trails, places);
  const knownTrailsAt = neighboursAmong(trails.filter((trail) => trail.activities.length > 0));
  const inferred = new Map<LineDraft, LineDraft>();
  for (const network of networksOf(trails.filter(hasNoStatedUse))) {
    const sports = sportsOf(network, network.flatMap(knownTrailsAt), network.flatMap(lotsAt));
    if (sports.length === 0) continue;
    for (const trail of network) inferred.set(trail, withInferred(trail, 'activities', sports));
  }
  return trails.map((trail) => inferred.get(trail) ?? trail);
}

/** A trail in Wilderness is already `prohibited`, so nothing is inferred for it or through it. */
function hasNoStatedUse(trail: LineDraft): boolean {
  return trail.activities.length === 0 && trail.snowmobileRule === 'not_stated';
}

function sportsOf(network: LineDraft[], knownTrails: LineDraft[], lots: PlaceDraft[]): Activity[] {
  const knownSports = knownTrails.flatMap((trail) => trail.activities);
  const hasSnowmobileLot = lots.some((place) => place.lot?.speaksOfSnowmobileTrails);
  if (knownSports.includes('snowmobile') || hasSnowmobileLot) return ['snowmobile'];

  const isSkiSized = networkLengthM(network) <= LONGEST_SKI_NETWORK_M;
  return isSkiSized && knownSports.includes('nordic_ski') ? ['nordic_ski', 'snowshoe'] : [];
}
