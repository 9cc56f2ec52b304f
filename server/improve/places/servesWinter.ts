import { bboxCenter, bboxOf } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import { BUSINESS_SERVICES, isAccessKind } from '@/common/vocabulary';
import type { Draft, LineDraft } from '@/server/improve/draft';
import { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';
import { PointIndex } from '@/server/improve/geometry/PointIndex';
import type { Tally } from '@/server/sources/tally';
import type { PlaceDraft } from './placeDraft';

/** The last town on the way to the snow is seldom farther than this from it. */
const GATEWAY_M = 40_000;
/** Enough to cover a gateway town, and to stop at the edge of a city. */
const NEAREST_OF_EACH_SERVICE = 15;
/** A short drive from the lot. */
const CAMPGROUND_M = 15_000;
/** A short detour on foot. */
const TRAILSIDE_M = 500;

/** Leaves out the businesses, campgrounds, toilets and shelters that no winter trip passes. */
export function placesThatServeWinter(
  places: PlaceDraft[],
  { areas, lines }: { areas: Draft[]; lines: LineDraft[] },
  tally: Tally,
): PlaceDraft[] {
  const starts = [...places, ...areas].filter(isWinterStart).map(centerOf);
  const startIndex = new PointIndex(starts, (start) => start);
  const trails = new PackedLineIndex(lines.filter((line) => line.seasonLayer === 'winter'));
  const gatewayBusinesses = nearestBusinesses(places, starts);

  function servesWinter(place: PlaceDraft): boolean {
    if (place.source === 'osm' && place.kind === 'business') return gatewayBusinesses.has(place);
    const rangeM = usefulRangeM(place);
    if (rangeM === null) return true;
    const position = place.geometry.coordinates;
    return (
      startIndex.near(position, rangeM).length > 0 || trails.near(position, TRAILSIDE_M).length > 0
    );
  }

  const kept: PlaceDraft[] = [];
  for (const place of places) {
    if (servesWinter(place)) kept.push(place);
    else tally.drop(place.source, 'far from winter access');
  }
  return kept;
}

/** How near to winter access a facility must be. Null for a place that is a destination itself. */
function usefulRangeM({ source, kind, facilities, activities }: PlaceDraft): number | null {
  const isDestination =
    kind !== 'facility' || facilities.includes('cabin') || activities.length > 0;
  if (isDestination || source === 'curated') return null;
  if (source === 'osm') return TRAILSIDE_M;
  return facilities.includes('shelter') ? null : CAMPGROUND_M;
}

function nearestBusinesses(places: PlaceDraft[], starts: Position[]): Set<PlaceDraft> {
  const chosen = new Set<PlaceDraft>();
  for (const service of BUSINESS_SERVICES) {
    const offering = places.filter((place) => place.businessServices.includes(service));
    const index = new PointIndex(offering, (place) => place.geometry.coordinates);
    for (const start of starts) {
      const nearest = index.nearest(start, GATEWAY_M, NEAREST_OF_EACH_SERVICE);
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
