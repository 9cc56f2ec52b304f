import { FACILITIES, isAccessKind } from '@/common/vocabulary';
import { withInferred } from '@/server/improve/draft';
import { PointIndex } from '@/server/improve/geometry/PointIndex';
import { union } from './absorb';
import type { PlaceDraft } from './placeDraft';

/** From the middle of a large lot to its edge. */
const AT_THE_LOT_M = 100;

/** Lots with the toilets and shelters that OpenStreetMap shows in them. */
export function withFacilitiesAtLots(places: PlaceDraft[]): PlaceDraft[] {
  const mapped = places.filter(({ source, kind }) => source === 'osm' && kind === 'facility');
  const index = new PointIndex(mapped, (place) => place.geometry.coordinates);
  return places.map((place) => {
    if (!isAccessKind(place.kind)) return place;
    const atLot = index.near(place.geometry.coordinates, AT_THE_LOT_M);
    const facilities = union(
      FACILITIES,
      place.facilities,
      atLot.flatMap(({ item }) => item.facilities),
    );
    return facilities.length > place.facilities.length
      ? withInferred(place, 'facilities', facilities)
      : place;
  });
}
