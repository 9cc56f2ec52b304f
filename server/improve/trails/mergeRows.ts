import { groupBy } from '@/common/groupBy';
import { totalLengthM } from '@/common/lines/parts';
import { ACTIVITIES, type GroomingType } from '@/common/vocabulary';
import { PackedLine } from '@/server/improve/geometry/PackedLine';
import { chainParts } from '@/server/improve/geometry/chainParts';
import { lastingId } from '@/server/improve/lastingId';
import type { WayRow } from '@/server/sources/wayRow';

/** A whole road or trail. */
export type Way = WayRow & { id: string };

/**
 * What keeps rows of one key apart. Two districts may give different trails the same number, and a
 * season or a ban on snowmobiles must apply only to the stretch that has it. The usual case is
 * empty, so that its id stays the same when another stretch comes to differ.
 */
const DISTINCTIONS: ((row: WayRow) => string)[] = [
  (row) => row.name?.toUpperCase() ?? '',
  (row) => (row.snowmobileRule === 'prohibited' ? 'prohibited' : ''),
  (row) => (row.season ? (row.season.dates ?? 'seasonal') : ''),
  (row) => (row.season?.closedTo === 'everyone' ? 'everyone' : ''),
];

export function mergeRows(rows: WayRow[]): Way[] {
  const ways: Way[] = [];
  for (const [key, rowsOfKey] of groupBy(rows, (row) => `${row.source}/${row.key}`)) {
    // Only what differs enters the id, so that most ways keep theirs through a new name or season.
    const differences = DISTINCTIONS.filter((valueOf) => new Set(rowsOfKey.map(valueOf)).size > 1);
    const rowsById = groupBy(rowsOfKey, (row) => {
      const values = differences.map((valueOf) => valueOf(row)).filter((value) => value !== '');
      return lastingId(row.type === 'road' ? 'road' : 'trail', key, ...values);
    });
    for (const [id, stretches] of rowsById) ways.push(mergeStretches(id, stretches));
  }
  return ways;
}

function mergeStretches(id: string, stretches: WayRow[]): Way {
  const isAllowed = stretches.some((stretch) => stretch.snowmobileRule === 'allowed');
  return {
    ...stretches[0],
    id,
    snowmobileRule: isAllowed ? 'allowed' : stretches[0].snowmobileRule,
    geometry: new PackedLine(chainParts(stretches.map((stretch) => stretch.geometry))),
    activities: ACTIVITIES.filter((activity) =>
      stretches.some((stretch) => stretch.activities?.includes(activity)),
    ),
    groomingType: groomingOfLongest(stretches),
  };
}

function groomingOfLongest(stretches: WayRow[]): GroomingType | undefined {
  const longestFirst = stretches
    .filter((stretch) => stretch.groomingType !== undefined)
    .sort((a, b) => totalLengthM(b.geometry) - totalLengthM(a.geometry));
  return longestFirst.at(0)?.groomingType;
}
