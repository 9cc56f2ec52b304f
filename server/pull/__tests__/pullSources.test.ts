import { readdirSync } from 'node:fs';
import path from 'node:path';
import { feature } from '@turf/helpers';
import express from 'express';
import { geoTiffOf } from '@/dev/sample/geoTiff';
import { buildDataset } from '@/server/improve/buildDataset';
import { Tally } from '@/server/sources/tally';
import { writeRows } from '@/server/sources/writeRows';
import { buildTiles } from '@/server/tiles/buildTiles';
import { readBuiltTiles } from '@/server/tiles/builtTiles';
import { GROUND_M, HERE, fakePublishers } from '@/test/fakes/fakePublishers';
import { namesIn, pullFrom } from '@/test/support/pullFrom';
import { builtHeightAt, builtLayerAt } from '@/test/support/readTiles';
import { temporaryFolder } from '@/test/support/temporaryFolder';

let dir;
beforeEach(() => {
  dir = temporaryFolder();
});

const pull = (...sources) => pullFrom(fakePublishers(), dir, sources);
const putFile = (file, name) => writeRows(path.join(dir, file), [feature(null, { name })]);

function publishersAnswering(route, body) {
  return express()
    .use(route, (_request, response) => response.send(body))
    .use(fakePublishers());
}

describe('a pull into an empty folder', () => {
  it('gives the import its trails, places and stations', async () => {
    await pull();

    const { drafts } = await buildDataset({ dir, tally: new Tally() }, () => {});

    expect(drafts.map(({ name }) => name).sort()).toEqual([
      'Fir Loop',
      'Fir Sno-Park',
      'Fir WA SNOTEL',
    ]);
  });

  it('makes a usable map', async () => {
    const packsDir = temporaryFolder();
    const regions = [{ id: 'here', name: 'Here', bbox: [...HERE, ...HERE] }];
    await pull();

    await buildTiles({ sourcesDir: dir, packsDir, regions, onProgress: () => {} });

    const { tilesDir } = await readBuiltTiles(packsDir);
    const layer = (name) => builtLayerAt(tilesDir, HERE, name);
    expect(layer('roads')).toEqual([{ class: 'primary', ref: 'US 97' }]);
    expect(layer('water')).toEqual([{ class: 'lake', name: 'Fir Lake' }]);
    expect(
      layer('names')
        .map((label) => label.class)
        .sort(),
    ).toEqual(['lake', 'pass', 'town']);
    expect(await builtHeightAt(tilesDir, HERE)).toBe(GROUND_M);
  });
});

it('pulls only the sources that it is given', async () => {
  await pull('avalanche-zones');

  expect(readdirSync(dir)).toEqual(['avalanche-zones']);
});

it('lists the choices when given a source that it cannot pull', async () => {
  await expect(pull('osm')).rejects.toThrow(/"osm" cannot be pulled.*usfs-trails/);
});

it('saves the other sources when one fails', async () => {
  const publishers = publishersAnswering('/products', '<html>');

  const pulling = pullFrom(publishers, dir, ['avalanche-zones', 'snotel-stations']);

  await expect(pulling).rejects.toThrow('avalanche-zones: the service answered with a web page');
  expect(await namesIn(dir, 'snotel-stations')).toEqual(['Fir WA', 'Fir OR', 'Fir ID']);
});

it('joins the three layers of fire closures', async () => {
  await pull('usfs-fire-closures');

  expect(await namesIn(dir, 'usfs-fire-closures')).toEqual(['site', 'route', 'area']);
});

it.each([
  ['replaces its own last copy, even with no orders', 'all', []],
  ['removes an older copy of one state', 'id', []],
  ["keeps the operator's own orders", 'panhandle', ['before']],
])('%s', async (_, fileName, expected) => {
  await putFile(`usfs-forest-orders/${fileName}.geojsonl.gz`, 'before');

  await pull('usfs-forest-orders');

  expect(await namesIn(dir, 'usfs-forest-orders')).toEqual(expected);
});

it("adds nothing to the operator's own base map", async () => {
  await putFile('basemap/osm.geojsonl.gz', 'mine');

  await pull('basemap');

  expect(await namesIn(dir, 'basemap')).toEqual(['mine']);
});

it.each([
  ['an error', { error: { code: 500 } }],
  ['half an image', Buffer.from(geoTiffOf([-122, 43, -121, 44], 64, () => 1).slice(0, 9000))],
])('keeps no terrain when the service sends %s', async (_, body) => {
  const pulling = pullFrom(publishersAnswering('/3DEPElevation', body), dir, ['terrain']);

  await expect(pulling).rejects.toThrow('cannot be read as terrain');
  expect(readdirSync(path.join(dir, 'terrain'))).toEqual([]);
});

it('does not fetch terrain that it already has', async () => {
  await pull('terrain');

  await pullFrom(publishersAnswering('/3DEPElevation', 'down'), dir, ['terrain']);

  expect(readdirSync(path.join(dir, 'terrain'))).toEqual(['pulled-41-93.tif']);
});
