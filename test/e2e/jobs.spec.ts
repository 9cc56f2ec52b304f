import { samplePosition } from '@/dev/sample/areas';
import { applyFilter, details, launchOver, openPlace, results } from './support/finder';
import type { Phone } from './support/phone';
import { downloadRegion } from './support/regions';
import { expect, test } from './support/test';

const firstResult = (phone: Phone) =>
  results(phone)
    .getByRole('button', { name: /\d\s(mi|ft)$/ })
    .first();

/** Ends with the tap that asks how deep the snow is: only that answer needs a signal. */
async function askEverydayQuestions(phone: Phone) {
  await test.step('Where can I snowshoe without a pass near a bathroom? Five taps', async () => {
    await phone.tap('Filters');
    await phone.page.getByRole('checkbox', { name: 'Snowshoe' }).click();
    await phone.page.getByRole('checkbox', { name: 'Bathroom' }).click();
    await phone.page.getByRole('radio', { name: 'Not required' }).click();
    await phone.tap('Apply');
    await expect(firstResult(phone)).toHaveAccessibleName(
      /^Marten Creek Trailhead No pass needed .*Snowshoe.*Bathroom.* Open/,
    );
  });

  await test.step('Which sno-park has snowmobile trails and overnight camping?', async () => {
    await applyFilter(phone, 'Clear', 'Snowmobile', 'Overnight camping', 'Sno-park');
    await expect(firstResult(phone)).toContainText('Whiskeyjack Sno-Park');
  });

  await test.step('Which Nordic trailhead has a bathroom?', async () => {
    await applyFilter(phone, 'Clear', 'Nordic ski', 'Bathroom', 'Trailhead');
    await phone.tap(/^Add \d+ matching sno-parks$/);
    await expect(firstResult(phone)).toContainText('Larkspur Sno-Park');
  });

  await test.step('Is this road closed? The summer layer is off', async () => {
    await openPlace(phone, 'Elk Winter Road');
    await expect(details(phone)).toContainText(/Closed \(seasonal\).*Closed to wheeled vehicles/);
  });

  await test.step('How deep is the snow?', async () => {
    await openPlace(phone, 'Larkspur Sno-Park');
    await phone.tap(/^Conditions at nearest snow station Hoarfrost Meadow/);
  });
}

test.beforeEach(({ phone }) => launchOver(phone, samplePosition('Larkspur Sno-Park')));

test('the everyday questions are answered online, with nothing downloaded', async ({ phone }) => {
  await askEverydayQuestions(phone);

  await expect
    .poll(() => phone.effects())
    .toMatchObject({ openedLinks: [expect.stringMatching(/sitenum=/)] });
});

test('the same questions get the same answers after a relaunch with no signal', async ({
  phone,
}) => {
  await downloadRegion(phone, 'Central Oregon');
  await phone.relaunch({ airplaneMode: true });

  await askEverydayQuestions(phone);

  await expect(phone.text('Link needs a connection.')).toBeVisible();
});
