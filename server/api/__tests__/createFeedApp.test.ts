import { aboutSchema } from '@/common/about';
import { regionSchema } from '@/common/region';
import { aFeature } from '@/test/builders/feed';
import { feedForEachTest } from '@/test/support/feedForEachTest';

const feed = feedForEachTest();

it('lists regions as the app reads them, before any tiles are built', async () => {
  await feed.publishFeatures([aFeature()]);

  const [region] = await feed.getJson('/regions');

  expect(regionSchema.parse(region)).toMatchObject({ dataVersion: 1, tileChecksum: null });
});

it('explains the passes before the first import', async () => {
  const about = aboutSchema.parse(await feed.getJson('/about'));

  expect(about.passes).not.toEqual([]);
});

it.each(['/regions', '/regions/central-oregon/features', '/closures', '/about'])(
  'makes a cache check %s before each use',
  async (route) => {
    await feed.publishFeatures([aFeature()]);

    expect((await feed.get(route)).headers.get('Cache-Control')).toBe('public, no-cache');
  },
);

it.each([
  ['/closures?since=yesterday', 400, '"since" must be an ISO instant'],
  ['/closures?since=2027-02-30T00:00:00Z', 400, '"since" must be an ISO instant'],
  ['/regions/central-oregon/features?season=spring', 400, 'winter or summer'],
  ['/regions/alaska/features', 404, 'no region "alaska"'],
  ['/regions/alaska/tiles', 404, 'no region "alaska"'],
  ['/regions/100%/features', 400, 'decode'],
  ['/tiles/old/map/0/0/0.pbf', 404, 'no tile version "old"'],
  ['/trails', 404, 'nothing at /trails'],
])('answers %s with %i and the cause', async (route, status, cause) => {
  const response = await feed.get(route);

  expect(response.status).toBe(status);
  expect((await response.json()).error).toContain(cause);
});

it('has no route that writes', async () => {
  const response = await fetch(`${feed.url}/closures`, { method: 'POST' });

  expect(response.status).toBe(405);
});
