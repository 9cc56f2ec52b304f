import type { Facility } from '@/common/vocabulary';
import { type LineDraft, withInferred } from '@/server/improve/draft';
import { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';
import { groupsByMember } from '@/server/improve/groupsByMember';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';

/** A few minutes off the trail, or from a lot's entrance to where its trails start. */
const ALONG_THE_TRAIL_M = 300;
const TRAILSIDE_FACILITIES: Facility[] = ['bathroom', 'shelter'];

/** Trails with the bathrooms and shelters along them. */
export function withFacilitiesAlong(trails: LineDraft[], places: PlaceDraft[]): LineDraft[] {
  const index = new PackedLineIndex(trails);
  const placesAlong = groupsByMember(places.filter(isOpenToAllInWinter), (place) =>
    index.near(place.geometry.coordinates, ALONG_THE_TRAIL_M).map(({ line }) => line),
  );
  return trails.map((trail) => {
    const along = placesAlong(trail).flatMap((place) => place.facilities);
    const gained = TRAILSIDE_FACILITIES.filter(
      (facility) => along.includes(facility) && !trail.facilities.includes(facility),
    );
    if (gained.length === 0) return trail;
    return withInferred(trail, 'facilities', [...trail.facilities, ...gained]);
  });
}

function isOpenToAllInWinter(place: PlaceDraft): boolean {
  return place.seasonLayer === 'winter' && place.kind !== 'business' && !place.closedReason;
}
