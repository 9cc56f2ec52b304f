import type { BusinessService } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';
import { type SourceRow, textField } from './rows';

/** What the tags make of a place. Its `name` is for one that has none of its own. */
export type TaggedPlace = Pick<Draft, 'kind'> &
  Partial<Pick<Draft, 'name' | 'subkind' | 'activities' | 'facilities' | 'businessServices'>>;

const SERVICE_TAGS: [BusinessService, string[]][] = [
  ['lodging', ['tourism=hotel,motel,guest_house,hostel,chalet', 'leisure=resort']],
  ['dining', ['amenity=restaurant,cafe,fast_food,pub,bar']],
  ['shopping', ['shop=convenience,supermarket,general,outdoor,sports,ski,snowmobile']],
  ['fuel', ['amenity=fuel']],
  ['rentals', ['amenity=ski_rental,snowmobile_rental', 'rental=ski,snowboard,snowshoe,snowmobile']],
];

const PLACE_TAGS: [TaggedPlace, string[]][] = [
  [{ kind: 'area', subkind: 'ski_area', activities: ['alpine_ski'] }, ['landuse=winter_sports']],
  [{ kind: 'area', name: 'Sledding Hill', activities: ['sledding'] }, ['piste:type=sled']],
  [
    { kind: 'area', name: 'Ice Rink', activities: ['ice_skate'] },
    ['leisure=ice_rink', 'piste:type=ice_skate'],
  ],
  [
    { kind: 'facility', name: 'Hut', facilities: ['cabin'], businessServices: ['lodging'] },
    ['tourism=alpine_hut'],
  ],
  [
    { kind: 'facility', name: 'Shelter', facilities: ['shelter'] },
    ['amenity=shelter', 'tourism=wilderness_hut'],
  ],
  [{ kind: 'facility', name: 'Bathroom', facilities: ['bathroom'] }, ['amenity=toilets']],
];

const NOT_FOR_VISITORS = [
  'access=private,no,members',
  'shelter_type=public_transport',
  'waterway=fuel',
];

/** Null when the tags describe nothing that the map shows as a place. */
export function taggedPlace(row: SourceRow): TaggedPlace | null {
  const [place] = PLACE_TAGS.find(([, tags]) => hasAny(row, tags)) ?? [];
  if (place) return place;
  const services = SERVICE_TAGS.filter(([, tags]) => hasAny(row, tags)).map(([service]) => service);
  return services.length > 0 ? { kind: 'business', businessServices: services } : null;
}

export function isForVisitors(row: SourceRow): boolean {
  return !hasAny(row, NOT_FOR_VISITORS);
}

/** A tag is written here as "key=one,other", and a row's own values are parted by semicolons. */
function hasAny(row: SourceRow, tags: string[]): boolean {
  return tags.some((tag) => {
    const [key, wanted] = tag.split('=');
    const values = textField(row, key)?.split(/\s*;\s*/) ?? [];
    return values.some((value) => wanted.split(',').includes(value));
  });
}
