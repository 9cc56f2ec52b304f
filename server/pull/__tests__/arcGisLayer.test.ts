import { readdirSync } from 'node:fs';
import path from 'node:path';
import { feature, point } from '@turf/helpers';
import express from 'express';
import { writeRows } from '@/server/sources/writeRows';
import { fakeArcGisLayer } from '@/test/fakes/fakeArcGisLayer';
import { namesIn, pullFrom } from '@/test/support/pullFrom';
import { temporaryFolder } from '@/test/support/temporaryFolder';

const NAMES = [...'abcdefghij'];
const ROWS = NAMES.map((name, id) => point([-121, 44], { name }, { id: id + 1 }));

let dir;
beforeEach(async () => {
  dir = temporaryFolder();
  await writeRows(path.join(dir, 'usfs-roads/all.geojsonl.gz'), [feature(null, { name: 'old' })]);
});

function pullRoads(options, rows = ROWS) {
  const layer = fakeArcGisLayer(rows, { maxRecordCount: 4, ...options });
  return pullFrom(express().use('/EDW_MVUM_01/MapServer/1', layer), dir, ['usfs-roads']);
}

/** Misbehaves on the second page only. */
function once(misbehave) {
  let pages = 0;
  return (page, _query, response) => (++pages === 2 ? misbehave(response) : page);
}

const withFlagInProperties = ({ features, exceededTransferLimit }) => ({
  features,
  properties: { exceededTransferLimit },
});

const cutToOneRow = ({ features }) => ({
  features: features.slice(0, 1),
  exceededTransferLimit: features.length > 1,
});

const afterAnEmptyPage = (_page, query) =>
  query.resultOffset === '0' ? { features: [], exceededTransferLimit: true } : { features: ROWS };

const onlySingleRows = (page, query) =>
  query.resultRecordCount === '1' ? page : { error: { code: 500 } };

it.each([
  ['caps its pages', {}],
  ['ignores the offset', { ignoresOffset: true }],
  ['says under `properties` that there is more', { answerPage: withFlagInProperties }],
  ['sends short pages', { answerPage: cutToOneRow }],
  ['sends an empty page that is not the last', { answerPage: afterAnEmptyPage }],
  ['fails on all but the smallest pages', { answerPage: onlySingleRows }],
  ['sends an error inside a 200', { answerPage: once(() => ({ error: { code: 429 } })) }],
  ['sends a web page inside a 200', { answerPage: once(() => '<html>Busy</html>') }],
  ['sends half a page', { answerPage: once(() => '{"features":[') }],
  ['answers 503', { answerPage: once((response) => void response.status(503)) }],
  ['drops the connection', { answerPage: once((response) => void response.destroy()) }],
])('gets every row once from a layer that %s', async (_, options) => {
  await pullRoads(options);

  expect(await namesIn(dir, 'usfs-roads')).toEqual(NAMES);
});

it('keeps a row that has no geometry', async () => {
  await pullRoads({}, [feature(null, { name: 'nowhere' })]);

  expect(await namesIn(dir, 'usfs-roads')).toEqual(['nowhere']);
});

it.each([
  ['has 10 rows but sent 4', ({ features }) => ({ features })],
  [
    'keeps sending the same page',
    () => ({ features: [{ ...ROWS[0], id: 1 }], exceededTransferLimit: true }),
  ],
  ['keeps sending empty pages', () => ({ features: [], exceededTransferLimit: true })],
  ['answered 499 Token required', () => ({ error: { code: 499, message: 'Token required' } })],
  ['answered with a web page', () => '<html>Sign in</html>'],
])('keeps the old file, and says so, when the layer %s', async (message, answerPage) => {
  await expect(pullRoads({ answerPage })).rejects.toThrow(message);

  expect(await namesIn(dir, 'usfs-roads')).toEqual(['old']);
  expect(readdirSync(path.join(dir, 'usfs-roads'))).toEqual(['all.geojsonl.gz']);
});

it('keeps the old file when the layer has been emptied', async () => {
  await expect(pullRoads({}, [])).rejects.toThrow('has no rows');

  expect(await namesIn(dir, 'usfs-roads')).toEqual(['old']);
});
