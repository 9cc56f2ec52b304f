import { downloadRegion } from './support/regions';
import { expect, test } from './support/test';
import { brightNames, drawn, filterBy, flatShare } from './support/whatTheMapShows';

const SWAMPY_LAKES = [-121.57, 44.005];

test('Central Oregon and a new closure near Swampy Lakes show after a relaunch in airplane mode', async ({
  phone,
  feed,
  page,
}) => {
  test.slow();
  await phone.launch();
  await downloadRegion(phone, 'Central Oregon');
  const found = await feed.command(['find', 'Swede Ridge']);
  const [trailId] = found
    .split('\n')
    .find((line) => line.includes('winter trail'))
    .split(' ');
  await feed.command(['closure', 'add', '--feature', trailId, '--reason', 'Hazard trees']);
  const hatch = expect.objectContaining({
    properties: expect.objectContaining({ featureId: trailId }),
  });

  await phone.relaunch();
  await phone.map.jumpTo(SWAMPY_LAKES, 12.5);
  await drawn(phone, 'closed-lines-hatch').toContainEqual(hatch);

  await phone.relaunch({ airplaneMode: true });

  await expect(phone.text(/^Offline – showing downloaded data/)).toBeVisible();
  await drawn(phone, 'closed-lines-hatch').toContainEqual(hatch);
  await drawn(phone, 'local-contour-heights').not.toEqual([]);
  await drawn(phone, 'names-of-destinations').not.toEqual([]);
  await brightNames(phone, 'destinations-markers').toContain('Swampy Lakes');
  expect(await flatShare(phone)).toBeLessThan(0.3);

  await filterBy(phone, 'Ice skate');
  await brightNames(phone, 'winter-lines').toEqual([]);
  await drawn(phone, 'winter-lines').not.toEqual([]);
});
