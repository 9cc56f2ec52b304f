import type { StateAt } from '@/server/improve/geometry/stateFinder';
import { isSummerOnly } from '@/server/improve/prose/summerOnly';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import type { Tally } from '@/server/sources/tally';
import { bestPosition, type Ways } from './bestPosition';
import { describePlace } from './describePlace';
import { groupListings, type Listing } from './listings';
import type { PlaceDraft } from './placeDraft';
import { placeIdMaker } from './placeIds';
import { placeName } from './placeName';
import { isLodging, roleOf } from './placeRole';

/** An inventory number such as "RR1190RD-006", or only "Parking Area". */
const NO_NAME = /^[A-Z]*\d+[A-Z]*[-_]\d+[A-Z]?$|^parking area/i;

type Surroundings = { ways: Ways; stateAt: StateAt };

/** The Forest Service's places, each once. */
export function officialPlaces(
  records: RecreationRecord[],
  { ways, stateAt }: Surroundings,
  tally: Tally,
): PlaceDraft[] {
  const idOf = placeIdMaker();
  const groups = groupListings(records.flatMap((record) => toListing(record, tally) ?? []));
  return openInWinter(groups, tally).map((listings) => {
    const [lead, ...twins] = listings;
    for (const { record } of twins) tally.drop(record.source, 'merged with its twin');
    // A sno-park takes no position from the summer trailhead that shares its name.
    const ofLeadRole = listings.filter(({ role }) => role === lead.role);
    const position = bestPosition(
      ofLeadRole.map(({ record }) => record.position),
      ways,
    );
    return describePlace({ id: idOf(lead), listings, position, state: stateAt(position) });
  });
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
  const isShut = (listings: Listing[]): boolean =>
    listings.some(({ role, record }) => isLodging(role) && isSummerOnly(record.openSeason));
  for (const { record } of groups.filter(isShut).flat())
    tally.drop(record.source, 'not open in winter');
  return groups.filter((listings) => !isShut(listings));
}
