import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { TILE_FOLDER } from '@/data/downloads/paths';
import { aRegion } from '@/test/builders/feed';
import { phoneWithRegions } from '@/test/support/phoneWithRegions';
import { openTab, renderApp, tap } from '@/test/support/renderApp';

const PACK = { tileBytes: 10_000_000, tileUnpackedBytes: 12_000_000, tileChecksum: 'pack-1' };
const BEND = aRegion({ ...PACK, dataVersion: 3, dataSizeMb: 1 });
const HOOD = aRegion({ ...BEND, id: 'mt-hood', name: 'Mt Hood', bbox: [-122.5, 44.9, -120, 45.7] });

const newer = (region) => ({ ...region, dataVersion: 4 });

async function openScreen({ offered = [BEND], installed = [] } = {}) {
  const app = await renderApp(
    { regions: offered },
    { phone: await phoneWithRegions(...installed) },
  );
  await openTab('Offline');
  await screen.findByText(offered.length > 0 ? /free$/ : 'Try again');
  return app;
}

/** Shows a download as it would stand online, since no HTTP answer can reach these tests. */
async function openScreenMidDownload(downloads) {
  const { stores, goOnline } = await openScreen({ offered: [BEND, HOOD] });
  await act(async () => stores.downloads.setState({ queue: [BEND], ...downloads }));
  await goOnline();
}

it('lists a region with its known places, size and version', async () => {
  await openScreen();

  const card = within(screen.getByLabelText('Central Oregon'));
  expect(card.getByText('Bend, Mt Bachelor')).toBeVisible();
  expect(card.getByText('11 MB · version 3')).toBeVisible();
});

it('shows a downloaded region as Ready, with the day that it came', async () => {
  await openScreen({ installed: [BEND] });

  expect(screen.getByText('Ready')).toBeVisible();
  expect(screen.getByText('11 MB · version 3 · Jan 7')).toBeVisible();
});

it('shows the storage used and free', async () => {
  await openScreen({ installed: [BEND] });

  expect(screen.getByText('12 MB used')).toBeVisible();
  expect(screen.getByText('20.0 GB free')).toBeVisible();
});

it('counts no storage for tiles that a restored backup did not bring', async () => {
  const phone = await phoneWithRegions(BEND);
  await phone.files.remove(TILE_FOLDER);
  await renderApp({ regions: [BEND] }, { phone });

  await openTab('Offline');

  expect(await screen.findByText('Incomplete')).toBeVisible();
  expect(await screen.findByText('0 MB used')).toBeVisible();
});

it('still lists a downloaded region that the feed has dropped', async () => {
  await openScreen({ offered: [HOOD], installed: [BEND] });

  expect(screen.getByRole('button', { name: 'Delete Central Oregon' })).toBeVisible();
});

it('says that regions need a connection before the first sync', async () => {
  await openScreen({ offered: [] });

  expect(screen.getByText('Regions need a connection')).toBeVisible();
});

it('syncs on a pull', async () => {
  const { stores } = await openScreen();

  fireEvent(screen.getByText('Oregon'), 'refresh');

  expect(stores.feed.getState().isSyncing).toBe(true);
  await act(stores.feed.getState().refresh);
});

describe('a download', () => {
  it('waits for a connection when it is asked for offline', async () => {
    await openScreen();

    await tap('Download Central Oregon');

    expect(screen.getByText('Waiting for a connection · 11 MB')).toBeVisible();
  });

  it('keeps its place in the list until the next visit', async () => {
    await openScreen();

    await tap('Download Central Oregon');
    expect(screen.queryByText('On this phone')).toBeNull();

    await openTab('Saved');
    await openTab('Offline');
    expect(screen.getByText('On this phone')).toBeVisible();
  });

  it('can be cancelled', async () => {
    await openScreen();
    await tap('Download Central Oregon');

    await tap('Cancel Central Oregon');

    expect(screen.getByRole('button', { name: 'Download Central Oregon' })).toBeVisible();
  });

  it('shows its progress in MB, and the next as queued', async () => {
    await openScreenMidDownload({
      queue: [BEND, HOOD],
      active: { regionId: BEND.id, receivedBytes: 5_500_000 },
    });

    expect(screen.getByText('5.5 of 11 MB')).toBeVisible();
    expect(screen.getByLabelText('Downloading Central Oregon')).toHaveAccessibilityValue({
      now: 50,
    });
    expect(screen.getByText('Queued · 11 MB')).toBeVisible();
  });

  it.each([
    ['storage', 'Not enough storage'],
    ['refused', 'Download failed'],
    ['connection', 'Connection lost'],
  ])('that failed (%s) reads "%s" and offers Retry', async (failure, words) => {
    await openScreenMidDownload({ failures: { [BEND.id]: failure } });

    expect(screen.getByText(words)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry Central Oregon' })).toBeVisible();
  });

  it('that failed is back in the queue on Retry', async () => {
    await openScreenMidDownload({
      queue: [BEND, HOOD],
      failures: { [BEND.id]: 'refused' },
      active: { regionId: HOOD.id, receivedBytes: 0 },
    });

    await tap('Retry Central Oregon');

    expect(screen.getByText('Queued · 11 MB')).toBeVisible();
  });
});

describe('an update', () => {
  it('is offered with its size, which leaves out an unchanged pack', async () => {
    await openScreen({ offered: [newer(BEND)], installed: [BEND] });

    expect(screen.getByText('Outdated · update to version 4 is 1.0 MB')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Update Central Oregon' })).toBeVisible();
  });

  it('that has to wait says that the old map still works', async () => {
    await openScreen({ offered: [newer(BEND)], installed: [BEND] });

    await tap('Update Central Oregon');

    expect(screen.getByText('The map on this phone still works.')).toBeVisible();
  });

  it('is queued for every outdated region by Update all', async () => {
    await openScreen({ offered: [newer(BEND), newer(HOOD)], installed: [BEND, HOOD] });

    await tap('Update all');

    expect(screen.getAllByText(/^Waiting for a connection/)).toHaveLength(2);
  });
});

describe('Delete', () => {
  it('removes the region and frees its storage once confirmed', async () => {
    await openScreen({ installed: [BEND] });

    await tap('Delete Central Oregon');
    await tap('Delete');

    expect(await screen.findByText('0 MB used')).toBeVisible();
    expect(screen.queryByText('Ready')).toBeNull();
  });

  it('keeps the region when the user thinks better of it', async () => {
    await openScreen({ installed: [BEND] });

    await tap('Delete Central Oregon');
    await tap('Cancel');

    expect(screen.getByText('Ready')).toBeVisible();
  });
});
