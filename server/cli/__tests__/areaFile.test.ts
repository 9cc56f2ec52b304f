import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { feature, featureCollection, point } from '@turf/helpers';
import { bboxOf } from '@/common/bbox';
import { aTrail } from '@/test/builders/feed';
import { rectangle } from '@/test/builders/orders';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { readAreaFile } from '../areaFile';

const BOUNDS = [-121.6, 43.9, -121.5, 44];
const AREA = rectangle(BOUNDS);
const json = JSON.stringify;

const read = (file, warn = jest.fn()) => readAreaFile(file, warn);

function aFileWith(contents) {
  const file = path.join(temporaryFolder(), 'area.geojson');
  writeFileSync(file, contents);
  return file;
}

it.each([
  ['a bare polygon', json(AREA)],
  ['a feature', json(feature(AREA))],
  ['a collection with a marker in it', json(featureCollection([point([-120, 45]), feature(AREA)]))],
  ['one feature a line', `${json(point([-120, 45]))}\r\n${json(feature(AREA))}\r\n`],
  ['a file with a byte-order mark', `\ufeff${json(AREA)}`],
  ['a UTF-16 file', Buffer.from(`\ufeff${json(AREA)}`, 'utf16le')],
  ['a ring that was left open', json({ ...AREA, coordinates: [AREA.coordinates[0].slice(0, -1)] })],
])('reads %s', (_what, contents) => {
  expect(bboxOf(read(aFileWith(contents)))).toEqual(BOUNDS);
});

it('joins polygons that overlap, leaving no hole where they do', () => {
  const both = featureCollection([
    feature(AREA),
    feature(rectangle([-121.55, 43.95, -121.4, 44.1])),
  ]);

  const area = read(aFileWith(json(both)));

  expect(area).toEqual({ type: 'Polygon', coordinates: [expect.any(Array)] });
});

it.each([
  ['KML', '<kml></kml>', 'is not GeoJSON'],
  ['a file with only a point', json(point([-121.5, 44])), 'holds no polygon'],
  ['latitude before longitude', json(rectangle([43.9, -121.6, 44, -121.5])), 'longitude and then'],
  ['an area in Colorado', json(rectangle([-106, 39, -105, 40])), 'outside every region'],
])('names the cause when given %s', (_what, contents, cause) => {
  expect(() => read(aFileWith(contents))).toThrow(cause);
});

it.each([
  ['lines', aTrail().geometry],
  ['points', point([-121.5, 44]).geometry],
])('warns that the %s beside its polygons close nothing', (_what, shape) => {
  const mixed = { type: 'GeometryCollection', geometries: [AREA, shape] };
  const warn = jest.fn();

  read(aFileWith(json(mixed)), warn);

  expect(warn).toHaveBeenCalledWith(expect.stringContaining('close nothing'));
});

it('names a file that is not there', () => {
  expect(() => read(path.join(temporaryFolder(), 'fire.json'))).toThrow(/no file .*fire.json/);
});

it('refuses a file over the limit', () => {
  const file = aFileWith('');
  truncateSync(file, 21_000_000);

  expect(() => read(file)).toThrow('over 20 MB');
});
