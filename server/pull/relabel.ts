import { feature, multiLineString, point } from '@turf/helpers';
import { coordAll } from '@turf/meta';
import { areaGeometrySchema, positionSchema } from '@/common/geometry';
import { polygonsOf } from '@/server/improve/geometry/polygons';
import type { GeoJsonRow } from '@/server/sources/writeRows';

/** Gives a government record the OpenStreetMap tags that the base map reads. Null leaves it out. */
export type Relabel = (row: GeoJsonRow) => GeoJsonRow | null;

/** The Census Bureau spells routes "I- 90", "US Hwy 97", and "State Hwy 58" or "State Rte 20". */
const ROUTES = [
  { spelling: /^I- ?(\d+)/, prefix: 'I', highway: 'motorway' },
  { spelling: /\bUS Hwy (\d+)/, prefix: 'US', highway: 'trunk' },
  { spelling: /\bState (?:Hwy|Rte) (\d+)/, prefix: 'SR', highway: 'primary' },
];

export const asHighway: Relabel = ({ geometry, properties }) => {
  const name: string = properties?.NAME ?? '';
  for (const { spelling, prefix, highway } of ROUTES) {
    const number = spelling.exec(name)?.[1];
    if (number) return feature(geometry, { highway, ref: `${prefix} ${number}` });
  }
  return feature(geometry, { highway: 'primary', name });
};

/** By the Census Bureau's feature class code. */
const WATER_TAGS: Partial<Record<string, object>> = {
  H2030: { natural: 'water', water: 'lake' },
  H2040: { natural: 'water', water: 'reservoir' },
  H2051: { place: 'sea' },
  H2053: { place: 'sea' },
  H2081: { natural: 'glacier' },
  H3010: { natural: 'water', water: 'river' },
};

export const asWater: Relabel = ({ geometry, properties }) => {
  const tags = WATER_TAGS[properties?.MTFCC];
  return tags ? feature(geometry, { ...tags, name: waterName(properties?.NAME) }) : null;
};

export const asRiver: Relabel = ({ geometry, properties }) =>
  feature(geometry, { waterway: 'river', name: waterName(properties?.NAME) });

const WATER_WORDS = new Map([
  ['Crk', 'Creek'],
  ['Frk', 'Fork'],
  ['Lk', 'Lake'],
  ['Lks', 'Lakes'],
  ['Resr', 'Reservoir'],
  ['Riv', 'River'],
]);

function waterName(name?: string | null): string | undefined {
  return name?.replace(/\w+/g, (word) => WATER_WORDS.get(word) ?? word);
}

/** The fewest people for each class. They are low, because the mountains' towns are small. */
const TOWN_SIZES = [
  { place: 'city', people: 50_000 },
  { place: 'town', people: 2_500 },
  { place: 'village', people: 200 },
];

export const asTown: Relabel = ({ properties }) => {
  const { BASENAME: name, POP100: population, INTPTLON: lon, INTPTLAT: lat } = properties ?? {};
  const position = positionSchema.safeParse([parseFloat(lon), parseFloat(lat)]).data;
  const place = TOWN_SIZES.find(({ people }) => population >= people)?.place ?? 'hamlet';
  return position ? point(position, { place, name, population }) : null;
};

export const asPeakOrPass: Relabel = ({ geometry, properties }) => {
  // A name on the edge of two map sheets has a point in each.
  const [position] = geometry ? coordAll(geometry) : [];
  const natural = properties?.gaz_featureclass === 'Gap' ? 'saddle' : 'peak';
  return position ? point(position, { natural, name: properties?.gaz_name }) : null;
};

export const asBorder: Relabel = ({ geometry }) => {
  const outline = areaGeometrySchema.safeParse(geometry).data;
  const tags = { boundary: 'administrative', admin_level: '4' };
  return outline ? multiLineString(polygonsOf(outline).flat(), tags) : null;
};
