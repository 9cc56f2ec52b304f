import {
  applyFilter,
  launchOver,
  namesOnMap,
  REAL_SYNC_MS,
  results,
  searchFor,
} from './support/finder';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const NEAR_CHEMULT: [number, number] = [-121.79, 43.2];
const NEAR_SWAMPY_LAKES: [number, number] = [-121.57, 43.99];

async function findSnowmobileCamping(phone: Phone) {
  await applyFilter(phone, 'Snowmobile', 'Overnight camping', 'Sno-park');

  await expect(results(phone).getByText('Walt Haring Sno-Park')).toBeVisible();
  await expect
    .poll(() => namesOnMap(phone, 'destinations'))
    .toMatchObject({ bright: ['Walt Haring'] });

  await phone.map.jumpTo([-118, 45.5], 4);
  const markers = await phone.map.rendered('destinations');
  const brightByMarker = new Map(
    markers.map(({ properties }) => [
      properties.cluster_id ?? properties.featureId,
      Number(properties.bright),
    ]),
  );
  const brightInAll = [...brightByMarker.values()].reduce((sum, bright) => sum + bright, 0);
  await expect(results(phone).getByRole('heading').first()).toHaveText(`${brightInAll} matches`);
}

async function searchAsPeopleType(phone: Phone) {
  const examples: [string, RegExp][] = [
    ['mt st helens', /^Mount Saint Helens Peak/],
    ['snopark', /^Swampy Lakes Sno-Park/],
    ['coeur dalene', /^Coeur d'Alene (City|Town) · Idaho/],
    ['snow park', /^Swampy Lakes Sno-Park/],
    ['fr 4600-120', /^Forest Road 4600-120 /],
    ['43.99012, -121.56851', /^43\.99012, -121\.56851 Coordinates/],
    ['bear creek', /^Bear Creek Sno-Park Sno-park · near .*, WA/],
  ];
  await searchFor(phone, 'road');
  await expect(phone.text(/^Includes the roads/)).toBeVisible({ timeout: REAL_SYNC_MS });

  for (const [typed, firstRow] of examples) {
    await phone.page.getByRole('searchbox').fill(typed);
    await expect(phone.button(/\d (mi|ft)$/).first()).toHaveAccessibleName(firstRow);
  }
}

// One check with two steps, since a first sync of the real data takes minutes in a browser.
test('filters and search find real places', async ({ phone }) => {
  test.slow();
  await launchOver(phone, NEAR_CHEMULT);

  await test.step('Walt Haring is among the sno-parks with snowmobiling and camping, and the count agrees', () =>
    findSnowmobileCamping(phone));
  await phone.map.jumpTo(NEAR_SWAMPY_LAKES, 11);
  await test.step('search forgives the ways in which people type names', () =>
    searchAsPeopleType(phone));
});
