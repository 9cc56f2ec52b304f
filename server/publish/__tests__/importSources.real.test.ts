import { closureSchema } from '@/common/closure';
import { BYTES_PER_MB } from '@/common/region';
import { publishedSources } from '@/server/db/sources';
import { runFeedCommand } from '@/test/support/feedCommand';
import { startTestFeed } from '@/test/support/testFeed';

const IMPORT_TIMEOUT_MS = 900_000;

let feed, regions;

async function gzippedMb(route) {
  const response = await fetch(`${feed.url}${route}`, { method: 'HEAD' });
  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  return Number(response.headers.get('Content-Length')) / BYTES_PER_MB;
}

beforeAll(async () => {
  feed = await startTestFeed();
  const { exitCode, stderr } = await runFeedCommand(['import'], { DATABASE_URL: feed.databaseUrl });
  if (exitCode !== 0) throw new Error(stderr);
  regions = await feed.getJson('/regions');
}, IMPORT_TIMEOUT_MS);

afterAll(() => feed.stop());

it('keeps the features and closures of a first launch within 4 MB', async () => {
  let totalMb = await gzippedMb('/closures');
  for (const { id } of regions) totalMb += await gzippedMb(`/regions/${id}/features?season=winter`);

  expect(totalMb).toBeLessThanOrEqual(4);
});

it("keeps each region's monthly update within 3 MB", async () => {
  const sizesMb = await Promise.all(regions.map(({ id }) => gzippedMb(`/regions/${id}/features`)));

  expect(Math.max(...sizesMb)).toBeLessThanOrEqual(3);
});

it('makes no feature that a phone could not read', async () => {
  const reasons = (await publishedSources(feed.db)).flatMap(({ dropped }) => Object.keys(dropped));

  expect(reasons).not.toContain('not a valid record');
});

it('sends closures that a phone reads with no field lost', async () => {
  const closures = await feed.getJson('/closures');

  expect(closureSchema.array().nonempty().parse(closures)).toEqual(closures);
});

it('changes no closure when they are refreshed from the same files', async () => {
  const { stdout } = await runFeedCommand(['import', '--closures-only'], {
    DATABASE_URL: feed.databaseUrl,
  });

  expect(stdout).toContain('Closures: 0 new or changed, 0 ended');
});
