import { screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFilterStore } from '@/stores/filterStore';
import { aFeature } from '@/test/builders/feed';
import { aFilter } from '@/test/builders/filter';
import { renderApp, tap } from '@/test/support/renderApp';

async function chooseSnowshoe() {
  const app = await renderApp({
    features: [aFeature({ id: 'a', activities: ['snowshoe'] }), aFeature({ id: 'b' })],
  });
  await tap('Filters');
  await tap('Snowshoe', 'checkbox');
  return app;
}

it('counts the matches before they are applied', async () => {
  await chooseSnowshoe();

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
  expect(screen.getByText('1 in view')).toBeOnTheScreen();
});

it('has a screen reader say the count', async () => {
  await chooseSnowshoe();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 match'),
  );
});

it('changes nothing when it is closed without Apply', async () => {
  const { stores } = await chooseSnowshoe();

  await tap('Close');

  expect(stores.filter.getState().filter).toEqual(aFilter());
});

it('returns to the map on Apply', async () => {
  await chooseSnowshoe();

  await tap('Apply');

  expect(screen.queryByText('Feature kind')).not.toBeOnTheScreen();
});

it('puts the number of choices on the filter button', async () => {
  await chooseSnowshoe();
  await tap('Not required', 'radio');

  await tap('Apply');

  const button = screen.getByRole('button', { name: 'Filters, 2 active' });
  expect(within(button).getByText('2')).toBeOnTheScreen();
});

it('clears every choice', async () => {
  await chooseSnowshoe();

  await tap('Clear');

  expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
});

it('keeps the applied filter over a relaunch', async () => {
  const { phone } = await chooseSnowshoe();
  await tap('Sun', 'checkbox');
  await tap('Apply');

  const relaunched = await createFilterStore(phone.relaunched());

  expect(relaunched.getState().filter).toEqual(aFilter({ activities: ['snowshoe'], days: [0] }));
});
