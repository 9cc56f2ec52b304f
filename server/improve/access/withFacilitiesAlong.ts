import { FACILITIES, type Facility } from '@/common/vocabulary';
import { type LineDraft, withInferred } from '@/server/improve/draft';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { winterPlacesByTrail } from './placesByTrail';

/** About as far as a hut or an outhouse can be seen from the trail. */
const ALONG_THE_TRAIL_M = 150;
const TRAILSIDE_FACILITIES: Facility[] = ['bathroom', 'shelter'];

/** Trails with the bathrooms and shelters along them. */
export function withFacilitiesAlong(trails: LineDraft[], places: PlaceDraft[]): LineDraft[] {
  // A business keeps its bathroom for its customers.
  const publicPlaces = places.filter((place) => place.kind !== 'business');
  const placesAlong = winterPlacesByTrail(trails, publicPlaces, ALONG_THE_TRAIL_M);
  return trails.map((trail) => {
    const gained = placesAlong(trail)
      .flatMap((place) => place.facilities)
      .filter((facility) => TRAILSIDE_FACILITIES.includes(facility))
      .filter((facility) => !trail.facilities.includes(facility));
    if (gained.length === 0) return trail;
    const all = [...trail.facilities, ...gained];
    return withInferred(
      trail,
      'facilities',
      FACILITIES.filter((facility) => all.includes(facility)),
    );
  });
}
