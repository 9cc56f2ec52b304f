import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { EMPTY_CATALOG } from '@/data/sync/catalog';
import { aRegion } from '@/test/builders/feed';
import { ON_THE_TRAIL, openMap, REGION } from '@/test/support/openMap';
import { phoneWithRegions } from '@/test/support/phoneWithRegions';
import { tap } from '@/test/support/renderApp';

describe('about the feed', () => {
  it('gives the date of the data when offline', async () => {
    await openMap({ lastSyncAt: new Date(2027, 0, 6, 12) });

    expect(screen.getByText('Offline – showing downloaded data from Jan 6')).toBeVisible();
  });

  it('has a screen reader say that the phone is offline', async () => {
    await openMap({ lastSyncAt: new Date(2027, 0, 2, 12) });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Offline – showing downloaded data from Jan 2',
    );
  });

  it('says so as soon as the network is lost', async () => {
    const { phone, goOnline, happen } = await openMap();
    await goOnline();
    expect(screen.queryByText(/^Offline – /)).not.toBeOnTheScreen();

    await happen(() => phone.network.setOnline(false));

    expect(screen.getByText(/^Offline – showing downloaded data/)).toBeVisible();
  });

  it('asks for a connection on a first launch with none', async () => {
    const { stores, happen } = await openMap();

    await happen(() => stores.feed.setState(EMPTY_CATALOG));

    expect(screen.getByText('Offline – connect to load trails and closures')).toBeVisible();
  });

  it('counts the regions while they first load', async () => {
    const { stores, happen } = await openMap({ regions: [REGION, aRegion({ id: 'mt-hood' })] });

    await happen(() => stores.feed.setState({ isSyncing: true }));

    expect(screen.getByText('Loading trails and places… 1 of 2 regions')).toBeVisible();
  });

  it('notes a refused update', async () => {
    const { stores, happen } = await openMap();

    await happen(() => stores.feed.setState({ hasNetwork: true, failure: 'refused' }));

    expect(screen.getByText('Update failed')).toBeVisible();
  });
});

describe('about the place in view', () => {
  it('says when it is outside the coverage', async () => {
    const { dragTo } = await openMap();

    await dragTo([-110, 47]);

    expect(screen.getByText('Outside coverage area.')).toBeVisible();
  });

  it('says, offline, that its region is not downloaded', async () => {
    await openMap();

    expect(screen.getByText('Central Oregon is not downloaded')).toBeVisible();
  });

  it('says nothing of a region that is', async () => {
    await openMap({}, { phone: await phoneWithRegions(REGION) });

    expect(screen.queryByText(/Central Oregon/)).toBeNull();
  });

  it('offers its region, with the size, when online', async () => {
    const { goOnline } = await openMap();

    await goOnline();

    expect(screen.getByText('Use Central Oregon offline (12 MB, free)')).toBeVisible();
  });

  it('offers it again once a failed download has been cancelled', async () => {
    const { stores, goOnline, happen } = await openMap();
    await happen(() =>
      stores.downloads.setState({ queue: [REGION], failures: { [REGION.id]: 'damaged' } }),
    );
    await goOnline();

    await happen(() => stores.downloads.getState().cancel(REGION.id));

    expect(screen.getByText(/^Use Central Oregon offline/)).toBeVisible();
  });

  it('drops the offer when it is dismissed', async () => {
    const { goOnline } = await openMap();
    await goOnline();

    await tap('Dismiss');

    expect(screen.queryByText(/^Use Central Oregon/)).toBeNull();
  });

  it('does not let a bare map pass for bare ground', async () => {
    const { dragTo } = await openMap({}, { phone: await phoneWithRegions(REGION) });

    await dragTo([-120.5, 43.5]);

    expect(await screen.findByText(/^No winter trails listed here/)).toBeVisible();
  });
});

describe('with the summer layer on', () => {
  async function openWithSummerLayer() {
    const app = await openMap();
    const loadSummerFeatures = jest.fn(async () => false);
    app.stores.feed.setState({ loadSummerFeatures });
    await app.goOnline();
    await app.happen(() => app.stores.mapLayers.getState().show('summer', true));
    return { ...app, loadSummerFeatures };
  }

  it('asks for the roads in view', async () => {
    const { stores, loadSummerFeatures } = await openWithSummerLayer();

    expect(loadSummerFeatures.mock.calls).toEqual([[stores.camera.getState().viewport.bounds]]);
  });

  it('says when they could not be had', async () => {
    await openWithSummerLayer();

    expect(await screen.findByText(/here are not on this phone$/)).toBeVisible();
  });

  it('says when the map is too far out to show them', async () => {
    const { dragTo } = await openWithSummerLayer();

    await dragTo(ON_THE_TRAIL, 6);

    expect(screen.getByText('Zoom in to see summer roads and trails')).toBeVisible();
  });
});
