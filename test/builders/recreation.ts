import type { State } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';
import { officialPlaces } from '@/server/improve/places/officialPlaces';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import { Tally } from '@/server/sources/tally';
import { at } from './shapes';

/** A sno-park in the site list that says nothing of itself. */
export function aSite(values: Partial<RecreationRecord> = {}): RecreationRecord {
  return {
    source: 'usfs-sites',
    name: 'MARTEN',
    position: at(0, 500),
    listedAs: 'snopark',
    listedSports: [],
    descriptionHtml: '',
    feesHtml: '',
    rulesHtml: '',
    amenities: '',
    openSeason: '',
    chargesFee: false,
    forestName: '',
    webPage: '',
    ...values,
  };
}

/** The twin of `aSite` among the recreation areas. */
export function aRecreationArea(values: Partial<RecreationRecord> = {}): RecreationRecord {
  return aSite({
    source: 'usfs-recreation-areas',
    name: 'Marten Sno-Park',
    listedAs: 'other',
    ...values,
  });
}

type Surroundings = { state?: State; ways?: LineDraft[]; known?: PlaceDraft[]; tally?: Tally };

/** What the import makes of these records, in Oregon unless told otherwise. */
export function placesFrom(
  records: RecreationRecord[],
  { state = 'OR', ways = [], known = [], tally = new Tally() }: Surroundings = {},
): PlaceDraft[] {
  return officialPlaces(
    records,
    { ways: new PackedLineIndex(ways), stateAt: () => state, known },
    tally,
  );
}

export function placeFrom(values: Partial<RecreationRecord>, state?: State): PlaceDraft {
  return placesFrom([aSite(values)], { state })[0];
}
