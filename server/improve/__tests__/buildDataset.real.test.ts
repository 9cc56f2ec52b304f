import { bboxesOverlap, bboxOf } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import { groupBy } from '@/common/groupBy';
import { PASS_NAMES } from '@/server/passes';
import { Tally } from '@/server/sources/tally';
import { buildDataset } from '../buildDataset';
import { networkLengthM, networksOf } from '../junctions/networks';

const BUILD_TIMEOUT_MS = 600_000;
const AROUND_CLE_ELUM = [-121.5, 46.95, -120.4, 47.6];
const AROUND_BEND = [-121.9, 43.8, -121.4, 44.15];
const SEATTLE = [-122.45, 47.45, -122.2, 47.75];
const PORTLAND = [-122.85, 45.4, -122.5, 45.65];
const TRILLIUM_LAKE = [-121.75, 45.255, -121.72, 45.29];

const build = (dir) => buildDataset({ dir, tally: new Tally() }, () => {});

let drafts;
beforeAll(async () => {
  ({ drafts } = await build(process.env.SOURCES_DIR));
}, BUILD_TIMEOUT_MS);

const ofKind = (kind) => drafts.filter((draft) => draft.kind === kind);
const snoPark = (name) => ofKind('snopark').find((lot) => lot.name.includes(name));
const winterTrails = () => ofKind('trail').filter((trail) => trail.seasonLayer === 'winter');
const trailsFor = (sport) => winterTrails().filter((trail) => trail.activities.includes(sport));
const within = (bbox, trails) =>
  trails.filter((trail) => bboxesOverlap(bbox, bboxOf(trail.geometry)));
const lengthKm = (trails) => networkLengthM(trails) / 1000;
const namesOf = (features) => features.map((feature) => feature.name);

describe('the places', () => {
  it('hold at least 200 sno-parks', () => {
    expect(ofKind('snopark').length).toBeGreaterThanOrEqual(200);
  });

  it('hold no two sno-parks of one name within 5 km', () => {
    const namesakes = [...groupBy(ofKind('snopark'), (lot) => lot.name).values()];
    const isBeside = (lot, other) =>
      lot !== other && distanceM(lot.geometry.coordinates, other.geometry.coordinates) < 5000;

    const twins = namesakes.flatMap((lots) =>
      lots.filter((lot) => lots.some((other) => isBeside(lot, other))),
    );

    expect(namesOf(twins)).toEqual([]);
  });

  it('give a sport to 85% of the sno-parks', () => {
    const withSport = ofKind('snopark').filter((lot) => lot.activities.length > 0);

    expect(withSport.length / ofKind('snopark').length).toBeGreaterThanOrEqual(0.85);
  });

  it('hold all 247 snow stations', () => {
    expect(ofKind('station')).toHaveLength(247);
  });

  it.each(['Walt Haring', 'Hadley'])('list overnight camping at %s', (name) => {
    expect(snoPark(name).facilities).toContain('overnight_camping');
  });

  it.each(['Little John', 'Dutchman'])('list no overnight camping at %s', (name) => {
    expect(snoPark(name).facilities).not.toContain('overnight_camping');
  });

  it.each([
    ['Billy Bob', PASS_NAMES.northwestForest],
    ['Cabin Creek', PASS_NAMES.washingtonGroomed],
    ['Taneum', PASS_NAMES.washington],
    ['Blue Springs Summit', null],
  ])('give %s the pass %s', (name, pass) => {
    expect(snoPark(name).passRequired).toBe(pass);
  });

  it.each([
    ['Dutchman', 'allowed'],
    ['Upper Three Creek', 'allowed'],
    ['Trillium', 'not_stated'],
    ['Swampy Lakes', 'prohibited'],
  ])('say that at %s snowmobiles are %s', (name, rule) => {
    expect(snoPark(name).snowmobileRule).toBe(rule);
  });

  it('hold no business in Seattle or Portland', () => {
    const inCities = [SEATTLE, PORTLAND].flatMap((city) => within(city, ofKind('business')));

    expect(namesOf(inCities)).toEqual([]);
  });

  it('hold no HTML', () => {
    const texts = drafts.flatMap(({ name, description = '' }) => [name, description]);

    expect(texts.filter((text) => /<\/?[a-z]|&#?\w+;/i.test(text))).toEqual([]);
  });
});

describe('the winter trails', () => {
  it('add up to 12,000 km', () => {
    expect(lengthKm(winterTrails())).toBeGreaterThanOrEqual(12_000);
  });

  it('give a snowmobiler 700 km around Cle Elum', () => {
    expect(lengthKm(within(AROUND_CLE_ELUM, trailsFor('snowmobile')))).toBeGreaterThanOrEqual(700);
  });

  it('give a snowmobiler 300 km on the Mt Hood forest', () => {
    const onMtHood = trailsFor('snowmobile').filter((trail) => trail.manager.includes('Hood'));

    expect(lengthKm(onMtHood)).toBeGreaterThanOrEqual(300);
  });

  it('are for skis and snowshoes alone at Trillium Lake', () => {
    const sports = within(TRILLIUM_LAKE, winterTrails()).flatMap((trail) => trail.activities);

    expect(new Set(sports)).toEqual(new Set(['nordic_ski', 'snowshoe']));
  });

  it.each(['Old Musselshell Trail', 'Packer Meadows Loop', 'Sasquatch Trail'])(
    'do not offer the plain-named %s to snowmobilers',
    (name) => {
      expect(winterTrails().find((trail) => trail.name === name).activities).toEqual([]);
    },
  );

  it.each(['Swampy Lakes', 'Meissner'])('need the Sno-Park permit for skiing from %s', (name) => {
    const { id } = snoPark(name);
    const nearestToIt = trailsFor('nordic_ski').filter((trail) => trail.parkingIds?.[0] === id);

    const passes = nearestToIt.map((trail) => trail.passRequired);

    expect(new Set(passes)).toEqual(new Set(['Oregon Sno-Park permit']));
  });

  it('form no more than five networks near Bend', () => {
    const official = winterTrails().filter((trail) => trail.source === 'usfs-trails');

    expect(networksOf(within(AROUND_BEND, official)).length).toBeLessThanOrEqual(5);
  });
});

it('gives every feature its own id', () => {
  expect(new Set(drafts.map((draft) => draft.id)).size).toBe(drafts.length);
});

it('gives the snowmobile rule of every trail, access point and area', () => {
  const ruled = ['trail', 'snopark', 'trailhead', 'area'].flatMap(ofKind);

  expect(namesOf(ruled.filter((draft) => !/snowmobile/i.test(draft.rulesText)))).toEqual([]);
});
