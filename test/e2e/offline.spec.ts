import { DAY_MS } from '@/common/time';
import { samplePosition } from '@/dev/sample/areas';
import { setDataVersion } from '@/server/db/regions';
import { downloadRegion, regionCard } from './support/regions';
import { expect, test } from './support/test';
import { brightNames, drawn, filterBy } from './support/whatTheMapShows';

const REGION = 'Central Oregon';

test('acceptance 6: a downloaded region’s tiles, features and filters work in airplane mode', async ({
  phone,
}) => {
  await phone.launch();
  await downloadRegion(phone, REGION);

  await phone.flip({ airplaneMode: true });
  await phone.openTab('Map');
  await phone.map.jumpTo(samplePosition('Larkspur Sno-Park'), 11);
  await phone.map.pan(30, 30);

  await expect(phone.text(/^Offline – showing downloaded data from \w+ \d+$/)).toBeVisible();
  await drawn(phone, 'local-contours').not.toEqual([]);
  await brightNames(phone, 'winter-lines').toContain('Larkspur Trail');

  await filterBy(phone, 'Snowshoe');
  await brightNames(phone, 'winter-lines').not.toContain('Larkspur Trail');
  await brightNames(phone, 'winter-lines').toContain('Marten Ridge Trail');
});

test('acceptance 11: a region behind the server is Outdated, and Update restores Ready', async ({
  phone,
  feed,
}) => {
  const card = regionCard(phone, REGION);
  await setDataVersion(feed.db, 'central-oregon', 3);
  await phone.launch();
  await downloadRegion(phone, REGION);
  await expect(card).toContainText('version 3');

  await setDataVersion(feed.db, 'central-oregon', 4);
  await phone.relaunch();
  await phone.openTab('Offline');
  await expect(card).toContainText('Outdated');

  await phone.tap(`Update ${REGION}`);
  await expect(card).toContainText('Ready');
  await expect(card).toContainText('version 4');
});

test('a downloaded map draws while the phone says it is online but the feed hangs', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.map.jumpTo(samplePosition('Larkspur Sno-Park'), 11);
  await downloadRegion(phone, REGION);
  const tileRequests: string[] = [];
  await phone.flip({ feedFault: 'hang' });
  page.on(
    'request',
    (request) => request.url().includes('/tiles/') && tileRequests.push(request.url()),
  );

  await phone.relaunch();

  await drawn(phone, 'local-contours').not.toEqual([]);
  await brightNames(phone, 'winter-lines').toContain('Larkspur Trail');
  expect(tileRequests).toEqual([]);
});

test('a region never viewed online has labels, icons and hatching after 60 days in airplane mode', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await downloadRegion(phone, REGION);

  await page.clock.setSystemTime(Date.now() + 60 * DAY_MS);
  await phone.relaunch({ airplaneMode: true });
  await phone.map.jumpTo(samplePosition('Larkspur Sno-Park'), 10);

  await drawn(phone, 'local-peaks-and-passes').not.toEqual([]);
  await drawn(phone, 'destinations').not.toEqual([]);
  await drawn(phone, 'closed-lines-hatch').not.toEqual([]);
});
