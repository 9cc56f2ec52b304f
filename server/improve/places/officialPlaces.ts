import type { StateAt } from '@/server/improve/geometry/stateFinder';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import type { Tally } from '@/server/sources/tally';
import { bestPosition, type Ways } from './bestPosition';
import { describePlace } from './describePlace';
import { groupListings, type Listing } from './listings';
import type { PlaceDraft } from './placeDraft';
import { placeIdMaker } from './placeIds';
import { placeName } from './placeName';
import { roleOf } from './placeRole';

/** An inventory number such as "RR1190RD-006", which no sign shows. */
const ONLY_A_CODE = /^[A-Z]*\d+[A-Z]*[-_]\d+[A-Z]?$/;

type Surroundings = { ways: Ways; stateAt: StateAt };

/** The Forest Service's places, each once. */
export function officialPlaces(
  records: RecreationRecord[],
  { ways, stateAt }: Surroundings,
  tally: Tally,
): PlaceDraft[] {
  const idOf = placeIdMaker();
  const groups = groupListings(records.flatMap((record) => toListing(record, tally) ?? []));
  return groups.map((listings) => {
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
  const role = ONLY_A_CODE.test(record.name) ? { dropped: 'no name' } : roleOf(record);
  if (typeof role === 'string') return { record, role, name: placeName(record, role) };
  tally.drop(record.source, role.dropped);
  return null;
}
