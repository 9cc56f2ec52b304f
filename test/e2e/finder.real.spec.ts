import { applyFilter, launchOver, REAL_SYNC_MS, results, searchFor } from './support/finder';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';
import { brightNames } from './support/whatTheMapShows';

const THE_THREE_STATES: [number, number] = [-118, 45.5];
const NEAR_CHEMULT: [number, number] = [-121.79, 43.2];
const NEAR_SWAMPY_LAKES: [number, number] = [-121.57, 43.99];

/** A cluster counts each of its bright places. */
async function countBrightPlaces(phone: Phone) {
  const markers = await phone.map.rendered('destinations');
  const brightByMarker = new Map(
    markers.map(({ properties }) => [
      properties.cluster_id ?? properties.featureId,
      Number(properties.bright),
    ]),
  );
  return [...brightByMarker.values()].reduce((sum, bright) => sum + bright, 0);
}

async function findSnowmobileCamping(phone: Phone) {
  await applyFilter(phone, 'Snowmobile', 'Overnight camping', 'Sno-park');
  await expect(results(phone).getByText('Walt Haring Sno-Park')).toBeVisible();
  const heading = results(phone).getByRole('heading', { name: /^\d+ matches$/ });
  const count = parseInt(await heading.innerText());

  // Every place is bright until the map has dimmed, which may be well after the list has come.
  await phone.map.jumpTo(THE_THREE_STATES, 4);
  await expect.poll(() => countBrightPlaces(phone), { timeout: REAL_SYNC_MS }).toBe(count);

  await phone.map.jumpTo(NEAR_CHEMULT, 11);
  await brightNames(phone, 'destinations').toContain('Walt Haring');
}

async function searchAsPeopleType(phone: Phone) {
  const examples: [string, RegExp][] = [
    ['mt st helens', /^Mount Saint Helens Peak/],
    ['snopark', /^Swampy Lakes Sno-Park/],
    ['coeur dalene', /^Coeur d'Alene (City|Town) · Idaho/],
    ['snow park', /^Swampy Lakes Sno-Park/],
    ['snoqualmy pass', /^Snoqualmie Pass /],
    ['fr 4600-120', /^Forest Road 4600-120 /],
    ['43.99012, -121.56851', /^43\.99012, -121\.56851 Coordinates/],
    ['bear creek', /^Bear Creek Sno-Park Sno-park · near .*, WA/],
  ];
  await searchFor(phone, 'road');
  await expect(phone.text(/^Includes the roads/)).toBeVisible({ timeout: REAL_SYNC_MS });

  for (const [typed, firstRow] of examples) {
    await phone.page.getByRole('searchbox').fill(typed);
    await expect(phone.button(/\d\s(mi|ft)$/).first()).toHaveAccessibleName(firstRow);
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
