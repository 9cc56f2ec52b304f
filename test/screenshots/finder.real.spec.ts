import {
  chooseFilter,
  launchOver,
  namesOnMap,
  REAL_SYNC_MS,
  openPlace,
  searchFor,
} from '@/test/e2e/support/finder';
import { expect } from '@/test/e2e/support/test';
import { scene } from './support/scene';

scene('finding a Nordic start near Bend', async ({ phone, feed, shoot }) => {
  scene.slow();
  const found = await feed.command(['find', 'Swede Ridge Nordic Loop']);
  const [trailId] = /trail-\w+/.exec(found) ?? [''];
  await feed.command([
    'closure',
    'add',
    '--feature',
    trailId,
    '--reason',
    'Hazard trees (an example)',
  ]);
  await launchOver(phone, [-121.56, 43.955]);

  await chooseFilter(phone, 'Nordic ski', 'Bathroom');
  await shoot('real-filter');
  await phone.tap('Apply');
  await expect
    .poll(async () => (await namesOnMap(phone, 'winter-lines')).dimmed, { timeout: REAL_SYNC_MS })
    .not.toEqual([]);
  await phone.map.idle();
  await shoot('real-results');
  await phone.tap(/^Swampy Lakes Sno-Park/);
  await phone.button('Drive here').waitFor();
  await phone.map.idle();
  await shoot('real-detail-sno-park');

  await openPlace(phone, 'Swede Ridge Nordic Loop');
  await phone.map.idle();
  await shoot('real-detail-closed');
  await openPlace(phone, 'Corbett Sno-Park');
  await phone.map.idle();
  await shoot('real-detail-closed-undated');
  await searchFor(phone, 'snoqualmy');
  await phone
    .button(/^Snoqualmie Pass/)
    .first()
    .waitFor();
  await shoot('real-search-misspelt');
  await phone.page.getByRole('searchbox').fill('bear creek');
  await phone.button(/^Bear Creek Sno-Park/).waitFor();
  await shoot('real-search');
});
