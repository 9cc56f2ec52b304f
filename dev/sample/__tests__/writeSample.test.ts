import { distanceM } from '@/common/distance';
import {
  ACTIVITIES,
  BUSINESS_SERVICES,
  FACILITIES,
  FEATURE_KINDS,
  GROOMING_TYPES,
} from '@/common/vocabulary';
import { importSources } from '@/server/publish/importSources';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { startTestFeed } from '@/test/support/testFeed';
import { samplePosition } from '../areas';
import { addEndedClosures } from '../endedClosures';
import { NAMES } from '../names';
import { ROUTES } from '../plan';
import { writeSample } from '../writeSample';

const REGION_IDS = ['central-oregon', 'snoqualmie-stevens', 'sawtooths-sun-valley'];
const now = new Date();
const featuresByRegion = {};
let closures;
let about;

beforeAll(async () => {
  const sourcesDir = temporaryFolder();
  const feed = await startTestFeed();
  try {
    await writeSample(sourcesDir, now);
    await importSources(feed.db, { sourcesDir, onProgress: () => {} });
    await addEndedClosures(feed.db, now);
    for (const id of REGION_IDS) {
      const { features } = await feed.getJson(`/regions/${id}/features`);
      featuresByRegion[id] = features.map(({ properties, geometry }) => ({
        ...properties,
        geometry,
      }));
    }
    closures = await feed.getJson('/closures');
    about = await feed.getJson('/about');
  } finally {
    await feed.stop();
  }
}, 180_000);

const allFeatures = () => Object.values(featuresByRegion).flat();
const named = (name) => allFeatures().find((feature) => feature.name === name);

function timing({ startsAt, endsAt }) {
  const daysToStart = (new Date(startsAt) - now) / 86_400_000;
  if (daysToStart > 0) return daysToStart < 7 ? 'within a week' : 'later';
  return endsAt !== null && new Date(endsAt) <= now ? 'over' : 'now';
}

describe.each(REGION_IDS)('the area in %s', (regionId) => {
  it.each([
    ['kind', FEATURE_KINDS],
    ['activities', ACTIVITIES],
    ['groomingType', [...GROOMING_TYPES, null]],
    ['facilities', FACILITIES],
    ['businessServices', BUSINESS_SERVICES],
    ['seasonLayer', ['winter', 'summer']],
  ])('has every value of %s', (field, values) => {
    const found = featuresByRegion[regionId].flatMap((feature) => feature[field]);

    expect(new Set(found)).toEqual(new Set(values));
  });

  it('has every type of link', () => {
    const types = featuresByRegion[regionId].flatMap(({ links }) => links.map(({ type }) => type));

    expect(new Set(types)).toEqual(new Set(['web', 'avalanche', 'conditions', 'article']));
  });
});

it.each([
  ['Larkspur Sno-Park', 'Oregon Sno-Park permit', undefined],
  ['Marten Creek Trailhead', null, true],
  ['Mitten Snow Play Area', null, undefined],
])('gives %s its own pass state', (name, passRequired, noPassNeeded) => {
  expect([named(name).passRequired, named(name).noPassNeeded]).toEqual([
    passRequired,
    noPassNeeded,
  ]);
});

it.each([
  ['Trestle Trail', [['emergency', 'now']]],
  ['Ember Butte Loop', [['emergency', 'now']]],
  ['Wheel Dog Loop', [['emergency', 'within a week']]],
  ['Marten Ridge Trail', [['emergency', 'over']]],
  ['Elk Winter Road', expect.arrayContaining([['seasonal', 'now']])],
  ['Thimble Lake Trail', []],
])('gives %s its own closure state', (name, expected) => {
  const own = closures.filter((closure) => closure.featureId === named(name).id);

  expect(own.map((closure) => [closure.type, timing(closure)])).toEqual(expected);
});

it.each([
  ['pastEvent', 'over'],
  ['currentEvent', 'now'],
  ['laterEvent', 'later'],
])('dates each %s from today', (role, expected) => {
  expect(NAMES[role].map((name) => timing(named(name).event))).toEqual([
    expected,
    expected,
    expected,
  ]);
});

it('publishes every trail and road under the name that the table gives', () => {
  const names = Object.keys(ROUTES).flatMap((role) => NAMES[role]);

  expect(names.filter((name) => !named(name))).toEqual([]);
});

it('puts a place where `samplePosition` says', () => {
  const name = 'Whiskeyjack Sno-Park';

  expect(distanceM(named(name).geometry.coordinates, samplePosition(name))).toBeLessThan(1);
});

it('says on every feature that it is invented', () => {
  expect(new Set(allFeatures().map(({ credit }) => credit))).toEqual(
    new Set(['Invented sample data']),
  );
});

it('credits no agency with the invented trails', () => {
  expect(about.sources.find(({ id }) => id === 'usfs-trails').credit).toBe('Invented sample data');
});
