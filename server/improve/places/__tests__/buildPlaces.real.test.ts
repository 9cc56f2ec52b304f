import { PointIndex } from '@/server/improve/geometry/PointIndex';
import { PASS_NAMES } from '@/server/passes';
import { readCurated } from '@/server/sources/curated/readCurated';
import { readStates } from '@/server/sources/states';
import { Tally } from '@/server/sources/tally';
import { buildPlaces } from '../buildPlaces';
import type { PlaceDraft } from '../placeDraft';

let places: PlaceDraft[];
let snoParks: PlaceDraft[];

beforeAll(async () => {
  const folder = { dir: process.env.SOURCES_DIR ?? '', tally: new Tally() };
  const states = await readStates(folder);
  const { places: sheet } = await readCurated(folder);
  places = await buildPlaces(folder, { lines: [], areas: [], states, sheet, published: [] });
  snoParks = places.filter(({ kind }) => kind === 'snopark');
}, 300_000);

function snoPark(name: string): PlaceDraft {
  const [place] = snoParks.filter((each) => each.name === `${name} Sno-Park`);
  return place;
}

describe('the real places', () => {
  it('hold at least 200 sno-parks', () => {
    expect(snoParks.length).toBeGreaterThanOrEqual(200);
  });

  it('hold no sno-park twice', () => {
    const index = new PointIndex(snoParks, (place) => place.geometry.coordinates);

    const doubled = snoParks.filter((place) =>
      index
        .near(place.geometry.coordinates, 25_000)
        .some(
          ({ item, distanceM }) => item !== place && (item.name === place.name || distanceM < 60),
        ),
    );

    expect(doubled).toEqual([]);
  });

  it('hold all 247 snow stations', () => {
    expect(places.filter(({ kind }) => kind === 'station')).toHaveLength(247);
  });

  it.each([
    ['Walt Haring', true],
    ['Hadley', true],
    ['Little John', false],
    ['Dutchman', false],
  ])('list overnight camping at %s: %s', (name, isListed) => {
    expect(snoPark(name).facilities.includes('overnight_camping')).toBe(isListed);
  });

  it.each([
    ['Swampy Lakes', PASS_NAMES.oregon],
    ['Billy Bob', PASS_NAMES.northwestForest],
    ['Cabin Creek', PASS_NAMES.washingtonGroomed],
    ['Gold Creek', PASS_NAMES.washington],
    ['Blue Springs Summit', null],
  ])('give %s the pass %s', (name, pass) => {
    expect(snoPark(name).passRequired).toBe(pass);
  });

  it('let snowmobiles start at Dutchman and not at Swampy Lakes', () => {
    expect(snoPark('Dutchman').activities).toContain('snowmobile');
    expect(snoPark('Swampy Lakes').lot?.ruledOut).toContain('snowmobile');
  });

  it('hold no business in Seattle or Portland', () => {
    const index = new PointIndex(
      places.filter(({ kind }) => kind === 'business'),
      (place) => place.geometry.coordinates,
    );

    expect(index.near([-122.33, 47.61], 15_000)).toEqual([]);
    expect(index.near([-122.68, 45.52], 15_000)).toEqual([]);
  });

  it('hold no HTML', () => {
    const texts = places.flatMap(({ name, description = '' }) => [name, description]);

    expect(texts.filter((text) => /<\/?[a-z]|&#?\w+;/i.test(text))).toEqual([]);
  });
});
