import { bboxCenter, bboxOf } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import { isAccessKind } from '@/common/vocabulary';
import type { KnownPlace } from '@/server/improve/draft';
import { PointIndex } from '@/server/improve/geometry/PointIndex';
import { type Listing, RENAMED_SNO_PARK_M, SAME_SPOT_M, sameNameReachM } from './listings';
import { coreWords, isLikeName, isSameName, nameWords } from './nameWords';
import { KINDS } from './placeRole';

export type LocatedPlace = { listings: Listing[]; position: Position };

const MAX_NAME_LENGTH = 24;
/** The end of an id made here, and not by another source or the operator. */
export const OFFICIAL_PLACE_ID = /-\d+n\d+w(-\d+)?$/;

/**
 * The id of each place, such as "snopark-kapka-43n121w". The two lists share no key, so an id is
 * made of what they agree on: the role, the core of the name and the whole degrees. When even those
 * change, a place that an earlier import knew keeps the id that it had.
 */
export function placeIds(places: LocatedPlace[], known: KnownPlace[]): Map<LocatedPlace, string> {
  const inOrder = [...places].sort((a, b) => sortKey(a).localeCompare(sortKey(b), 'en'));
  const ids = new Map<LocatedPlace, string>();
  const taken = new Set<string>();
  const offer = (place: LocatedPlace, id: string): void => {
    if (ids.has(place) || taken.has(id)) return;
    ids.set(place, id);
    taken.add(id);
  };

  for (const { place, id } of formerIds(inOrder, known)) offer(place, id);
  for (const place of inOrder) {
    const fullId = idOf(place, nameWords);
    offer(place, idOf(place, coreWords));
    offer(place, fullId);
    for (let count = 2; !ids.has(place); count++) offer(place, `${fullId}-${count}`);
  }
  return ids;
}

function idOf(
  { listings: [lead], position }: LocatedPlace,
  wordsOf: (name: string) => string[],
): string {
  const [west, north] = position.map((degrees) => Math.trunc(Math.abs(degrees)));
  const name = wordsOf(lead.name).join('').slice(0, MAX_NAME_LENGTH);
  return `${lead.role.replace('_', '')}-${name}-${north}n${west}w`;
}

function sortKey({ listings: [lead], position }: LocatedPlace): string {
  return `${nameWords(lead.name).join(' ')} ${position}`;
}

/** Every known id that a place could have had, the surest matches first. */
function formerIds(
  places: LocatedPlace[],
  known: KnownPlace[],
): { place: LocatedPlace; id: string }[] {
  const index = new PointIndex(
    known.filter(({ id }) => OFFICIAL_PLACE_ID.test(id)),
    (point) => bboxCenter(bboxOf(point.geometry)),
  );
  const matches = places.flatMap((place) =>
    index
      .near(place.position, sameNameReachM(place.listings[0]))
      .filter(({ item, distanceM }) => couldBe(place, item, distanceM))
      .map(({ item, distanceM }) => ({
        place,
        id: item.id,
        distanceM,
        isRenamed: item.name !== place.listings[0].name,
      })),
  );
  return matches.sort(
    (a, b) => Number(a.isRenamed) - Number(b.isRenamed) || a.distanceM - b.distanceM,
  );
}

function couldBe({ listings }: LocatedPlace, point: KnownPlace, distanceM: number): boolean {
  const kind = KINDS[listings[0].role];
  const areSnoParks = kind === 'snopark' && point.kind === 'snopark';
  const isSameSpot = distanceM <= (areSnoParks ? RENAMED_SNO_PARK_M : SAME_SPOT_M);
  const hasSameName = listings.some(({ name }) => isSameName(name, point.name));
  if (kind === point.kind) return isSameSpot || hasSameName;
  // One list's sno-park is the other's trailhead.
  const areLots = isAccessKind(kind) && isAccessKind(point.kind);
  return areLots && isSameSpot && listings.some(({ name }) => isLikeName(name, point.name));
}
