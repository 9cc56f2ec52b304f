import { savePlace } from '@/test/e2e/support/savedPlaces';
import { scene } from './support/scene';

scene('saved places', async ({ phone, page, shoot }) => {
  await phone.launch({ location: 'granted' });
  await phone.openTab('Saved');
  await phone.text('No saved places yet').waitFor();
  await shoot('saved-empty');

  await phone.openTab('Map');
  for (const name of ['Hoarfrost Meadow SNOTEL', 'Trestle Trail', 'Whiskeyjack Sno-Park']) {
    await savePlace(phone, name);
  }
  await phone.openTab('Saved');
  await phone.button('Add a note').first().click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('The lot is full by 9 on weekends. Trailers go at the far end.');
  await shoot('saved-note');
  await phone.tap('Cancel');
  await shoot('saved-note-discard');
  await phone.tap('Keep editing');
  await phone.tap('Save note');
  await shoot('saved-list');
  await phone.tap('Delete Trestle Trail');
  await shoot('saved-undo');
});

scene('events, settings and about', async ({ phone, page, shoot }) => {
  await phone.launch({ airplaneMode: true });
  await phone.openTab('Events');
  await shoot('events-not-loaded');

  await phone.flip({ airplaneMode: false });
  await phone.text('Fable City Frost Fair').waitFor();
  await shoot('events-list');
  await page.getByRole('checkbox', { name: 'Alpine ski' }).click();
  await shoot('events-no-matches');

  await phone.tap('Settings');
  await shoot('settings');
  await phone.flip({ feedFault: 'fail' });
  await phone.tap('Refresh');
  await phone.tap('Clear cache');
  await shoot('settings-update-failed');
  await phone.tap('About and data sources');
  await shoot('about');
  await phone.text('Other data sources').scrollIntoViewIfNeeded();
  await shoot('about-sources');
});

scene('crash', async ({ phone, page, shoot }) => {
  await page.route('**/sqlite3.wasm', (route) => route.abort());
  await phone.launch();
  await shoot('crash');
});
