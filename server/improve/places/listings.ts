import type { RecreationRecord } from '@/server/sources/recreationRecord';
import { groupTwins } from './groupTwins';
import { isLikeName, isSameName } from './nameWords';
import { type Role, ROLES, SNOW_PLAY_WORD } from './placeRole';

/** A Forest Service record that the map has a use for. */
export type Listing = { record: RecreationRecord; role: Role; name: string };

/** The two lists put one place as much as 2.6 km apart. */
export const SAME_NAME_M = 3000;
/** A district has one sno-park of a name, so two this near are one with a mistyped position. */
const SAME_SNO_PARK_NAME_M = 25_000;
/** Names that only share their first words need the position to agree too. */
const LIKE_NAME_M = 500;
/** A sno-park and a summer trailhead of its name are one lot only when this near. */
const SAME_LOT_M = 250;
/** Different lots lie as little as 75 m apart. */
export const SAME_SPOT_M = 60;
/** Two sno-parks this near, each missing from the other's list, are one under two names. */
export const RENAMED_SNO_PARK_M = 1000;

/** Only roles of one family can be the same place. */
const FAMILIES: Role[][] = [
  ['snopark', 'trailhead', 'winter_start', 'snow_play', 'winter_site'],
  ['rental_cabin', 'shelter', 'resort'],
];

/** The listings of each place, the one that names it first, whatever order the rows came in. */
export function groupListings(listings: Listing[]): Listing[][] {
  const byName = groupTwins([...listings].sort(byPrecedence), {
    positionOf: ({ record }) => record.position,
    reachM: sameNameReachM,
    areTwins,
  });
  const withRenamed = groupTwins(byName, {
    positionOf: ([{ record }]) => record.position,
    reachM: () => RENAMED_SNO_PARK_M,
    areTwins: isRenamedSnoPark,
  });
  return withRenamed.map((groups) => groups.flat());
}

export function sameNameReachM({ role }: Listing): number {
  return role === 'snopark' ? SAME_SNO_PARK_NAME_M : SAME_NAME_M;
}

/** A sledding hill often has a lot of its own, beside the main sno-park of the same name. */
function isSnowPlayLot({ role, name }: Listing): boolean {
  return role === 'snopark' && SNOW_PLAY_WORD.test(name);
}

/** The listings of the place itself, without those of a summer trailhead that shares its lot. */
export function ownListings(listings: Listing[]): Listing[] {
  const [lead] = listings;
  const withRole = (role: Role): Listing[] => listings.filter((listing) => listing.role === role);
  // The hill comes first, because the lists give its lot the main lot's position.
  return [...(isSnowPlayLot(lead) ? withRole('snow_play') : []), ...withRole(lead.role)];
}

function areTwins(listing: Listing, lead: Listing, distanceM: number): boolean {
  const hasSameName = isSameName(listing.name, lead.name);
  const hasLikeName = hasSameName || isLikeName(listing.name, lead.name);
  const isSameList = listing.record.source === lead.record.source;

  if (isSnowPlayLot(listing) || isSnowPlayLot(lead)) {
    return hasSameName && [listing, lead].every(({ name }) => SNOW_PLAY_WORD.test(name));
  }
  if (listing.role !== lead.role) {
    if (!areOneFamily(listing.role, lead.role)) return false;
    // A lot's sledding hill or riding area may have a record of its own, at the lot's position.
    if (listing.role === 'winter_start' && distanceM <= SAME_SPOT_M) return true;
    return hasLikeName && distanceM <= (hasSameName ? LIKE_NAME_M : SAME_LOT_M);
  }
  // One list gives the two ends of a trail one name, and neighbouring cabins one position.
  if (isSameList && listing.role !== 'snopark') {
    return hasSameName && distanceM <= LIKE_NAME_M;
  }
  if (hasSameName || distanceM <= SAME_SPOT_M) return true;
  return hasLikeName && !isSameList && distanceM <= LIKE_NAME_M;
}

function areOneFamily(role: Role, other: Role): boolean {
  return FAMILIES.some((roles) => roles.includes(role) && roles.includes(other));
}

function isRenamedSnoPark(group: Listing[], other: Listing[]): boolean {
  const [lists, otherLists] = [group, other].map((listings) =>
    ownListings(listings).map(({ record }) => record.source),
  );
  const areSnoParks = group[0].role === 'snopark' && other[0].role === 'snopark';
  return areSnoParks && !lists.some((list) => otherLists.includes(list));
}

/** By role, then the recreation areas, whose names are meant for the public, then the fuller record. */
function byPrecedence(a: Listing, b: Listing): number {
  return (
    ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
    a.record.source.localeCompare(b.record.source, 'en') ||
    b.record.descriptionHtml.length - a.record.descriptionHtml.length ||
    JSON.stringify(a.record).localeCompare(JSON.stringify(b.record), 'en')
  );
}
