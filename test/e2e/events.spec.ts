import { expect, test } from './support/test';

test('an event opens its Detail in airplane mode', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Events');
  await expect(phone.text('Larkspur Loppet')).toBeVisible();

  await phone.relaunch({ airplaneMode: true });
  await phone.openTab('Events');
  await phone.tap(/^Larkspur Loppet/);

  await expect(page.getByRole('heading', { name: 'Larkspur Loppet' })).toBeVisible();
});
