import type { StateOutline } from '@/common/about';
import type { AreaGeometry, LineGeometry } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { addedPlaces } from '@/server/improve/curated/addedPlaces';
import type { Draft } from '@/server/improve/draft';
import { type StateAt, stateFinder } from '@/server/improve/geometry/stateFinder';
import type { PlaceRow } from '@/server/sources/curated/placeRows';
import { readOsmPlaces } from '@/server/sources/osmPlaces';
import type { SourceFolder } from '@/server/sources/rows';
import { readStations } from '@/server/sources/snotelStations';
import { readRecreationAreas } from '@/server/sources/usfsRecreationAreas';
import { readSites } from '@/server/sources/usfsSites';
import { mergePlaces } from './mergePlaces';
import { officialPlaces } from './officialPlaces';
import { outlinedSkiAreaTest } from './outlinedSkiAreas';
import { passByStateRule } from './ownPass';
import type { PlaceDraft } from './placeDraft';
import type { PublishedPoint } from './placeIds';
import { winterServiceTest } from './servesWinter';

type RestOfMap = {
  lines: Draft<LineGeometry>[];
  areas: Draft<AreaGeometry>[];
  states: StateOutline[];
  sheet: PlaceRow[];
  /** The points of the last import, whose ids are kept. */
  published?: PublishedPoint[];
};

/** Every point on the map but the events, each once. */
export async function buildPlaces(folder: SourceFolder, map: RestOfMap): Promise<PlaceDraft[]> {
  const { tally } = folder;
  const ways = new LineIndex(map.lines);
  const stateAt = stateFinder(map.states);

  const records = [...(await readRecreationAreas(folder)), ...(await readSites(folder))];
  const listed = [
    ...officialPlaces(records, { ways, stateAt, published: map.published ?? [] }, tally),
    ...(await readStations(folder)),
    ...(await readOsmPlaces(folder)),
  ];
  const knownIds = new Set([...listed, ...map.lines, ...map.areas].map(({ id }) => id));
  const added = addedPlaces(map.sheet, knownIds, tally);
  const places = mergePlaces([...listed, ...added], ways, tally);
  return worthShowing(places, map, folder).map((place) => withStatePermit(place, stateAt));
}

function worthShowing(
  places: PlaceDraft[],
  { lines, areas }: RestOfMap,
  { tally }: SourceFolder,
): PlaceDraft[] {
  const servesWinter = winterServiceTest(places, areas, lines);
  const isOutlined = outlinedSkiAreaTest(areas);
  const shown: PlaceDraft[] = [];
  for (const place of places) {
    if (isOutlined(place)) tally.drop(place.source, 'a ski area that has an outline');
    else if (!servesWinter(place)) tally.drop(place.source, 'far from winter access');
    else shown.push(place);
  }
  return shown;
}

function withStatePermit(place: PlaceDraft, stateAt: StateAt): PlaceDraft {
  if (place.kind !== 'snopark' || place.passRequired !== null || place.noPassNeeded) return place;
  return { ...place, ...passByStateRule(stateAt(place.geometry.coordinates)) };
}
