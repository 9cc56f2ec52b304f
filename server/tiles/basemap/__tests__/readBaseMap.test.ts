import path from 'node:path';
import { bboxPolygon } from '@turf/bbox-polygon';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { lineString, point } from '@turf/helpers';
import { writeRows } from '@/server/sources/writeRows';
import { readAll } from '@/test/support/sourceFolder';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { readBaseMap } from '../readBaseMap';

const HERE = [-121.5, 44];
const aLine = (tags) => lineString([HERE, [-121.4, 44]], tags);
const anArea = (properties, degrees = 0.01) =>
  bboxPolygon([-121.5, 44, -121.5 + degrees, 44 + degrees], { properties });

const risingNorthward = ([, lat]) => 1000 + (lat - 44) * 10_000;

async function read(source, rows) {
  const dir = temporaryFolder();
  await writeRows(path.join(dir, source, 'all.geojsonl.gz'), rows);
  return readAll(readBaseMap(dir, risingNorthward));
}

const isSea = (feature) => feature.properties.class === 'sea';

async function drawn(...rows) {
  return (await read('basemap', rows)).filter((feature) => !isSea(feature));
}

it.each([
  ['roads', 'primary', aLine({ highway: 'trunk' })],
  ['roads', 'minor', aLine({ highway: 'residential' })],
  ['water', 'stream', aLine({ waterway: 'stream' })],
  ['water', 'river', anArea({ natural: 'water', water: 'river' })],
  ['water', 'glacier', anArea({ natural: 'glacier' })],
  ['borders', 'state', aLine({ boundary: 'administrative', admin_level: '4' })],
  ['names', 'peak', point(HERE, { natural: 'volcano', name: 'Ash Cone' })],
])('fills the %s layer with the class %s', async (layer, className, row) => {
  expect(await drawn(row)).toMatchObject([{ layer, properties: { class: className } }]);
});

it('leaves out the rest of a full extract', async () => {
  const features = await drawn(
    aLine({ highway: 'footway' }),
    aLine({ aerialway: 'zip_line' }),
    aLine({ boundary: 'administrative', admin_level: '8' }),
    anArea({ building: 'yes' }),
    point(HERE, { natural: 'peak' }),
  );

  expect(features).toEqual([]);
});

it('draws a roundabout once, though an export holds it as a line and as an area', async () => {
  expect(await drawn(aLine({ highway: 'primary' }), anArea({ highway: 'primary' }))).toHaveLength(
    1,
  );
});

it('keeps the first number of a road that carries two routes', async () => {
  const [road] = await drawn(aLine({ highway: 'trunk', ref: 'US 20;OR 126' }));

  expect(road.properties.ref).toBe('US 20');
});

it('shows a large lake from further out than a pond', async () => {
  const [lake, pond] = await drawn(
    anArea({ natural: 'water' }, 0.1),
    anArea({ natural: 'water' }, 0.0001),
  );

  expect([lake.minZoom, pond.minZoom]).toEqual([5, 11]);
});

it('labels a named lake', async () => {
  const [, label] = await drawn(anArea({ natural: 'water', name: 'Cold Lake' }));

  expect(label).toMatchObject({ layer: 'names', properties: { class: 'lake', name: 'Cold Lake' } });
});

it('ranks the larger of two cities first', async () => {
  const [suburb, city] = await drawn(
    point(HERE, { place: 'city', name: 'Suburb', population: '110000' }),
    point(HERE, { place: 'city', name: 'Metropolis', population: '730,000' }),
  );

  expect(city.properties.rank).toBeLessThan(suburb.properties.rank);
});

it('ranks the higher of two peaks first', async () => {
  const [shoulder, summit] = await drawn(
    point(HERE, { natural: 'peak', name: 'Shoulder' }),
    point([-121.5, 44.01], { natural: 'peak', name: 'Summit' }),
  );

  expect(summit.properties.rank).toBeLessThan(shoulder.properties.rank);
});

it('ranks a mountain before a bump on its own summit', async () => {
  const [bump, mountain] = await drawn(
    point(HERE, { natural: 'peak', name: 'Rim Peak' }),
    point(HERE, { natural: 'peak', name: 'Mount Ash' }),
  );

  expect(mountain.properties.rank).toBeLessThan(bump.properties.rank);
});

describe('the sea', () => {
  const shores = [bboxPolygon([-123, 44, -122, 45]), bboxPolygon([-121, 44, -120, 45])];

  it.each([
    ['fills what the land leaves out', [-121.5, 44.5], true],
    ['stays off the land', [-122.5, 44.5], false],
    ['goes on into the Pacific', [-135, 40], true],
    ['stays off the states beyond the land that was given', [-116, 39], false],
  ])('%s', async (_, position, isWet) => {
    const sea = (await read('land', shores)).find(isSea);

    expect(booleanPointInPolygon(position, sea.geometry)).toBe(isWet);
  });
});
