import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { isInForce } from '@/common/closure';
import { aClosure, aFeature, aTrail } from '@/test/builders/feed';
import { AROUND_THE_LOT } from '@/test/builders/orders';
import { aRefusal } from '@/test/support/aRefusal';
import { runFeedCommand } from '@/test/support/feedCommand';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { temporaryFolder } from '@/test/support/temporaryFolder';

const feed = feedForEachTest();
const operatorsFolder = temporaryFolder();

const run = (...args) =>
  runFeedCommand(args, { DATABASE_URL: feed.databaseUrl, INIT_CWD: operatorsFolder });
const add = (...args) => run('closure', 'add', '--reason', "Bridge's out", ...args);
const lastLine = ({ stdout }) => stdout.split('\n').at(-1);

beforeEach(() =>
  feed.publishFeatures([
    aFeature({ id: 'lot', name: 'Elk Flat Sno-Park' }),
    aTrail({ id: 'loop', name: 'Elk Flat Loop' }),
  ]),
);

it("finds a feature's id from words of its name", async () => {
  const { stdout } = await run('find', 'sno park', 'ELK');

  expect(stdout).toMatch(/^lot +Elk Flat Sno-Park .*$/);
});

it('publishes an emergency at once, and prints its id last', async () => {
  const id = lastLine(await add('--feature', 'loop'));

  expect(await feed.getJson('/closures')).toMatchObject([
    { id, featureId: 'loop', type: 'emergency', reason: "Bridge's out", endsAt: null },
  ]);
});

it('publishes the dates, type, link and whom it keeps out as they were given', async () => {
  const dates = ['--starts', '12/1/2026', '--ends', '3/31/2027'];
  const terms = ['--type', 'seasonal', '--closed-to', 'motorized', '--url', 'example.org/order'];

  await add('--feature', 'loop', ...dates, ...terms);

  expect(await feed.getJson('/closures')).toMatchObject([
    {
      startsAt: '2026-12-01T08:00:00.000Z',
      endsAt: '2027-04-01T07:00:00.000Z',
      type: 'seasonal',
      closedTo: 'motorized',
      url: 'https://example.org/order',
    },
  ]);
});

it('closes an area from a file in the folder where the command was typed', async () => {
  writeFileSync(path.join(operatorsFolder, 'fire.geojson'), JSON.stringify(AROUND_THE_LOT));

  const id = lastLine(await add('--area', 'fire.geojson'));

  const closures = await feed.getJson('/closures');
  expect(closures.map((closure) => closure.featureId)).toEqual([id, 'loop', 'lot']);
});

it('lifts a closure', async () => {
  await feed.publishClosures([aClosure({ id: 'washout' })]);

  await run('closure', 'end', 'washout');

  const [closure] = await feed.getJson('/closures');
  expect(isInForce(closure, new Date())).toBe(false);
});

it("lists the operator's closures in local time", async () => {
  const id = lastLine(await add('--feature', 'loop', '--starts', '2027-01-05'));

  const { stdout } = await run('closure', 'list');

  expect(stdout).toMatch(new RegExp(`^${id} .* 2027-01-05 00:00 PST .* Elk Flat Loop`));
});

it('lists the closures of one feature', async () => {
  await feed.publishClosures([
    aClosure({ id: 'washout', featureId: 'loop' }),
    aClosure({ id: 'paving', featureId: 'lot' }),
  ]);

  expect((await run('closure', 'list', '--feature', 'lot')).stdout).toMatch(/^paving .*$/);
});

it.each([
  [[], 'with --feature or --area'],
  [['--feature', 'Elk Flat'], 'No feature has the id "Elk Flat"'],
  [['--feature', 'loop', '--reason', ' '], '--reason'],
  [['--feature', 'loop', '--url', 'ftp://example.org'], '--url'],
])('refuses to add a closure with %j', async (args, cause) => {
  expect(await add(...args)).toEqual(aRefusal(cause));
});

it('refuses to lift a closure that does not exist', async () => {
  expect(await run('closure', 'end', 'loop')).toEqual(aRefusal('no closure "loop"'));
});

it('does not call a mistyped id free of closures', async () => {
  expect(await run('closure', 'list', '--feature', 'lop')).toEqual(aRefusal('No feature has'));
});

it('says so when a closure is over before it is published', async () => {
  const { stdout } = await add('--feature', 'loop', '--starts', '12/1/2025', '--ends', '3/31/2026');

  expect(stdout).toContain('already over');
});
