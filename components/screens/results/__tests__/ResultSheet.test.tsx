import { act, screen, within } from '@testing-library/react-native';
import { aClosure, aFeature, aRegion } from '@/test/builders/feed';
import { aFilter } from '@/test/builders/filter';
import { at, point } from '@/test/builders/shapes';
import type { FeedContents } from '@/test/support/fillFeed';
import { renderApp, tap } from '@/test/support/renderApp';
import type { FilterState } from '@/utils/filter/filterState';

const OTTER = aFeature({
  id: 'otter',
  name: 'Otter Sno-Park',
  geometry: point(0, 0),
  activities: ['snowshoe'],
  facilities: ['bathroom'],
  passRequired: 'State permit',
});
const MARTEN = aFeature({
  id: 'marten',
  name: 'Marten Sno-Park',
  geometry: point(9000, 0),
  activities: ['snowshoe'],
});
const SNOWSHOE: Partial<FilterState> = { activities: ['snowshoe'] };

/** Applies a filter with the map a mile west of Otter Sno-Park. */
async function showResults(choices: Partial<FilterState>, contents: FeedContents = {}) {
  const app = await renderApp({ features: [OTTER, MARTEN], ...contents });
  await act(async () => app.phone.map.dragTo(at(-1609, 0), 11));
  await act(async () => app.stores.filter.getState().apply(aFilter(choices)));
  return app;
}

async function listedNames() {
  return (await screen.findAllByText(/Sno-Park$/)).map((name) => name.props.children);
}

it('shows the status, pass, sports, facilities and distance in a row', async () => {
  await showResults(SNOWSHOE);

  const row = await screen.findByRole('button', { name: /^Otter/ });

  expect(row).toHaveTextContent(/State permit.*Open.*1\.0 mi/);
  expect(within(row).getByLabelText('Snowshoe, Bathroom')).toBeOnTheScreen();
});

it('warns in a row of a closure that starts within the week', async () => {
  await showResults(SNOWSHOE, {
    closures: [aClosure({ featureId: 'otter', startsAt: '2027-01-09T08:00:00Z' })],
  });

  expect(await screen.findByText('Closes Saturday')).toBeOnTheScreen();
});

it("ranks from the map's centre when there is no GPS dot", async () => {
  await showResults(SNOWSHOE);

  expect(await listedNames()).toEqual(['Otter Sno-Park', 'Marten Sno-Park']);
});

it('ranks from the GPS dot as soon as there is one', async () => {
  const { stores } = await showResults(SNOWSHOE);

  const fix = { position: at(8000, 0), accuracyM: 5, courseDegrees: null, timeMs: 0 };
  await act(async () => stores.location.setState({ fix }));

  expect(await listedNames()).toEqual(['Marten Sno-Park', 'Otter Sno-Park']);
});

it('offers to rank afresh once the map has moved on', async () => {
  const { phone } = await showResults(SNOWSHOE);
  await act(async () => phone.map.dragTo(at(9000, 0)));

  await tap('Sort from here');

  expect(await listedNames()).toEqual(['Marten Sno-Park', 'Otter Sno-Park']);
});

it('flies to a row and opens its Detail', async () => {
  const { phone } = await showResults(SNOWSHOE);

  await tap(/^Marten/);

  expect(await screen.findByRole('heading', { name: 'Marten Sno-Park' })).toBeOnTheScreen();
  expect(phone.map.moves.at(-1)?.center[0]).toBeCloseTo(at(9000, 0)[0]);
});

it('has the same order after Back, though the map has moved', async () => {
  await showResults(SNOWSHOE);
  await tap(/^Marten/);

  await tap('Back');

  expect(await listedNames()).toEqual(['Otter Sno-Park', 'Marten Sno-Park']);
});

it('frames the nearest match in one tap when none is in view', async () => {
  const { phone } = await showResults({ facilities: ['bathroom'] });
  await act(async () => phone.map.dragTo(at(-90_000, 0)));

  await tap('Show the nearest');

  expect(phone.map.moves.at(-1)?.center[0]).toBeCloseTo(at(0, 0)[0]);
});

it('does not count a match that it covers as in view', async () => {
  const { phone } = await showResults({ facilities: ['bathroom'] });

  await act(async () => phone.map.dragTo(at(0, -2000), 11));
  expect(await screen.findByText(/^1 in view/)).toBeOnTheScreen();

  await act(async () => phone.map.dragTo(at(0, 2000), 11));
  expect(await screen.findByText(/^None in view/)).toBeOnTheScreen();
});

it('with no matches, drops the choice that it names in one tap', async () => {
  await showResults({ ...SNOWSHOE, facilities: ['cabin'] });

  await tap('Drop “Cabin”');

  expect(await screen.findByRole('heading', { name: '2 matches' })).toBeOnTheScreen();
});

it('adds the sno-parks to a filter for trailheads in one tap', async () => {
  await showResults({ kinds: ['trailhead'] });

  await tap('Add 2 matching sno-parks');

  expect(await listedNames()).toEqual(['Otter Sno-Park', 'Marten Sno-Park']);
});

it('does not blame the filter when the phone holds no places yet', async () => {
  await showResults(SNOWSHOE, { features: [] });

  expect(await screen.findByText(/^No places are on this phone yet/)).toBeOnTheScreen();
});

it('warns that matches may be missing while a region has not arrived', async () => {
  await showResults(SNOWSHOE, { regions: [aRegion(), aRegion({ id: 'mt-hood' })] });

  expect(await screen.findByText(/places of 1 region are not on this phone/)).toBeOnTheScreen();
});

it('can undo Clear', async () => {
  const { stores } = await showResults(SNOWSHOE);
  await tap('Clear filters');

  await tap('Undo');

  expect(stores.filter.getState().filter).toEqual(aFilter(SNOWSHOE));
});
