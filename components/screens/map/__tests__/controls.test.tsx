import { screen, waitFor } from '@testing-library/react-native';
import type { LocationAccess } from '@/services/location';
import { FakePhone } from '@/test/fakes/fakePhone';
import { ON_THE_TRAIL, openMap } from '@/test/support/openMap';
import { openTab, tap } from '@/test/support/renderApp';
import { temporaryFolder } from '@/test/support/temporaryFolder';

function openMapWith(access: Partial<LocationAccess>) {
  const phone = new FakePhone(temporaryFolder());
  phone.location.access = { ...phone.location.access, permission: 'granted', ...access };
  return openMap({}, { phone });
}

describe('location', () => {
  it('is first asked for when the locate button is tapped', async () => {
    const { phone } = await openMap();
    expect(phone.location.prompts).toBe(0);

    await tap('Show my location');

    expect(phone.location.prompts).toBe(1);
  });

  it.each([
    [{ permission: 'denied' }, 'Allow location to see where you are', 'app'],
    [{ isApproximate: true }, 'Allow precise location to follow trails', 'app'],
    [{ isSwitchedOn: false }, 'Location is switched off on this phone', 'location'],
  ] as const)('with %j says "%s" and opens the %s settings', async (access, message, page) => {
    const { phone } = await openMapWith(access);

    await tap('Open Settings');

    expect(screen.getByText(message)).toBeVisible();
    expect(phone.links.settings).toEqual([page]);
  });

  it('is released when another tab is opened', async () => {
    const { phone } = await openMapWith({ permission: 'granted' });
    expect(phone.location.watchers.size).toBe(1);

    await openTab('Offline');

    await waitFor(() => expect(phone.location.watchers.size).toBe(0));
  });
});

describe('with location denied', () => {
  const DENIED = { permission: 'denied', canAskAgain: false } as const;

  it('the map still opens a tapped trail', async () => {
    const { map, happen } = await openMapWith(DENIED);

    await happen(() => map.tap(ON_THE_TRAIL, ['trail-1']));

    expect(map.mounts).toBe(1);
    expect(await screen.findByRole('heading', { name: 'Test Trail' })).toBeVisible();
  });

  it('the locate button is crossed out', async () => {
    await openMapWith(DENIED);

    expect(screen.UNSAFE_getByProps({ label: 'Show my location' }).props.icon).toBe(
      'crosshairs-off',
    );
  });

  it('the locate button does not start following', async () => {
    const { stores } = await openMapWith(DENIED);

    await tap('Show my location');

    expect(stores.camera.getState().following).toBe('off');
  });

  it('the GPS dot that was showing is gone on return', async () => {
    const { phone, map, happen } = await openMapWith({ permission: 'granted' });
    await happen(() => phone.location.moveTo(ON_THE_TRAIL));
    expect(map.featuresOf('gps').at(-1)?.geometry).toMatchObject({ coordinates: ON_THE_TRAIL });

    phone.location.access = { ...phone.location.access, ...DENIED };
    await happen(phone.appState.comeBack);

    expect(map.featuresOf('gps')).toEqual([]);
  });
});

describe('the compass', () => {
  it('is hidden while north is up', async () => {
    await openMap();

    expect(screen.queryByLabelText('Face north')).toBeNull();
  });

  it('turns a turned map back', async () => {
    const { map, happen } = await openMap();
    await happen(() => map.dragTo(ON_THE_TRAIL, 13, 40));

    await tap('Face north');

    expect(map.moves).toEqual([{ center: ON_THE_TRAIL, zoom: 13, bearing: 0 }]);
  });
});

it('gives the scale in the chosen units', async () => {
  const { stores, happen } = await openMap();

  await happen(() => stores.settings.getState().change({ units: 'kilometres' }));

  expect(screen.getByText('500 m')).toBeVisible();
});
