import { aClosure, aFeature } from '@/test/builders/feed';
import { drawnMap } from '@/test/support/drawnMap';
import { fillFeed } from '@/test/support/fillFeed';

const TRAILHEAD = aFeature({ id: 'summer-lot', kind: 'trailhead', seasonLayer: 'summer' });

it('leaves a summer trailhead off the winter map', async () => {
  const map = await drawnMap({ features: [TRAILHEAD] });

  expect(await map.propertiesOf('amenities')).toEqual([]);
});

it('draws a summer trailhead that arrives while the summer layer is on', async () => {
  const map = await drawnMap({});
  map.stores.mapLayers.setState({ summer: true });
  await map.dataOf('amenities');

  await fillFeed(map.stores.feedDatabase, { features: [TRAILHEAD] });

  expect(await map.propertiesOf('amenities')).toMatchObject([{ featureId: 'summer-lot' }]);
});

it('draws a summer trailhead under an emergency closure with the layer off', async () => {
  const map = await drawnMap({
    features: [TRAILHEAD],
    closures: [aClosure({ featureId: 'summer-lot' })],
  });

  expect(await map.propertiesOf('amenities')).toMatchObject([{ emergency: 1 }]);
});

it('does not give a summer trailhead the blaze of a winter one', async () => {
  const map = await drawnMap({ features: [TRAILHEAD] });

  map.stores.mapLayers.setState({ summer: true });

  expect(await map.propertiesOf('amenities')).toMatchObject([{ marker: 'facility-hiking' }]);
});
