import { featureSchema } from '@/common/feature';
import { splitRecordLines } from '@/common/recordLines';
import { aFeature, aTrail } from '@/test/builders/feed';
import { feedForEachTest } from '@/test/support/feedForEachTest';

const feed = feedForEachTest();
const FEATURES = '/regions/central-oregon/features';

/** Left alone, fetch adds "no-cache" to a conditional request, which asks for the whole answer. */
const ifNoneMatch = (response) => ({
  'If-None-Match': response.headers.get('ETag'),
  'Cache-Control': 'max-age=0',
});

describe("a region's features", () => {
  it('come one a line, as the app reads them', async () => {
    await feed.publishFeatures([aFeature(), aTrail()]);

    const { records } = splitRecordLines(await (await feed.get(FEATURES)).text());

    const features = records.map((record) => featureSchema.parse(JSON.parse(record)));
    expect(features).toEqual([aFeature(), aTrail()]);
  });

  it("carry the region's version and checksum", async () => {
    await feed.publishFeatures([aFeature()]);

    const [{ dataVersion, dataChecksum }] = await feed.getJson('/regions');

    expect(await feed.getJson(FEATURES)).toMatchObject({ dataVersion, dataChecksum });
  });

  it('can be narrowed to one season', async () => {
    await feed.publishFeatures([
      aTrail({ id: 'ski' }),
      aTrail({ id: 'hike', seasonLayer: 'summer' }),
    ]);

    const { features } = await feed.getJson(`${FEATURES}?season=summer`);

    expect(features).toMatchObject([{ id: 'hike' }]);
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', null],
  ])('reach a client that accepts %s', async (accepted, encoding) => {
    await feed.publishFeatures([aFeature()]);

    const response = await feed.get(FEATURES, { 'Accept-Encoding': accepted });

    expect(response.headers.get('Content-Encoding')).toBe(encoding);
    expect((await response.json()).features).toHaveLength(1);
  });

  it('are not sent again to a client that has them', async () => {
    await feed.publishFeatures([aFeature()]);
    const first = await feed.get(FEATURES);

    expect((await feed.get(FEATURES, ifNoneMatch(first))).status).toBe(304);
  });

  it('are not called compressed when they are not sent', async () => {
    await feed.publishFeatures([aFeature()]);
    const first = await feed.get(FEATURES);

    const again = await feed.get(FEATURES, ifNoneMatch(first));

    expect(again.headers.get('Content-Encoding')).toBeNull();
  });

  it('are new on the first request after an import', async () => {
    await feed.publishFeatures([aFeature({ name: 'Old Sno-Park' })]);
    const first = await feed.get(FEATURES);

    await feed.publishFeatures([aFeature({ name: 'New Sno-Park' })]);

    expect(await (await feed.get(FEATURES, ifNoneMatch(first))).text()).toContain('New Sno-Park');
  });

  it('keep quotes, backslashes and line breaks as text', async () => {
    const description = `O'Leary's "hut"\\\n'); DROP TABLE features; --`;
    await feed.publishFeatures([aFeature({ description })]);

    const { features } = await feed.getJson(FEATURES);

    expect(features[0].properties.description).toBe(description);
  });
});

describe('landmarks', () => {
  it('are an empty list before the first import', async () => {
    expect(await feed.getJson('/landmarks')).toEqual([]);
  });

  it('come as they were published', async () => {
    const bend = { name: 'Bend', type: 'city', position: [-121.31, 44.06], where: 'Oregon' };
    await feed.publishLandmarks([bend]);

    expect(await feed.getJson('/landmarks')).toEqual([bend]);
  });
});
