import { bboxCenter, bboxOf } from '@/common/bbox';
import { type Geometry, isLine, type PointGeometry } from '@/common/geometry';
import { roundPosition } from '@/common/lines/roundPosition';
import { EVERY_DAY } from '@/common/vocabulary';
import { type Draft, newDraft } from '@/server/improve/draft';
import { lastingId } from '@/server/improve/lastingId';
import { webPageLinks } from '@/server/improve/text/links';
import { remembered } from '@/server/remembered';
import { SOURCES } from './catalog';
import { daysOpenIn } from './openingHours';
import { isForVisitors, type TaggedPlace, taggedPlace } from './osmTags';
import { readRows, type SourceFolder, type SourceRow, textField } from './rows';

/** Businesses, toilets, shelters, rinks and hills. One mapped as an outline is put at its centre. */
export async function readOsmPlaces(folder: SourceFolder): Promise<Draft<PointGeometry>[]> {
  const places = new Map<string, Draft<PointGeometry>>();
  for await (const row of readRows(folder, 'osm')) {
    const tagged = taggedPlace(row);
    if (!tagged || isTrailOrOutline(row, tagged)) continue;
    const name = textField(row, 'name') ?? textField(row, 'brand') ?? tagged.name;
    if (!row.geometry) folder.tally.drop('osm', 'no position');
    else if (!name) folder.tally.drop('osm', 'place with no name');
    else if (!isForVisitors(row)) folder.tally.drop('osm', 'not for visitors');
    else {
      const place = toPlace(row, row.geometry, { ...tagged, name });
      // An export gives a building both as a line and as an area, and state files overlap.
      if (places.has(place.id)) folder.tally.drop('osm', 'listed twice');
      places.set(place.id, place);
    }
  }
  return [...places.values()].sort((a, b) => a.id.localeCompare(b.id, 'en'));
}

/** Sled runs are read as trails, and the outlines of ski areas as areas. */
function isTrailOrOutline(row: SourceRow, tagged: TaggedPlace): boolean {
  if (!row.geometry || row.geometry.type === 'Point') return false;
  const isPiste = isLine(row.geometry) && textField(row, 'piste:type') !== null;
  return isPiste || tagged.subkind === 'ski_area';
}

function toPlace(
  row: SourceRow,
  geometry: Geometry,
  tagged: TaggedPlace & { name: string },
): Draft<PointGeometry> {
  const coordinates = roundPosition(bboxCenter(bboxOf(geometry)));
  const key = row.id ?? textField(row, '@id') ?? `${tagged.name} ${coordinates}`;
  return newDraft({
    ...tagged,
    id: lastingId('place', key),
    geometry: { type: 'Point', coordinates },
    source: 'osm',
    daysOpen: daysOpenOf(row, tagged),
    manager: textField(row, 'operator') ?? '',
    links: webPageLinks(textField(row, 'website') ?? textField(row, 'contact:website') ?? ''),
    credit: SOURCES.osm.credit,
  });
}

const rememberedDaysOpenIn = remembered(daysOpenIn);

/** A trailside toilet or shelter with no hours is always open. Anything else is not known to be. */
function daysOpenOf(row: SourceRow, { kind }: TaggedPlace): number[] {
  const hours = textField(row, 'opening_hours');
  if (hours) return rememberedDaysOpenIn(hours) ?? [];
  return kind === 'facility' ? [...EVERY_DAY] : [];
}
