import { aTrail } from '@/test/builders/feed';
import { aForestOrderRow } from '@/test/builders/orders';
import { aRefusal } from '@/test/support/aRefusal';
import { startDatabaseRelay } from '@/test/support/databaseRelay';
import { runFeedCommand, startServeCommand } from '@/test/support/feedCommand';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { sourceFolder } from '@/test/support/sourceFolder';

const SKI_TRAIL = {
  geometry: aTrail().geometry,
  trail_name: 'ELK FLAT NORDIC',
  trail_type: 'SNOW',
};

const feed = feedForEachTest();
let settings;

const withSources = (sources) => ({ SOURCES_DIR: sourceFolder(sources).dir });
const run = (args, overrides = {}) => runFeedCommand(args, { ...settings, ...overrides });
const servedFeatures = async () =>
  (await feed.getJson('/regions/central-oregon/features')).features;

beforeEach(() => {
  settings = {
    DATABASE_URL: feed.databaseUrl,
    ...withSources({ 'usfs-trails': [SKI_TRAIL] }),
    PACKS_DIR: feed.packsDir,
  };
});

describe('import', () => {
  it('migrates an empty database and publishes the sources', async () => {
    await feed.db.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');

    await run(['import']);

    expect(await servedFeatures()).toMatchObject([{ properties: { activities: ['nordic_ski'] } }]);
  });

  it('leaves a report of what it read and what each chip matches', async () => {
    await run(['import']);

    const { stdout } = await run(['report']);

    expect(stdout).toMatch(/1 added.*usfs-trails: 1 rows read.*usfs-roads: absent.*Nordic ski 1/s);
  });

  it('takes an emptied source only when the operator confirms', async () => {
    await run(['import']);
    const emptied = withSources({ 'usfs-trails': [] });

    expect(await run(['import'], emptied)).toEqual(aRefusal('usfs-trails shrank'));
    expect(await run(['import', '--confirm'], emptied)).toMatchObject({ exitCode: 0 });
  });

  it('can refresh the closures of the published features alone', async () => {
    await feed.publishFeatures([aTrail({ id: 'published' })]);

    await run(
      ['import', '--closures-only'],
      withSources({ 'usfs-forest-orders': [aForestOrderRow()] }),
    );

    expect(await feed.getJson('/closures')).toMatchObject([{}, { featureId: 'published' }]);
  });

  it('names an order that it cannot draw when it refreshes closures', async () => {
    const sources = withSources({ 'usfs-forest-orders': [aForestOrderRow({ geometry: null })] });

    const { stdout } = await run(['import', '--closures-only'], sources);

    expect(stdout).toContain('Slide Creek Closure has no shape');
  });

  it('refuses a folder that holds no sources', async () => {
    expect(await run(['import'], withSources({}))).toEqual(aRefusal('SOURCES_DIR'));
  });
});

describe('serve', () => {
  it('answers on PORT until it is told to stop', async () => {
    const server = await startServeCommand(settings);

    const { status } = await fetch(`${server.url}/health`);
    const exitCode = await server.stop();

    expect({ status, exitCode }).toEqual({ status: 200, exitCode: 0 });
  });

  it('refuses a PORT that is no number', async () => {
    expect(await run(['serve'], { PORT: 'eighty' })).toEqual(aRefusal('PORT must be a number'));
  });
});

it('has no default database', async () => {
  expect(await run(['report'], { DATABASE_URL: '' })).toEqual(aRefusal('Set DATABASE_URL'));
});

it('says so when the database does not answer', async () => {
  const relay = await startDatabaseRelay(feed.databaseUrl);
  relay.cut();

  const result = await run(['report'], { DATABASE_URL: relay.url });
  await relay.stop();

  expect(result).toEqual(aRefusal('Cannot connect to PostgreSQL'));
});
