import type { KnownPlace } from '@/server/improve/draft';
import type { StateAt } from '@/server/improve/geometry/stateFinder';
import { isRentedOnlyInSummer } from '@/server/improve/prose/outOfUse';
import { coversWinter, isSummerOnly } from '@/server/improve/prose/summerOnly';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import type { Tally } from '@/server/sources/tally';
import { bestPosition, type Ways } from './bestPosition';
import { describePlace } from './describePlace';
import { dossierOf } from './dossier';
import { groupListings, type Listing, ownListings } from './listings';
import type { PlaceDraft } from './placeDraft';
import { type LocatedPlace, placeIds } from './placeIds';
import { placeName } from './placeName';
import { isLodging, roleOf } from './placeRole';

/** An inventory number such as "RR1190RD-006", or only "Parking Area". */
const NO_NAME = /^[A-Z]*\d+[A-Z]*[-_]\d+[A-Z]?$|^[A-Z]+\d+RD_|^parking area/i;

type Surroundings = { ways: Ways; stateAt: StateAt; known: KnownPlace[] };

/** The Forest Service's places, each once. */
export function officialPlaces(
  records: RecreationRecord[],
  { ways, stateAt, known }: Surroundings,
  tally: Tally,
): PlaceDraft[] {
  const listings = records.flatMap((record) => toListing(record, tally) ?? []);
  const groups = openInWinter(groupListings(listings), tally);
  for (const { record } of groups.flatMap((group) => group.slice(1))) {
    tally.drop(record.source, 'merged with its twin');
  }
  const ids = placeIds(
    groups.map((group) => locate(group, ways)),
    known,
  );
  return [...ids]
    .map(([place, id]) => describePlace(id, place, stateAt(place.position)))
    .sort((a, b) => a.id.localeCompare(b.id, 'en'));
}

function locate(listings: Listing[], ways: Ways): LocatedPlace {
  const positions = ownListings(listings).map(({ record }) => record.position);
  return { listings, position: bestPosition(positions, ways) };
}

function toListing(record: RecreationRecord, tally: Tally): Listing | null {
  const role = roleOf(record);
  if (typeof role !== 'string') tally.drop(record.source, role.dropped);
  else if (NO_NAME.test(record.name)) tally.drop(record.source, 'no name');
  else return { record, role, name: placeName(record, role) };
  return null;
}

/** Often only one of the two lists gives a cabin's season, so this waits until they are merged. */
function openInWinter(groups: Listing[][], tally: Tally): Listing[][] {
  for (const { record } of groups.filter(isSummerLodging).flat())
    tally.drop(record.source, 'not open in winter');
  return groups.filter((listings) => !isSummerLodging(listings));
}

function isSummerLodging(listings: Listing[]): boolean {
  const lodgings = listings.filter(({ role }) => isLodging(role));
  if (lodgings.length === 0) return false;
  const seasons = lodgings.map(({ record }) => record.openSeason);
  if (seasons.some(isSummerOnly)) return true;
  return !seasons.some(coversWinter) && isRentedOnlyInSummer(dossierOf(lodgings).description);
}
