import type { StateOutline } from '@/common/about';
import { addedPlaces } from '@/server/improve/curated/addedPlaces';
import {
  type AreaDraft,
  type KnownPlace,
  type LineDraft,
  withInferred,
} from '@/server/improve/draft';
import { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';
import { type StateAt, stateFinder } from '@/server/improve/geometry/stateFinder';
import type { PlaceRow } from '@/server/sources/curated/placeRows';
import { readOsmPlaces } from '@/server/sources/osmPlaces';
import type { SourceFolder } from '@/server/sources/rows';
import { readStations } from '@/server/sources/snotelStations';
import { readRecreationAreas } from '@/server/sources/usfsRecreationAreas';
import { readSites } from '@/server/sources/usfsSites';
import { mergePlaces } from './mergePlaces';
import { officialPlaces } from './officialPlaces';
import { passByStateRule } from './ownPass';
import type { PlaceDraft } from './placeDraft';
import { placesThatServeWinter } from './servesWinter';
import { withFacilitiesAtLots } from './withFacilitiesAtLots';

type RestOfMap = {
  lines: LineDraft[];
  areas: AreaDraft[];
  events: PlaceDraft[];
  states: StateOutline[];
  sheet: PlaceRow[];
  /** The places of earlier imports, whose ids are kept. */
  known: KnownPlace[];
};

/** Every point on the map but the events, each once. */
export async function buildPlaces(folder: SourceFolder, map: RestOfMap): Promise<PlaceDraft[]> {
  const { tally } = folder;
  const ways = new PackedLineIndex(map.lines);
  const stateAt = stateFinder(map.states);

  const records = [...(await readRecreationAreas(folder)), ...(await readSites(folder))];
  const listed = [
    ...officialPlaces(records, { ways, stateAt, known: map.known }, tally),
    ...(await readStations(folder)),
    ...(await readOsmPlaces(folder)),
  ];
  const features = [...listed, ...map.lines, ...map.areas, ...map.events];
  const takenIds = new Set(features.map(({ id }) => id));
  const added = addedPlaces(map.sheet, takenIds, tally);
  const useful = placesThatServeWinter([...listed, ...added], map, tally);
  const places = mergePlaces(useful, { ways, sheet: map.sheet, known: map.known }, tally);
  return withFacilitiesAtLots(places).map((place) => withStatePermit(place, stateAt));
}

/** The state's rule also holds at the sno-parks that the operator adds. */
function withStatePermit(place: PlaceDraft, stateAt: StateAt): PlaceDraft {
  if (place.kind !== 'snopark' || place.passRequired !== null || place.noPassNeeded) return place;
  const pass = passByStateRule(stateAt(place.geometry.coordinates));
  return pass ? withInferred(place, 'passRequired', pass.passRequired) : place;
}
