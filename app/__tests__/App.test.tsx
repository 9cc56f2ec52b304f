import { renderAsync, screen } from '@testing-library/react-native';
import { FakePhone } from '@/test/fakes/fakePhone';
import { openTab, tap } from '@/test/support/renderApp';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { App } from '../App';
import { launch } from '../launch';

async function mountApp(phone: FakePhone) {
  await renderAsync(<App services={phone} />);
  await screen.findByRole('button', { name: 'Search' });
  // The map writes its files in the background, and must finish before their folder is removed.
  const { stores } = await launch(phone);
  await stores.mapData.getState().catchUp();
}

async function launchWithBrokenStorage() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = new FakePhone(temporaryFolder());
  phone.databases.open = () => Promise.reject(new Error('disk I/O error'));
  await renderAsync(<App services={phone} />);
  await screen.findByText('Snowblaze hit a problem');
  return phone;
}

it('takes the splash screen down once the map shows', async () => {
  const phone = new FakePhone(temporaryFolder());

  await mountApp(phone);

  expect(phone.showsSplashScreen).toBe(false);
});

describe('a fresh install with no network', () => {
  beforeEach(() => mountApp(new FakePhone(temporaryFolder())));

  it.each([
    ['My Tours', /^No tours yet/],
    ['Saved', 'No saved places yet'],
    ['Offline', 'Regions need a connection'],
  ])('has nothing under %s', async (tab, emptyState) => {
    await openTab(tab);

    expect(await screen.findByText(emptyState)).toBeOnTheScreen();
  });

  it('holds no places', async () => {
    await tap('Filters');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

it('opens each database once, though Android mounts the app again', async () => {
  const phone = new FakePhone(temporaryFolder());
  const open = jest.spyOn(phone.databases, 'open');
  await mountApp(phone);

  await screen.unmountAsync();
  await mountApp(phone);

  expect(open.mock.calls.flat().sort()).toEqual(['feed', 'user']);
});

it('takes the splash screen down when the launch fails', async () => {
  const phone = await launchWithBrokenStorage();

  expect(phone.showsSplashScreen).toBe(false);
});

it('offers a restart after a crash', async () => {
  const phone = await launchWithBrokenStorage();

  await tap('Restart');

  expect(phone.restarts).toBe(1);
});
