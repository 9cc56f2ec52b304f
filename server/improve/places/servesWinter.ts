import { bboxCenter, bboxOf } from '@/common/bbox';
import type { LineGeometry, Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { BUSINESS_SERVICES, isAccessKind } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';
import { PointIndex } from '@/server/improve/geometry/PointIndex';
import type { PlaceDraft } from './placeDraft';

/** The last town on the way to the snow is seldom farther than this from it. */
const GATEWAY_M = 40_000;
/** Enough to cover a gateway town, and to stop at the edge of a city. */
const NEAREST_OF_EACH_SERVICE = 15;
/** A short drive from the lot. */
const CAMPGROUND_M = 15_000;
/** A short detour on foot. */
const TRAILSIDE_M = 500;

/** Tells the businesses, campgrounds, toilets and shelters that are of use on a winter trip. */
export function winterServiceTest(
  places: PlaceDraft[],
  areas: Draft[],
  lines: Draft<LineGeometry>[],
): (place: PlaceDraft) => boolean {
  const trails = lines.filter((line) => line.seasonLayer === 'winter');
  const starts = [...places, ...areas].filter(isWinterStart).map(centerOf);
  const startIndex = new PointIndex(starts, (start) => start);
  const trailIndex = new LineIndex(trails);
  const gatewayBusinesses = nearestBusinesses(places, starts);
  const isNearSnow = (position: Position, radiusM: number): boolean =>
    startIndex.near(position, radiusM).length > 0 ||
    trailIndex.near(position, TRAILSIDE_M).length > 0;

  return (place) => {
    const { source, kind, facilities, activities } = place;
    if (source === 'osm' && kind === 'business') return gatewayBusinesses.has(place);
    if (source === 'curated' || kind !== 'facility' || facilities.includes('cabin')) return true;
    if (source === 'osm') return isNearSnow(centerOf(place), TRAILSIDE_M);
    const isCampground = facilities.includes('overnight_camping');
    return !isCampground || activities.length > 0 || isNearSnow(centerOf(place), CAMPGROUND_M);
  };
}

function nearestBusinesses(places: PlaceDraft[], starts: Position[]): Set<PlaceDraft> {
  const chosen = new Set<PlaceDraft>();
  for (const service of BUSINESS_SERVICES) {
    const offering = places.filter((place) => place.businessServices.includes(service));
    const index = new PointIndex(offering, (place) => place.geometry.coordinates);
    for (const start of starts) {
      const nearest = index.near(start, GATEWAY_M).slice(0, NEAREST_OF_EACH_SERVICE);
      for (const { item } of nearest) chosen.add(item);
    }
  }
  return chosen;
}

function isWinterStart({ kind, subkind, seasonLayer }: Draft): boolean {
  return subkind === 'ski_area' || (isAccessKind(kind) && seasonLayer === 'winter');
}

function centerOf({ geometry }: Draft): Position {
  return bboxCenter(bboxOf(geometry));
}
