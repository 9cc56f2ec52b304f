import type { GeoJsonFeature } from '@/common/feature';
import { samplePosition } from '@/dev/sample/areas';
import {
  applyFilter,
  chooseFilter,
  details,
  launchOver,
  namesOnMap,
  results,
} from './support/finder';
import { expect, test } from './support/test';

test.beforeEach(({ phone }) => launchOver(phone, samplePosition('Larkspur Sno-Park')));

test('acceptance 2: only sno-parks with snowmobiling and camping stay highlighted, and the count matches', async ({
  phone,
}) => {
  await chooseFilter(phone, 'Snowmobile', 'Overnight camping', 'Sno-park');
  await expect(phone.text(/^3 matches$/)).toBeVisible();

  await phone.tap('Apply');

  await expect(results(phone).getByRole('heading')).toHaveText('3 matches');
  await expect(results(phone).getByText(/Sno-Park$/)).toHaveCount(3);
  await expect
    .poll(() => namesOnMap(phone, 'destinations'))
    .toEqual({
      bright: ['Whiskeyjack'],
      dimmed: expect.arrayContaining(['Larkspur', 'Marten Creek Trailhead']),
    });
  await expect.poll(() => namesOnMap(phone, 'winter-lines')).toMatchObject({ bright: [] });
});

test('acceptance 3: with "Not required", nothing highlighted has a pass listed', async ({
  phone,
  feed,
  request,
}) => {
  const answer = await request.get(`${feed.url}/regions/central-oregon/features?season=winter`);
  const features: GeoJsonFeature[] = (await answer.json()).features;
  const withNoPass = features
    .filter(({ properties }) => properties.passRequired === null)
    .map(({ properties }) => properties.name);

  await applyFilter(phone, 'Not required');

  for (const source of ['destinations', 'winter-lines']) {
    await expect.poll(async () => (await namesOnMap(phone, source)).dimmed).not.toEqual([]);
    const { bright } = await namesOnMap(phone, source);
    expect(bright).not.toEqual([]);
    expect(withNoPass).toEqual(expect.arrayContaining(bright));
  }
});

test('Back from a Detail returns to the same spot in the result list', async ({ phone, page }) => {
  await applyFilter(phone, 'Trail');
  await phone.tap('Resize sheet');
  await expect(results(phone)).toBeInViewport({ ratio: 0.99 });
  const row = results(phone).getByRole('button', { name: /^Foxglove Trail/ });
  await row.hover();
  const spot = await row.boundingBox();

  await row.click();
  await expect(details(phone)).toContainText('Foxglove Trail');
  await phone.pressAndroidBack();

  await expect.poll(() => row.boundingBox()).toEqual(spot);
  await expect(page.getByText('Larkspur Trail')).not.toBeInViewport();
});

test('a tap beside the Filter sheet closes it, and changes nothing', async ({ phone, page }) => {
  await chooseFilter(phone, 'Snowmobile');

  await page.mouse.click(195, 20);

  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeHidden();
  await expect(phone.button('Filters')).toBeVisible();
});
