import { act, screen, waitFor } from '@testing-library/react-native';
import { aClosure, aFeature, aTrail } from '@/test/builders/feed';
import { at, eastward, square } from '@/test/builders/shapes';
import { openDetail } from '@/test/support/openDetail';
import { renderApp, tap } from '@/test/support/renderApp';

const SKI_TRAIL = aTrail({ id: 'ski', name: 'Ski Trail', geometry: eastward(-500, 500) });
const SNOWSHOE_TRAIL = aTrail({
  id: 'snowshoe',
  name: 'Snowshoe Trail',
  geometry: eastward(-500, 500),
});
const FOREST = aFeature({ id: 'forest', kind: 'area', geometry: square([-9000, -9000], 18_000) });
const FIRE_ORDER = aClosure({
  id: 'order',
  featureId: 'order',
  name: 'Ember Fire',
  geometry: square([0, 0], 500),
});

it('opens and highlights the trail that is tapped', async () => {
  const { phone } = await renderApp({ features: [SKI_TRAIL, FOREST] });

  await act(async () => phone.map.tap(at(0, 0), ['forest', 'ski']));

  expect(await screen.findByRole('heading', { name: 'Ski Trail' })).toBeOnTheScreen();
  expect(phone.map.featuresOf('selected')).toMatchObject([{ geometry: SKI_TRAIL.geometry }]);
});

it('hatches a closed road in its highlight, as the summer layer may be off', async () => {
  const road = aTrail({ seasonLayer: 'summer', subkind: 'road' });
  const closures = [aClosure({ featureId: road.id, type: 'seasonal' })];

  const { phone } = await openDetail(road, { closures });

  expect(phone.map.featuresOf('selected')).toMatchObject([{ properties: { closed: 1 } }]);
});

it('offers a short list where two trails share a track', async () => {
  const { phone } = await renderApp({ features: [SKI_TRAIL, SNOWSHOE_TRAIL] });
  await act(async () => phone.map.tap(at(0, 0), ['ski', 'snowshoe']));

  await tap(/^Snowshoe Trail/);

  expect(await screen.findByRole('heading', { name: 'Snowshoe Trail' })).toBeOnTheScreen();
});

it('closes Detail and its highlight on a tap in the forest beside it', async () => {
  const { phone } = await openDetail(SKI_TRAIL, { features: [FOREST] });

  await act(async () => phone.map.tap(at(0, 5000), ['forest']));

  await waitFor(() => expect(screen.queryAllByLabelText('Details').length).toBe(0));
  expect(phone.map.featuresOf('selected')).toEqual([]);
});

it('opens a closed area, though no feature stands behind it', async () => {
  const { phone } = await renderApp({ closures: [FIRE_ORDER] });

  await act(async () => phone.map.tap(at(100, 100), ['order']));

  expect(await screen.findByRole('heading', { name: 'Ember Fire' })).toBeOnTheScreen();
  expect(screen.getByText('Closed (emergency)')).toBeOnTheScreen();
});

it('lists the emergency closures in view', async () => {
  const washout = aClosure({ featureId: 'ski', geometry: SKI_TRAIL.geometry });
  await renderApp({ features: [SKI_TRAIL], closures: [FIRE_ORDER, washout] });

  await tap('2 emergency closures in view');

  expect(await screen.findByRole('button', { name: /^Ember Fire/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Ski Trail/ })).toBeOnTheScreen();
});

it('says so when asked for a feature that is not on the phone', async () => {
  const { stores } = await renderApp();

  await act(async () => stores.selection.getState().select({ type: 'feature', featureId: 'gone' }));

  expect(await screen.findByText('Not on this phone')).toBeOnTheScreen();
});
