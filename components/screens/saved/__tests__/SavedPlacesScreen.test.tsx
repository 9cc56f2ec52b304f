import { act, fireEvent, screen } from '@testing-library/react-native';
import { allSavedPlaces } from '@/data/database/savedPlaces';
import { raisedRevisions } from '@/stores/feedStore';
import { aClosure, aFeature, anEvent } from '@/test/builders/feed';
import { fillFeed } from '@/test/support/fillFeed';
import { openTab, renderApp, tap } from '@/test/support/renderApp';
import { newSavedPlace } from '@/utils/saved/savedPlace';

const PARK = aFeature({
  id: 'park',
  name: 'Alder Sno-Park',
  passRequired: 'Oregon Sno-Park permit',
});
const NEIGHBOUR = aFeature({ id: 'neighbour' });
const ROAD = aFeature({ id: 'road', seasonLayer: 'summer' });

async function openSaved({ saved = PARK, note = '', features = [PARK], closures = [] } = {}) {
  const place = { ...newSavedPlace(saved, new Date(0)), note };
  const app = await renderApp(
    { features, closures },
    { prepare: (stores) => stores.savedPlaces.getState().put(place) },
  );
  await openTab('Saved');
  return app;
}

async function typeNote(text) {
  await tap('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

it('says so when nothing is saved', async () => {
  await renderApp();
  await openTab('Saved');

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

it('shows a place with its pass, status and distance', async () => {
  await openSaved({ closures: [aClosure({ featureId: 'park' })] });

  const row = await screen.findByRole('button', { name: /^Alder Sno-Park/ });

  expect(row).toHaveTextContent(/Oregon Sno-Park permit.*Closed.*\d mi/);
});

it.each([
  ['2027-01-16', 'Sat, Jan 16, 9:00 am – 1:00 pm PST'],
  ['2027-01-02', 'Ended · Sat, Jan 2, 9:00 am – 1:00 pm PST'],
])('dates a saved event on %s as "%s"', async (day, words) => {
  const event = anEvent({ startsAt: `${day}T17:00:00Z`, endsAt: `${day}T21:00:00Z` });

  await openSaved({ saved: event, features: [event] });

  expect(await screen.findByText(words)).toBeOnTheScreen();
});

it('syncs on a pull', async () => {
  const { stores } = await openSaved();

  fireEvent(await screen.findByText('Alder Sno-Park'), 'refresh');

  expect(stores.feed.getState().isSyncing).toBe(true);
  await act(stores.feed.getState().refresh);
});

it('shows a note once it is saved', async () => {
  await openSaved();

  await typeNote('Full by 9');
  await tap('Save note');

  expect(await screen.findByText('Full by 9')).toBeOnTheScreen();
});

it('counts the characters of a note', async () => {
  await openSaved();

  await typeNote('Full by 9');

  expect(screen.getByText('9 / 500')).toBeOnTheScreen();
});

it('will not save a note of over 500 characters', async () => {
  await openSaved();

  await typeNote('a'.repeat(501));

  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

it('asks before it throws a typed note away', async () => {
  await openSaved();
  await typeNote('Full by 9');

  await tap('Cancel');
  await tap('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Full by 9');
});

it('keeps a typed note on screen when it cannot be stored', async () => {
  const { stores } = await openSaved();
  await typeNote('Full by 9');
  await stores.userDatabase.run('PRAGMA query_only = ON');

  await tap('Save note');

  await screen.findAllByText(/could not be saved/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Full by 9');
});

it('deletes a place that is swiped away', async () => {
  await openSaved();

  fireEvent(await screen.findByText('Alder Sno-Park'), 'swipeableOpen');

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

it('deletes a place with a button that a screen reader can reach', async () => {
  const { stores } = await openSaved();

  await tap('Delete Alder Sno-Park');

  await screen.findByText('No saved places yet');
  expect(await allSavedPlaces(stores.userDatabase)).toEqual([]);
});

it('brings a deleted place back with its note on Undo', async () => {
  await openSaved({ note: 'Full by 9' });
  await tap('Delete Alder Sno-Park');
  await screen.findByText('No saved places yet');

  await tap('Undo');

  expect(await screen.findByText('Full by 9')).toBeOnTheScreen();
});

it('turns to "No longer listed" when an update removes the place', async () => {
  const { stores } = await openSaved();
  await screen.findByText('Open');

  await fillFeed(stores.feedDatabase, { features: [NEIGHBOUR] });
  await act(async () => stores.feed.setState((feed) => raisedRevisions(feed, ['winter'])));

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('keeps the name and note of a place that is no longer listed', async () => {
  await openSaved({ note: 'Full by 9', features: [NEIGHBOUR] });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  expect(screen.getByText('Alder Sno-Park')).toBeOnTheScreen();
  expect(screen.getByText('Full by 9')).toBeOnTheScreen();
});

it('deletes a place that is no longer listed', async () => {
  await openSaved({ features: [NEIGHBOUR] });

  await tap('Delete Alder Sno-Park');

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});

it('offers the download for a place whose region is merely not loaded', async () => {
  await openSaved({ saved: ROAD });

  expect(await screen.findByText('Download Central Oregon to see its details.')).toBeOnTheScreen();
  expect(screen.queryByText('No longer listed')).toBeNull();
});

it('shows that a place is closed though its region is not loaded', async () => {
  await openSaved({ saved: ROAD, closures: [aClosure({ featureId: 'road' })] });

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

it('calls a place no longer listed when it has gone together with its region', async () => {
  await openSaved({ saved: aFeature({ regionId: 'dropped' }) });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});
