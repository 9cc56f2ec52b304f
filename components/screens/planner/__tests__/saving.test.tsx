import { act, screen } from '@testing-library/react-native';
import { aClosure } from '@/test/builders/feed';
import { aSkiTrail } from '@/test/builders/tours';
import { renderApp, tap } from '@/test/support/renderApp';
import { draw, nameTour } from '@/test/support/renderTours';

const ONE_MILE = '0,0 1609,0';

it('cannot save a single waypoint', async () => {
  const { phone } = await renderApp();

  await draw(phone, '0,0');

  expect(screen.getByRole('button', { name: 'Save tour' })).toBeDisabled();
});

it('asks for a name before it saves', async () => {
  const { phone } = await renderApp();
  await draw(phone, ONE_MILE);
  await nameTour('  ');

  await tap('Save');

  expect(screen.getByText('Give the tour a name.')).toBeOnTheScreen();
});

it('saves a tour through a closed trail once warned, and leads to My Tours', async () => {
  const closures = [aClosure({ featureId: 'Ridge', reason: 'Slide' })];
  const { phone } = await renderApp({ features: [aSkiTrail('Ridge', ONE_MILE)], closures });
  await draw(phone, ONE_MILE);
  await screen.findByText('Ridge · Slide');
  await nameTour('Bold plan');

  await tap('Save anyway');

  expect(await screen.findByText('Partly closed')).toBeOnTheScreen();
  expect(screen.getByText('Bold plan')).toBeOnTheScreen();
});

it('says that a save failed, and keeps the name', async () => {
  const { phone, stores } = await renderApp();
  await draw(phone, ONE_MILE);
  await nameTour('Ridge loop');
  await stores.userDatabase.run('PRAGMA query_only = ON');

  await tap('Save');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tour name')).toHaveDisplayValue('Ridge loop');
});

it('asks before Android’s Back throws a draft away', async () => {
  const { phone } = await renderApp();
  await draw(phone, '0,0');

  await act(async () => phone.appState.pressBack());

  expect(screen.getByText('Discard this tour?')).toBeOnTheScreen();
});

it('takes a discarded draft off the map', async () => {
  const { phone } = await renderApp();
  await draw(phone, '0,0');

  await tap('Close planner');
  await tap('Discard');

  expect(phone.map.featuresOf('tour-pins')).toEqual([]);
});
