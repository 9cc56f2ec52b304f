import { samplePosition } from '@/dev/sample/areas';
import { details, launchOver, openPlace } from './support/finder';
import { expect, test } from './support/test';

test('acceptance 4: a trail under an emergency closure is hatched, and its Detail gives the reason', async ({
  phone,
}) => {
  await launchOver(phone, samplePosition('Trestle Trail'), 13);
  await expect.poll(() => phone.map.rendered('closed-lines-hatch')).not.toEqual([]);

  await phone.map.tap(samplePosition('Trestle Trail'));

  await expect(details(phone).getByRole('heading').first()).toHaveText('Trestle Trail');
  await expect(details(phone)).toContainText('Closed (emergency)');
  await expect(details(phone)).toContainText('A bridge has washed out.');
});

test('acceptance 5: a trail whose closure has ended shows as open', async ({ phone }) => {
  await launchOver(phone, samplePosition('Marten Ridge Trail'));

  await openPlace(phone, 'Marten Ridge Trail');

  await expect(details(phone)).toContainText(/Open.*No closure listed/);
  await expect(details(phone)).not.toContainText('Closed');
});

test('acceptance 7: offline, a web link says that it needs a connection', async ({ phone }) => {
  await launchOver(phone, samplePosition('Larkspur Sno-Park'));
  await phone.relaunch({ airplaneMode: true });
  await openPlace(phone, 'Larkspur Sno-Park');
  await phone.tap('Resize sheet');

  await phone.tap(/^Web page/);

  await expect(phone.text('Link needs a connection.')).toBeVisible();
  expect((await phone.effects()).openedLinks).toEqual([]);
});

test("acceptance 12: Conditions opens the snow station's own page", async ({ phone }) => {
  await launchOver(phone, samplePosition('Hoarfrost Meadow SNOTEL'), 13);
  await expect.poll(() => phone.map.rendered('amenities')).not.toEqual([]);
  await phone.map.tap(samplePosition('Hoarfrost Meadow SNOTEL'));

  await phone.tap('Conditions');

  await expect
    .poll(() => phone.effects())
    .toMatchObject({ openedLinks: [expect.stringMatching(/sitenum=\d+$/)] });
});
