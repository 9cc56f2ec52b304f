import { samplePosition } from '@/dev/sample/areas';
import { expect, test } from './support/test';
import { drawTour, saveTour } from './support/tours';

test('acceptance 8: a tour is drawn, saved, renamed and deleted', async ({ phone, page }) => {
  await phone.launch();
  await drawTour(
    phone,
    ['Larkspur Sno-Park', 'Larkspur Trail', 'Chickadee Shelter'].map(samplePosition),
  );

  await saveTour(phone, 'Ridge loop');
  await expect(phone.button(/^Ridge loop/)).toContainText(/\d\.\d\smi/);

  await phone.tap('Options for Ridge loop');
  await phone.tap('Rename');
  await page.getByLabel('Tour name').fill('Shelter run');
  await phone.tap('Save');
  await expect(phone.button(/^Shelter run/)).toBeVisible();

  await phone.tap('Options for Shelter run');
  await phone.tap('Delete');
  await expect(phone.text('No tours yet — long-press the map to start')).toBeVisible();
});

test('acceptance 9: a route through a closed trail warns before saving', async ({ phone }) => {
  await phone.launch();

  await drawTour(phone, ['Whiskeyjack Sno-Park', 'Trestle Trail'].map(samplePosition));

  await expect(phone.button(/^Crosses a closed trail/)).toContainText('Trestle Trail');
  await phone.tap('Save tour');
  await expect(phone.button('Save anyway')).toBeEnabled();
});
