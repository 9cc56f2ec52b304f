import type { RecreationRecord } from '@/server/sources/recreationRecord';
import { groupTwins } from './groupTwins';
import { isLikeName, isSameName } from './nameWords';
import { type Role, ROLES } from './placeRole';

/** A Forest Service record that the map has a use for. */
export type Listing = { record: RecreationRecord; role: Role; name: string };

/** The two lists put one sno-park as much as 2.6 km apart. */
export const SAME_NAME_M = 3000;
export const LIKE_NAME_M = 500;
/** Different lots lie as little as 75 m apart. */
const SAME_SPOT_M = 60;

/** Only roles of one family can be the same place. */
const FAMILIES: Record<Role, string> = {
  snopark: 'lot',
  trailhead: 'lot',
  snow_play: 'lot',
  winter_site: 'lot',
  ski_area: 'ski area',
  rental_cabin: 'building',
  shelter: 'building',
  resort: 'building',
  campground: 'campground',
};

/** The listings of each place, the one that names it first, whatever order the rows came in. */
export function groupListings(listings: Listing[]): Listing[][] {
  return groupTwins([...listings].sort(byPrecedence), {
    positionOf: ({ record }) => record.position,
    reachM: () => SAME_NAME_M,
    areTwins,
  });
}

function areTwins(listing: Listing, other: Listing, distanceM: number): boolean {
  if (FAMILIES[listing.role] !== FAMILIES[other.role]) return false;
  const isSameRole = listing.role === other.role;
  if (isSameName(listing.name, other.name)) return isSameRole || distanceM <= LIKE_NAME_M;
  if (isLikeName(listing.name, other.name)) return distanceM <= LIKE_NAME_M;
  return isSameRole && listing.record.source !== other.record.source && distanceM <= SAME_SPOT_M;
}

/** The recreation areas sort before the sites, and theirs are the names meant for the public. */
function byPrecedence(a: Listing, b: Listing): number {
  const textOf = ({ record }: Listing): string =>
    [record.source, record.name, record.position, record.descriptionHtml.length].join(' ');
  return ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || textOf(a).localeCompare(textOf(b), 'en');
}
