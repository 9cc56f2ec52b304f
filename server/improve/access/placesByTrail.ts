import { LineIndex } from '@/common/lines/LineIndex';
import { isAccessKind } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { groupsByMember } from '@/server/improve/groupsByMember';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';

/** A lot is one point, often at its entrance, and the path from it to the trails is seldom drawn. */
const LOT_TO_TRAIL_M = 400;

export type PlacesByTrail = (trail: LineDraft) => PlaceDraft[];

/** Tells which sno-parks and winter trailheads lie at each of the trails. */
export function lotsByTrail(trails: LineDraft[], places: PlaceDraft[]): PlacesByTrail {
  const lots = places.filter((place) => isAccessKind(place.kind));
  return winterPlacesByTrail(trails, lots, LOT_TO_TRAIL_M);
}

export function winterPlacesByTrail(
  trails: LineDraft[],
  places: PlaceDraft[],
  withinM: number,
): PlacesByTrail {
  const index = new LineIndex(trails);
  const placesByTrailId = groupsByMember(
    places.filter((place) => place.seasonLayer === 'winter'),
    (place) => index.near(place.geometry.coordinates, withinM).map(({ line }) => line.id),
  );
  return (trail) => placesByTrailId(trail.id);
}
