import { savePlace } from './support/savedPlaces';
import { expect, test } from './support/test';

/** With a finger: after a mouse's drag, a browser also sends a click. */
async function swipeLeft(page, y) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: 340, y }]);
  for (let x = 320; x >= 60; x -= 20) await touch('touchMove', [{ x, y }]);
  await touch('touchEnd', []);
}

test.beforeEach(async ({ phone }) => {
  await phone.launch();
  await savePlace(phone, 'Larkspur Sno-Park');
  await phone.openTab('Saved');
});

test('a saved place and its note are there after a relaunch in airplane mode', async ({
  phone,
  page,
}) => {
  await phone.tap('Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Full by 9; "100%" worth it');
  await phone.tap('Save note');
  await expect(phone.button('Save note')).toBeHidden();

  await phone.relaunch({ airplaneMode: true });
  await phone.openTab('Saved');

  await expect(phone.text('Full by 9; "100%" worth it')).toBeVisible();
});

test('a swipe deletes a saved place', async ({ phone, page }) => {
  const { y } = await phone.text('Larkspur Sno-Park').boundingBox();

  await swipeLeft(page, y);

  await expect(phone.text('No saved places yet')).toBeVisible();
});
