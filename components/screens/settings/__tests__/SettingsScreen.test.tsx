import { screen } from '@testing-library/react-native';
import { DARK_THEME } from '@/constants/colors/darkTheme';
import { createStores } from '@/stores/createStores';
import { anEvent, aTrail } from '@/test/builders/feed';
import { openTab, renderApp, tap } from '@/test/support/renderApp';

const ROAD_SOURCE = {
  id: 'roads',
  name: 'Forest roads',
  credit: 'US Forest Service',
  licence: 'Public domain',
  date: '2027-01-02',
  givesClosures: true,
};

async function openSettings(contents = {}) {
  const app = await renderApp(contents);
  await tap('Settings');
  return app;
}

it.each(['Map', 'My Tours', 'Saved', 'Events', 'Offline'])(
  'opens from the gear on %s',
  async (tab) => {
    await renderApp();
    await openTab(tab);

    await tap('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  },
);

it('changes the units on the other screens', async () => {
  await openSettings({ features: [anEvent()] });

  await tap('Kilometres', 'radio');
  await tap('Back');
  await openTab('Events');

  expect(await screen.findByText(/\d km$/)).toBeOnTheScreen();
});

it('changes the theme at once', async () => {
  await openSettings();

  await tap('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_THEME.text });
});

it('opens the map with the summer layer at the next launch, once that is the default', async () => {
  const { phone } = await openSettings();

  await tap('Show summer roads and trails', 'switch');

  const { mapLayers } = await createStores(phone.relaunched());
  expect(mapLayers.getState().summer).toBe(true);
});

it('says when it last synced', async () => {
  await openSettings({ lastSyncAt: '2027-01-07T06:00:00Z' });

  expect(screen.getByText('Last synced 14 h ago')).toBeOnTheScreen();
});

it('syncs on Refresh', async () => {
  const { phone } = await openSettings();
  phone.network.isOnline = () => new Promise(() => {});

  await tap('Refresh');

  expect(screen.getByText('Checking for closures and updates…')).toBeOnTheScreen();
});

it('clears the summer roads that were fetched for looking around', async () => {
  await openSettings({ features: [aTrail({ seasonLayer: 'summer' })] });
  await screen.findByText(/^0\.1 MB of summer roads and trails, plus up to 50 MB of maps/);

  await tap('Clear cache');

  expect(await screen.findByText(/^0 MB of summer roads and trails/)).toBeOnTheScreen();
});

it('clears the tiles that the map has kept too', async () => {
  const { phone } = await openSettings();

  await tap('Clear cache');

  await screen.findByText('Cache cleared');
  expect(phone.map.calls).toContainEqual(['clearCache']);
});

it('gives the version on the About page', async () => {
  await openSettings();

  await tap('About and data sources');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it('gives each source’s credit, licence and date from the feed', async () => {
  await openSettings({
    about: { sources: [ROAD_SOURCE], coverage: null, states: [], passes: [], tileVersion: null },
  });

  await tap('About and data sources');

  expect(screen.getByText('US Forest Service · Public domain · as of Jan 2')).toBeOnTheScreen();
});
