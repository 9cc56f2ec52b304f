import { waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@/common/time';
import { aClosure, aFeature, aTrail } from '@/test/builders/feed';
import { ON_THE_TRAIL, openMap, REGION } from '@/test/support/openMap';
import { phoneWithRegions } from '@/test/support/phoneWithRegions';
import { tap } from '@/test/support/renderApp';

describe('the map screen does not render again, or resend its data, for', () => {
  async function countWork({ map, happen }, event: (step: number) => unknown) {
    map.renders = 0;
    map.calls.length = 0;
    for (const step of [1, 2, 3]) await happen(() => event(step));
    const sent = map.calls.filter(([name]) => name === 'setSource').map(([, id]) => id);
    return { renders: map.renders, sent };
  }

  it('a pan', async () => {
    const app = await openMap();

    const work = await countWork(app, (step) => app.map.dragTo([-121.5, 44 + step / 100]));

    expect(work).toEqual({ renders: 0, sent: [] });
  });

  it('a GPS fix, which moves only the dot', async () => {
    const app = await openMap();
    await tap('Show my location');

    const work = await countWork(app, (step) =>
      app.phone.location.moveTo([-121.5, 44 + step / 100]),
    );

    expect(work).toEqual({ renders: 0, sent: ['gps', 'gps', 'gps'] });
  });

  it('a download’s progress', async () => {
    const app = await openMap();

    const work = await countWork(app, (receivedBytes) =>
      app.stores.downloads.setState({ active: { regionId: REGION.id, receivedBytes } }),
    );

    expect(work).toEqual({ renders: 0, sent: [] });
  });

  it('a minute in which no closure starts or ends', async () => {
    const app = await openMap({ closures: [aClosure()] });

    const work = await countWork(app, () => app.phone.clock.advance(MINUTE_MS));

    expect(work).toEqual({ renders: 0, sent: [] });
  });
});

describe('with no network, on the minute', () => {
  const IN_A_MINUTE = '2027-01-07T20:01:00Z';

  it('a closure that starts is hatched', async () => {
    const { phone, map, happen } = await openMap({
      closures: [aClosure({ startsAt: IN_A_MINUTE })],
    });
    expect(map.featuresOf('emergency-closures')).toEqual([]);

    await happen(() => phone.clock.advance(MINUTE_MS));

    await waitFor(() => expect(map.featuresOf('emergency-closures')).not.toEqual([]));
  });

  it('a season that ends takes its hatch with it', async () => {
    const closures = [aClosure({ type: 'seasonal', endsAt: IN_A_MINUTE })];
    const { phone, map, happen } = await openMap({ closures });
    const seasonalFlag = () => map.featuresOf('winter-lines')[0].properties?.seasonal;
    expect(seasonalFlag()).toBe(1);

    await happen(() => phone.clock.advance(MINUTE_MS));

    await waitFor(() => expect(seasonalFlag()).toBe(0));
  });
});

describe('the base map', () => {
  const LOCAL = { 'local-map': true, 'online-map': false };

  it('comes from the phone over a downloaded region, however well the feed seems to be', async () => {
    const { map, goOnline } = await openMap({}, { phone: await phoneWithRegions(REGION) });

    await goOnline();

    expect(map.view?.sourceVisibility).toMatchObject(LOCAL);
  });

  it('comes from the feed elsewhere, with one hillshade only', async () => {
    const { map, goOnline } = await openMap();

    await goOnline();

    expect(map.view?.sourceVisibility).toEqual({
      'online-map': true,
      'online-terrain': true,
      'local-map': false,
      'local-terrain': false,
    });
  });

  it('comes from the phone again when the feed fails', async () => {
    const { map, stores, goOnline, happen } = await openMap();
    await goOnline();

    await happen(() => stores.feed.setState({ failure: 'slow' }));

    expect(map.view?.sourceVisibility).toMatchObject(LOCAL);
  });

  it('is mounted afresh, at the same place, when a region has been downloaded', async () => {
    const { map, stores, happen } = await openMap();

    await happen(() => stores.downloads.setState({ installed: [{ ...REGION, downloadedMs: 0 }] }));

    expect(map.mounts).toBe(2);
    expect(map.view?.initialCamera.center).toEqual(ON_THE_TRAIL);
  });

  it('keeps its style when the theme changes during planning', async () => {
    const { map, stores, happen } = await openMap();
    const style = map.view?.mapStyle;
    await happen(() => map.longPress(ON_THE_TRAIL));

    await happen(() => stores.settings.getState().change({ theme: 'dark' }));

    expect(map.view?.mapStyle).toBe(style);
  });
});

it('zooms in on a tapped cluster until it opens', async () => {
  const { map, happen, dragTo } = await openMap();
  await dragTo(ON_THE_TRAIL, 5);
  const cluster = {
    sourceId: 'destinations',
    properties: { cluster_id: 1 },
    position: ON_THE_TRAIL,
  };

  await happen(() => map.tap(ON_THE_TRAIL, [cluster]));

  expect(map.moves).toMatchObject([{ zoom: await map.clusterOpeningZoom() }]);
});

it('takes a layer off the map when its switch is turned off', async () => {
  const { map } = await openMap({ features: [aTrail(), aFeature({ kind: 'station' })] });
  expect(map.featuresOf('amenities')).toHaveLength(1);

  await tap('Layers');
  await tap('Snow stations', 'switch');

  await waitFor(() => expect(map.featuresOf('amenities')).toEqual([]));
});
