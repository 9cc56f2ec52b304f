import { createHash } from 'node:crypto';
import { aFeature } from '@/test/builders/feed';
import { feedForEachTest } from '@/test/support/feedForEachTest';

const feed = feedForEachTest();
const PACK = '/regions/central-oregon/tiles';

const publishTile = (contents) =>
  feed.publishPacks({ 'central-oregon': { 'map/5/5/11.pbf': contents } });
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

beforeEach(() => feed.publishFeatures([aFeature()]));

describe('a pack', () => {
  it('answers 404 until it has been built', async () => {
    const response = await feed.get(PACK);

    expect(response.status).toBe(404);
    expect((await response.json()).error).toMatch(/has not been built/);
  });

  it('has the size and the checksum that its region gives', async () => {
    await publishTile('ridge');

    const pack = await bytesOf(await feed.get(PACK));

    expect(await feed.getJson('/regions')).toMatchObject([
      { tileBytes: pack.length, tileChecksum: createHash('md5').update(pack).digest('hex') },
    ]);
  });

  it('resumes from a byte offset', async () => {
    await publishTile('ridge');
    const whole = await feed.get(PACK);

    const rest = await feed.get(PACK, {
      Range: 'bytes=40-',
      'If-Range': whole.headers.get('ETag'),
    });

    expect(rest.status).toBe(206);
    expect(await bytesOf(rest)).toEqual((await bytesOf(whole)).subarray(40));
  });

  it('is sent whole when it has changed since the download began', async () => {
    await publishTile('ridge');
    const etag = (await feed.get(PACK)).headers.get('ETag');
    await publishTile('valley');

    const response = await feed.get(PACK, { Range: 'bytes=40-', 'If-Range': etag });

    expect(response.status).toBe(200);
  });

  it('refuses a range past its end, and says how long it is', async () => {
    await publishTile('ridge');
    const [{ tileBytes }] = await feed.getJson('/regions');

    const response = await feed.get(PACK, { Range: `bytes=${tileBytes}-` });

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe(`bytes */${tileBytes}`);
  });

  it('raises the version of its region and features when it changes', async () => {
    await publishTile('ridge');
    const [{ dataVersion }] = await feed.getJson('/regions');

    await publishTile('valley');

    const next = { dataVersion: dataVersion + 1 };
    expect(await feed.getJson('/regions')).toMatchObject([next]);
    expect(await feed.getJson('/regions/central-oregon/features')).toMatchObject(next);
  });

  it('moves no version when it is built again the same', async () => {
    await publishTile('ridge');
    const before = await feed.getJson('/regions');

    await publishTile('ridge');

    expect(await feed.getJson('/regions')).toEqual(before);
  });
});

describe('a single tile', () => {
  beforeEach(() => publishTile('ridge'));

  async function getTile(tilePath) {
    const { tileVersion } = await feed.getJson('/about');
    return feed.get(`/tiles/${tileVersion}/${tilePath}`);
  }

  it('is served under the version that /about gives', async () => {
    expect(await (await getTile('map/5/5/11.pbf')).text()).toBe('ridge');
  });

  it('may be cached for ever', async () => {
    expect((await getTile('map/5/5/11.pbf')).headers.get('Cache-Control')).toMatch(/immutable/);
  });

  it('is empty where none was cut', async () => {
    expect((await getTile('map/5/0/0.pbf')).status).toBe(204);
  });

  it('is all that the route serves from the packs folder', async () => {
    expect((await getTile('central-oregon.zip')).status).toBe(404);
  });
});
