import { isAccessKind } from '@/common/vocabulary';
import type { KnownPlace } from '@/server/improve/draft';
import type { PlaceRow } from '@/server/sources/curated/placeRows';
import type { Tally } from '@/server/sources/tally';
import { absorb } from './absorb';
import { bestPosition, type Ways } from './bestPosition';
import { groupTwins } from './groupTwins';
import { SAME_NAME_M } from './listings';
import { isLikeName, isSameName } from './nameWords';
import type { PlaceDraft } from './placeDraft';

/** A fuel stop and its shop are mapped apart, and the chain's next branch may be a block away. */
const SAME_BUSINESS_M = 120;

/**
 * Merges the places that OpenStreetMap and the operator's sheet repeat. The earlier of two twins
 * keeps its name. It keeps its id too, unless only the other was on the map before.
 */
export function mergePlaces(
  places: PlaceDraft[],
  { ways, sheet, known }: { ways: Ways; sheet: PlaceRow[]; known: KnownPlace[] },
  tally: Tally,
): PlaceDraft[] {
  const hiddenIds = new Set(sheet.filter((row) => row.hidden).map((row) => row.id));
  const replaces = (place: PlaceDraft, earlier: PlaceDraft): boolean =>
    place.source === 'curated' && hiddenIds.has(earlier.id);
  const groups = groupTwins(places, {
    positionOf: (place) => place.geometry.coordinates,
    reachM,
    areTwins: (place, earlier) => areTwins(place, earlier) && !replaces(place, earlier),
  });
  const knownIds = new Set(known.map((place) => place.id));
  return groups.map((group) => {
    for (const twin of group.slice(1)) tally.drop(twin.source, 'merged with its twin');
    const coordinates = bestPosition(
      group.map((place) => place.geometry.coordinates),
      ways,
    );
    const { id } = group.find((place) => knownIds.has(place.id)) ?? group[0];
    return { ...group.reduce(absorb), id, geometry: { type: 'Point', coordinates } };
  });
}

function reachM({ kind, subkind }: PlaceDraft): number {
  return isAccessKind(kind) || subkind === 'ski_area' ? SAME_NAME_M : SAME_BUSINESS_M;
}

function areTwins(place: PlaceDraft, earlier: PlaceDraft): boolean {
  const isOfficial = place.source !== 'osm' && place.source !== 'curated';
  if (isOfficial || place.kind !== earlier.kind) return false;
  if (isSameName(place.name, earlier.name)) return true;
  // An operator who types "Elk Overflow" beside "Elk" means a second lot.
  return place.source === 'osm' && isLikeName(place.name, earlier.name);
}
