import { aClosure, aRegion, aTrail } from '@/test/builders/feed';
import { aFilter } from '@/test/builders/filter';
import { drawnMap } from '@/test/support/drawnMap';
import { fillFeed } from '@/test/support/fillFeed';

const aRoad = (values = {}) => aTrail({ seasonLayer: 'summer', subkind: 'road', ...values });

describe('the file of trails', () => {
  it('gets a new name when a flag changes, so that the map loads it again', async () => {
    const map = await drawnMap({ features: [aTrail()] });
    const before = await map.dataOf('winter-lines');

    map.stores.filter.getState().apply(aFilter({ pass: 'required' }));

    expect(await map.dataOf('winter-lines')).not.toBe(before);
  });

  it('is not written again for a switch that does not touch it', async () => {
    const map = await drawnMap({ features: [aTrail()] });
    const before = await map.dataOf('winter-lines');

    map.stores.mapLayers.getState().show('businesses', false);

    expect(await map.dataOf('winter-lines')).toBe(before);
  });

  it('is not written again for an emergency, which is drawn over it', async () => {
    const map = await drawnMap({ features: [aTrail()] });
    const before = await map.dataOf('winter-lines');

    await fillFeed(map.stores.feedDatabase, { closures: [aClosure({ type: 'emergency' })] });

    expect(await map.dataOf('winter-lines')).toBe(before);
  });

  it('is not written again when a road’s season turns', async () => {
    const closures = [
      aClosure({ featureId: 'road', type: 'seasonal', endsAt: '2027-01-08T08:00:00Z' }),
    ];
    const map = await drawnMap({ features: [aTrail(), aRoad({ id: 'road' })], closures });
    const before = await map.dataOf('winter-lines');

    const relaunched = await map.relaunchOn('2027-01-09T20:00:00Z');

    expect(await relaunched.dataOf('winter-lines')).toBe(before);
  });

  it('is not written for a filter that has been replaced meanwhile', async () => {
    const map = await drawnMap({ features: [aTrail()] });
    const { mapData, filter } = map.stores;
    const hasReadOneSource = new Promise((resolve) => mapData.subscribe(resolve));
    void mapData.getState().catchUp();
    await hasReadOneSource;

    filter.getState().apply(aFilter({ pass: 'required' }));
    await mapData.getState().catchUp();

    expect(await map.phone.files.list('map-data/winter-lines')).toHaveLength(1);
  });

  it('serves again after a relaunch', async () => {
    const map = await drawnMap({ features: [aTrail()] });
    const before = await map.dataOf('winter-lines');

    const relaunched = await map.relaunchOn('2027-01-09T20:00:00Z');

    expect(await relaunched.dataOf('winter-lines')).toBe(before);
  });

  it('is written again when a season has ended while the app was closed', async () => {
    const closures = [aClosure({ type: 'seasonal', endsAt: '2027-01-08T08:00:00Z' })];
    const map = await drawnMap({ features: [aTrail()], closures });
    await map.dataOf('winter-lines');

    const relaunched = await map.relaunchOn('2027-01-09T20:00:00Z');

    expect(await relaunched.propertiesOf('winter-lines')).toMatchObject([{ seasonal: 0 }]);
  });

  it('is written again when it has gone, as after a restore from backup', async () => {
    const map = await drawnMap({ features: [aTrail()] });
    await map.dataOf('winter-lines');
    await map.phone.files.remove('map-data');

    const relaunched = await map.relaunchOn('2027-01-09T20:00:00Z');

    expect(await relaunched.featuresOf('winter-lines')).toHaveLength(1);
  });

  it('is written again when a region’s features change', async () => {
    const map = await drawnMap({ features: [aTrail({ name: 'Old' })] });
    await map.dataOf('winter-lines');

    await fillFeed(map.stores.feedDatabase, {
      regions: [aRegion({ dataChecksum: 'data-2' })],
      features: [aTrail({ name: 'New' })],
    });

    expect(await map.propertiesOf('winter-lines')).toMatchObject([{ name: 'New' }]);
  });

  it('is written again when a restored server undoes a change that was not its newest', async () => {
    const newest = aClosure({
      id: 'newest',
      featureId: 'other',
      publishedAt: '2027-01-07T00:00:00Z',
    });
    const changed = aClosure({ publishedAt: '2027-01-06T00:00:00Z' });
    const map = await drawnMap({ features: [aTrail()], closures: [changed, newest] });
    await map.dataOf('winter-lines');

    await fillFeed(map.stores.feedDatabase, { closures: [aClosure({ type: 'seasonal' }), newest] });

    expect(await map.propertiesOf('winter-lines')).toMatchObject([{ seasonal: 1 }]);
  });

  it('leaves only the one before it on disk', async () => {
    const map = await drawnMap({ features: [aTrail()] });

    for (const day of [0, 1, 2, 3]) {
      map.stores.filter.getState().apply(aFilter({ days: [day] }));
      await map.dataOf('winter-lines');
    }

    expect(await map.phone.files.list('map-data/winter-lines')).toHaveLength(2);
  });
});

describe('on a full phone', () => {
  async function fullPhone() {
    const closures = [aClosure({ geometry: aTrail().geometry })];
    const map = await drawnMap({ features: [aTrail()], closures });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const append = jest.spyOn(map.phone.files, 'append').mockRejectedValue(new Error('Disk full'));
    await map.stores.mapData.getState().catchUp();
    return { ...map, makeRoom: () => append.mockRestore() };
  }
  afterEach(() => jest.restoreAllMocks());

  it('closures are still drawn', async () => {
    const map = await fullPhone();

    expect(await map.featuresOf('emergency-closures')).not.toEqual([]);
  });

  it('trails come on a retry once there is room', async () => {
    const map = await fullPhone();

    map.makeRoom();

    expect(await map.featuresOf('winter-lines')).toHaveLength(1);
    expect(map.stores.mapData.getState().hasFailed).toBe(false);
  });
});

describe('summer roads', () => {
  async function withSummerLayer(contents: Parameters<typeof drawnMap>[0]) {
    const map = await drawnMap(contents);
    map.stores.mapLayers.getState().show('summer', true);
    return map;
  }

  it('are off until switched on', async () => {
    const map = await drawnMap({ features: [aRoad()] });

    expect(await map.dataOf('summer-lines')).toBeUndefined();
  });

  it('follow a change of their default in Settings', async () => {
    const map = await drawnMap({ features: [aRoad()] });

    map.stores.settings.getState().change({ showsSummerLayer: true });

    expect(await map.propertiesOf('summer-lines')).toMatchObject([{ bright: 1 }]);
  });

  it('come only from the regions in view', async () => {
    const map = await withSummerLayer({
      regions: [aRegion(), aRegion({ id: 'sawtooths', bbox: [-115, 43, -113, 45] })],
      features: [aRoad({ id: 'near' }), aRoad({ id: 'far', regionId: 'sawtooths' })],
    });

    expect(await map.propertiesOf('summer-lines')).toMatchObject([{ featureId: 'near' }]);
  });

  it('dim under any filter', async () => {
    const map = await withSummerLayer({ features: [aRoad()] });

    map.stores.filter.getState().apply(aFilter({ pass: 'none' }));

    expect(await map.propertiesOf('summer-lines')).toMatchObject([{ bright: 0 }]);
  });

  it('are flagged while out of season', async () => {
    const closures = [aClosure({ type: 'seasonal' })];
    const map = await withSummerLayer({ features: [aRoad()], closures });

    expect(await map.propertiesOf('summer-lines')).toMatchObject([{ seasonal: 1 }]);
  });
});
