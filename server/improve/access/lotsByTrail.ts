import { isAccessKind } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';
import { groupsByMember } from '@/server/improve/groupsByMember';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';

/** A lot is one point, often at its entrance, and the path from it to the trails is seldom drawn. */
const AT_THE_LOT_M = 400;
/** A lot with no trail at hand is plowed for the ones a little way up the road. */
const UP_THE_ROAD_M = 1000;

export type LotsAt = (trail: LineDraft) => PlaceDraft[];

/** Tells which sno-parks and winter trailheads lie at each of the trails. */
export function lotsByTrail(trails: LineDraft[], places: PlaceDraft[]): LotsAt {
  const index = new PackedLineIndex(trails);
  const lots = places.filter((place) => isAccessKind(place.kind) && place.seasonLayer === 'winter');
  return groupsByMember(lots, (lot) => {
    const nearby = index.near(lot.geometry.coordinates, UP_THE_ROAD_M);
    const atHand = nearby.filter(({ distanceM }) => distanceM <= AT_THE_LOT_M);
    return (atHand.length > 0 ? atHand : nearby).map(({ line }) => line);
  });
}
