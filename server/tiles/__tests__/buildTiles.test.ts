import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { bboxPolygon } from '@turf/bbox-polygon';
import { point } from '@turf/helpers';
import { strFromU8, unzipSync } from 'fflate';
import { MAP_TILE_TEMPLATE, tilePath } from '@/common/tiles';
import { geoTiffOf } from '@/dev/sample/geoTiff';
import { writeRows } from '@/server/sources/writeRows';
import { builtHeightAt, builtLayerAt, decodeLayer, tileAt } from '@/test/support/readTiles';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { buildTiles } from '../buildTiles';
import { readBuiltTiles } from '../builtTiles';

const SUMMIT = [-121.7, 44];
const regions = [
  { id: 'west', name: 'West', bbox: [-121.72, 43.99, -121.68, 44.01] },
  { id: 'east', name: 'East', bbox: [-114.72, 43.99, -114.68, 44.01] },
];

let sourcesDir;
let packsDir;

function nameSummit(name) {
  const file = path.join(sourcesDir, 'basemap/names.geojsonl.gz');
  return writeRows(file, [point(SUMMIT, { natural: 'peak', name })]);
}

async function build(onProgress = () => {}) {
  await buildTiles({ sourcesDir, packsDir, regions, onProgress });
  return readBuiltTiles(packsDir);
}

const unzip = (built) => unzipSync(readFileSync(built.packs.get('west').path));
const md5Of = (file) => createHash('md5').update(readFileSync(file)).digest('hex');

async function startWithBaseMap() {
  sourcesDir = temporaryFolder();
  packsDir = temporaryFolder();
  const land = bboxPolygon([-123, 43, -114, 45]);
  await writeRows(path.join(sourcesDir, 'land/all.geojsonl.gz'), [land]);
  await nameSummit('Flat Top');
}

function addTerrain() {
  const mesa = ([lon]) => (Math.abs(lon - SUMMIT[0]) < 0.02 ? 1840 : 1810);
  const tiff = geoTiffOf([-121.8, 43.97, -121.65, 44.05], 50, mesa);
  mkdirSync(path.join(sourcesDir, 'terrain'));
  writeFileSync(path.join(sourcesDir, 'terrain/mesa.tif'), tiff);
}

describe('a build', () => {
  let built;
  beforeAll(async () => {
    await startWithBaseMap();
    addTerrain();
    built = await build();
  });

  it('starts a pack with a manifest of every other entry and its size', async () => {
    const [[firstPath, manifest], ...tiles] = Object.entries(unzip(built));

    expect(firstPath).toBe('manifest.json');
    expect(JSON.parse(strFromU8(manifest))).toEqual({
      regionId: 'west',
      tiles: tiles.map(([path, bytes]) => ({ path, bytes: bytes.length })),
    });
  });

  it('packs the same bytes as the single tiles', async () => {
    const [, ...tiles] = Object.entries(unzip(built));
    const differs = ([name, bytes]) => !readFileSync(path.join(built.tilesDir, name)).equals(bytes);
    expect(tiles.filter(differs)).toEqual([]);
  });

  it('lists a pack with its true size and checksum', async () => {
    const pack = built.packs.get('west');

    expect(pack).toMatchObject({ bytes: readFileSync(pack.path).length, md5: md5Of(pack.path) });
  });

  it('puts the base map and the contours in one tile', async () => {
    expect(builtLayerAt(built.tilesDir, SUMMIT, 'names')).toMatchObject([{ name: 'Flat Top' }]);
    expect(builtLayerAt(built.tilesDir, SUMMIT, 'contours')).toEqual([{ feet: 6000, index: 1 }]);
  });

  it('gives the height of the ground', async () => {
    expect(await builtHeightAt(built.tilesDir, SUMMIT)).toBe(1840);
  });

  it('leaves peaks out when far away', async () => {
    const tile = unzip(built)[tilePath(MAP_TILE_TEMPLATE, tileAt(SUMMIT, 4))];

    expect(decodeLayer(tile, 'names')).toEqual([]);
  });

  it('makes a lost pack again, byte for byte', async () => {
    const pack = built.packs.get('west');
    rmSync(pack.path);

    await build();

    expect(md5Of(pack.path)).toBe(pack.md5);
  });
});

describe('building again', () => {
  beforeEach(startWithBaseMap);

  it('does nothing when nothing has changed', async () => {
    await build();
    const onProgress = jest.fn();

    await build(onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(expect.stringContaining('up to date'));
  });

  it('changes only the packs that show the change', async () => {
    const before = await build();
    await nameSummit('Table Rock');

    const after = await build();

    const hasChanged = ({ id }) => before.packs.get(id).md5 !== after.packs.get(id).md5;
    expect(regions.filter(hasChanged)).toMatchObject([{ id: 'west' }]);
  });

  it('leaves the old packs served when it stops half-way', async () => {
    const before = await build();
    await nameSummit('Table Rock');

    const stopped = build((line) => {
      if (line.startsWith('Packed 1')) throw new Error('stopped');
    });

    await expect(stopped).rejects.toThrow('stopped');
    const served = (await readBuiltTiles(packsDir)).packs.get('west');
    expect(md5Of(served.path)).toBe(before.packs.get('west').md5);
  });

  it('keeps only the new build and the one before it', async () => {
    const second = await build();
    mkdirSync(path.join(packsDir, 'builds/first'));
    await nameSummit('Table Rock');

    const third = await build();

    expect(readdirSync(path.join(packsDir, 'builds'))).toEqual(
      [second.version, third.version].sort(),
    );
  });
});

it('reports an absent source and builds the rest', async () => {
  await startWithBaseMap();
  const onProgress = jest.fn();

  const { tilesDir } = await build(onProgress);

  expect(onProgress).toHaveBeenCalledWith(expect.stringContaining('No terrain files'));
  expect(builtLayerAt(tilesDir, SUMMIT, 'names')).toHaveLength(1);
});

it('refuses to replace the map with nothing', async () => {
  sourcesDir = temporaryFolder();

  await expect(build()).rejects.toThrow('has no basemap, land or terrain files');
});
