import type { RecreationRecord } from '@/server/sources/recreationRecord';
import { groupTwins } from './groupTwins';
import { isLikeName, isSameName } from './nameWords';
import { type Role, ROLES } from './placeRole';

/** A Forest Service record that the map has a use for. */
export type Listing = { record: RecreationRecord; role: Role; name: string };

/** The two lists put one place as much as 2.6 km apart. */
export const SAME_NAME_M = 3000;
/** A district has one sno-park of a name, so two this near are one with a mistyped position. */
const SAME_SNO_PARK_NAME_M = 25_000;
const LIKE_NAME_M = 500;
/** A sno-park and a summer trailhead of its name are one lot only when this near. */
const SAME_LOT_M = 250;
/** Different lots lie as little as 75 m apart. */
const SAME_SPOT_M = 60;
/** Two sno-parks this near, each missing from the other's list, are one under two names. */
const RENAMED_SNO_PARK_M = 750;

/** Only roles of one family can be the same place. */
const FAMILIES: Role[][] = [
  ['snopark', 'trailhead', 'winter_start', 'snow_play', 'winter_site'],
  ['rental_cabin', 'shelter', 'resort'],
];

/** The listings of each place, the one that names it first, whatever order the rows came in. */
export function groupListings(listings: Listing[]): Listing[][] {
  const byName = groupTwins([...listings].sort(byPrecedence), {
    positionOf: ({ record }) => record.position,
    reachM: ({ role }) => (role === 'snopark' ? SAME_SNO_PARK_NAME_M : SAME_NAME_M),
    areTwins,
  });
  const withRenamed = groupTwins(byName, {
    positionOf: ([{ record }]) => record.position,
    reachM: () => RENAMED_SNO_PARK_M,
    areTwins: isRenamedSnoPark,
  });
  return withRenamed.map((groups) => groups.flat());
}

function areTwins(listing: Listing, other: Listing, distanceM: number): boolean {
  const hasSameName = isSameName(listing.name, other.name);
  const hasLikeName = hasSameName || isLikeName(listing.name, other.name);
  if (listing.role !== other.role) {
    const isKin = FAMILIES.some(
      (roles) => roles.includes(listing.role) && roles.includes(other.role),
    );
    return isKin && hasLikeName && distanceM <= (hasSameName ? LIKE_NAME_M : SAME_LOT_M);
  }
  if (hasSameName) return true;
  // A list that gives two names means two places.
  if (listing.record.source === other.record.source) return false;
  return distanceM <= (hasLikeName ? LIKE_NAME_M : SAME_SPOT_M);
}

function isRenamedSnoPark(group: Listing[], other: Listing[]): boolean {
  const [lists, otherLists] = [group, other].map((listings) =>
    listings.filter(({ role }) => role === 'snopark').map(({ record }) => record.source),
  );
  const areSnoParks = lists.length > 0 && otherLists.length > 0;
  return areSnoParks && !lists.some((list) => otherLists.includes(list));
}

/** The recreation areas sort before the sites, and theirs are the names meant for the public. */
function byPrecedence(a: Listing, b: Listing): number {
  const textOf = ({ record }: Listing): string =>
    [record.source, record.name, record.position, record.descriptionHtml].join(' ');
  return ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || textOf(a).localeCompare(textOf(b), 'en');
}
