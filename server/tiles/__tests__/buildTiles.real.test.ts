import { builtHeightAt, builtLayerAt } from '@/test/support/readTiles';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { buildTiles } from '../buildTiles';
import { readBuiltTiles } from '../builtTiles';

const MT_BACHELOR = [-121.6885, 43.9794];

let built;
beforeAll(async () => {
  const packsDir = temporaryFolder();
  await buildTiles({ sourcesDir: process.env.SOURCES_DIR, packsDir, onProgress: () => {} });
  built = await readBuiltTiles(packsDir);
}, 900_000);

const unpackedMb = () => [...built.packs.values()].map((pack) => pack.unpackedBytes / 1e6);

it('leaves 15 of a region’s 40 MB for its features', () => {
  expect(Math.max(...unpackedMb())).toBeLessThan(25);
});

it('keeps all the packs together within 275 MB, unzipped', () => {
  expect(unpackedMb().reduce((total, size) => total + size)).toBeLessThan(275);
});

it('puts the top of Mt Bachelor within 60 m of its true height', async () => {
  expect(Math.abs((await builtHeightAt(built.tilesDir, MT_BACHELOR)) - 2764)).toBeLessThan(60);
});

it.each(['land', 'roads', 'water', 'lifts', 'names', 'contours'])(
  'draws %s at Mt Bachelor',
  (layer) => {
    expect(builtLayerAt(built.tilesDir, MT_BACHELOR, layer)).not.toEqual([]);
  },
);

it('labels Mount Rainier before its shoulders', () => {
  const names = builtLayerAt(built.tilesDir, [-121.76, 46.853], 'names');

  const peaks = names.filter((label) => label.class === 'peak').sort((a, b) => a.rank - b.rank);

  expect(peaks[0].name).toBe('Mount Rainier');
});
