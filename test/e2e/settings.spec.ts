import { expect, test } from './support/test';

test('settings outlast a relaunch', async ({ phone, page }) => {
  const kilometres = page.getByRole('radio', { name: 'Kilometres' });
  await phone.launch();
  await phone.openTab('Saved');
  await phone.tap('Settings');
  await kilometres.click();

  await phone.relaunch();
  await phone.openTab('Saved');
  await phone.tap('Settings');

  await expect(kilometres).toBeChecked();
});
