import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';
import { BYTES_PER_MB } from '@/common/region';
import { buildDirOf, packPathOf, publishBuild } from '@/server/tiles/builtTiles';
import { syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';
import { SOUTH, SOUTH_TILES } from '@/test/offline/support/world';

const { feed, wire } = unreliableFeedForEachTest();

const TILE = 'map/11/332/744.pbf';

/** Publishes any bytes as the south's pack, with a true checksum and 100 declared bytes of tiles. */
async function publishAsPack(zip: Uint8Array) {
  const folder = buildDirOf(feed.packsDir, 'bad');
  await mkdir(folder, { recursive: true });
  await writeFile(packPathOf(folder, SOUTH.id), zip);
  const md5 = createHash('md5').update(zip).digest('hex');
  const packs = { [SOUTH.id]: { bytes: zip.length, unpackedBytes: 100, md5 } };
  await publishBuild(feed.packsDir, { version: 'bad', packs });
}

function aZip({ lists, holds }: { lists: string; holds: Record<string, number> }) {
  const manifest = { regionId: SOUTH.id, tiles: [{ path: lists, bytes: 100 }] };
  const entries = Object.entries(holds).map(([path, bytes]) => [path, new Uint8Array(bytes)]);
  return zipSync({
    'manifest.json': strToU8(JSON.stringify(manifest)),
    ...Object.fromEntries(entries),
  });
}

it.each([
  ['lists a path outside its folder', () => aZip({ lists: '../out', holds: { '../out': 100 } })],
  ['holds a path outside its folder', () => aZip({ lists: TILE, holds: { '../out': 100 } })],
  [
    'holds a tile of another size than it lists',
    () => aZip({ lists: TILE, holds: { [TILE]: 101 } }),
  ],
  [
    'holds far more bytes than declared',
    () => aZip({ lists: TILE, holds: { [TILE]: 20 * BYTES_PER_MB } }),
  ],
  ['lacks a tile that it lists', () => aZip({ lists: TILE, holds: {} })],
  ['has no manifest', () => zipSync({ [TILE]: new Uint8Array(100) })],
  ['is not a zip', () => strToU8('not a zip')],
])('refuses a pack that %s, and keeps the old tiles', async (_fault, makeZip) => {
  const app = await syncedApp(feed, SOUTH);
  await publishAsPack(makeZip());

  await app.download(SOUTH);

  expect(app.failure(SOUTH)).toBe('damaged');
  expect(app.tiles()).toEqual(SOUTH_TILES);
  expect(readdirSync(app.phone.files.folder)).not.toContain('out');
});

it('does not try a damaged pack again on each return', async () => {
  await publishAsPack(strToU8('not a zip'));
  const app = await syncedApp(feed, SOUTH);
  wire.mend();

  await app.leaveAndReturn();

  expect(wire.urls()).toEqual([]);
});
