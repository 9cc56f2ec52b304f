import { act, screen, waitFor } from '@testing-library/react-native';
import { TILE_FOLDER } from '@/data/downloads/paths';
import { aFeature, aRegion } from '@/test/builders/feed';
import { aFilter } from '@/test/builders/filter';
import { at, point } from '@/test/builders/shapes';
import { aTerrainTile } from '@/test/builders/terrain';
import { aSkiTrail } from '@/test/builders/tours';
import { renderApp, tap } from '@/test/support/renderApp';
import { draw } from '@/test/support/renderTours';

const LOT = aFeature({ id: 'lot', name: 'Elk Sno-Park', geometry: point(0, 0) });
const TRAILS = { features: [LOT, aSkiTrail('Bend', '0,0 1609,0 1609,1609')] };
const END_TO_END = '0,0 1609,1609';

const openDetail = (stores) =>
  act(async () => stores.selection.getState().select({ type: 'feature', featureId: 'lot' }));
const waypointNames = (stores) => stores.planner.getState().draft.waypoints.map(({ name }) => name);

it('shows the distance along the trail between taps that fall beside it', async () => {
  const { phone } = await renderApp(TRAILS);

  await draw(phone, '0,-15 1620,1609');

  expect(await screen.findByLabelText('Distance: 2.0 mi')).toBeOnTheScreen();
});

it('draws a leg that no trail serves dashed, and calls it off-trail', async () => {
  const { phone } = await renderApp();

  await draw(phone, '0,0 1609,0');

  expect(await screen.findByText(/1\.0 mi off-trail/)).toBeOnTheScreen();
  expect(phone.map.featuresOf('tour')).toMatchObject([{ properties: { isOffTrail: 1 } }]);
});

it('takes its sport from the filter', async () => {
  const prepare = ({ filter }) => filter.getState().apply(aFilter({ activities: ['snowshoe'] }));
  const { phone } = await renderApp({}, { prepare });

  await draw(phone, '0,0');

  expect(await screen.findByLabelText('Sport: Snowshoe')).toBeOnTheScreen();
});

it('routes again when the sport changes', async () => {
  const { phone } = await renderApp(TRAILS);
  await draw(phone, END_TO_END);

  await tap(/^Sport/);
  await tap('Snowmobile', 'checkbox');

  expect(await screen.findByText(/1\.4 mi off-trail/)).toBeOnTheScreen();
});

it('moves a selected waypoint to the next tap', async () => {
  const { phone } = await renderApp(TRAILS);
  const pin = { sourceId: 'tour-pins', properties: { index: 1 }, position: at(1609, 1609) };
  await draw(phone, END_TO_END);

  await act(async () => phone.map.tap(pin.position, [pin]));
  await act(async () => phone.map.tap(at(1609, 0)));

  expect(await screen.findByLabelText('Distance: 1.0 mi')).toBeOnTheScreen();
});

it('returns to the start along the trails', async () => {
  const { phone } = await renderApp(TRAILS);
  await draw(phone, END_TO_END);

  await tap('Waypoints');
  await tap('Return to start');
  await tap('Close');

  expect(await screen.findByLabelText('Distance: 4.0 mi')).toBeOnTheScreen();
});

it('shows a dash for the climb, and offers the download, without terrain', async () => {
  const { phone } = await renderApp({ regions: [aRegion({ tileChecksum: 'a'.repeat(32) })] });

  await draw(phone, END_TO_END);

  expect(await screen.findByLabelText('Climb: —')).toBeOnTheScreen();
  expect(screen.getByText('Get Central Oregon to see the climb')).toBeOnTheScreen();
});

it('shows the climb and the profile from the terrain on the phone', async () => {
  const { phone } = await renderApp();
  const step = aTerrainTile({ z: 10, x: 166, y: 372 }, (eastM) => (eastM < 800 ? 1524 : 1585));
  await phone.files.write(`${TILE_FOLDER}/terrain/10/166/372.png`, step);

  await draw(phone, '0,0 1609,0');

  expect(await screen.findByLabelText('Climb: 200 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Elevation profile, from 5,000 ft to 5,200 ft')).toBeOnTheScreen();
});

it.each([
  ['Add to tour', [undefined, 'Elk Sno-Park']],
  ['Directions from here', ['Elk Sno-Park', undefined]],
])('puts a place in the draft by "%s"', async (action, names) => {
  const { phone, stores } = await renderApp(TRAILS);
  await draw(phone, '5000,5000');
  await openDetail(stores);

  await tap(action);

  expect(await screen.findByLabelText('Waypoints: 2')).toBeOnTheScreen();
  expect(waypointNames(stores)).toEqual(names);
});

it('does not pull the map back from where it was panned while the route was being found', async () => {
  const { phone, stores } = await renderApp(TRAILS);
  await draw(phone, '0,0');

  await act(async () => {
    phone.map.tap(at(100, 0));
    phone.map.dragTo(at(3000, 0), 15);
  });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save tour' })).toBeEnabled());
  expect(stores.camera.getState().viewport.center).toEqual(at(3000, 0));
});
