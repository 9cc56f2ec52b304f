import { screen } from '@testing-library/react-native';
import { aFilter } from '@/test/builders/filter';
import { renderApp, tap } from '@/test/support/renderApp';

async function filterAfterTapping(labels: string[], role = 'checkbox') {
  const { stores } = await renderApp();
  await tap('Filters');
  for (const label of labels) await tap(label, role);
  await tap('Apply');
  return stores.filter.getState().filter;
}

it.each([
  ['Snowmobile', 'Dog sled', { activities: ['snowmobile', 'dog_sled'] }],
  ['Bathroom', 'Shelter', { facilities: ['bathroom', 'shelter'] }],
  ['Lodging', 'Dining', { businessServices: ['lodging', 'dining'] }],
  ['Sat', 'Sun', { days: [6, 0] }],
  ['Groomed skate', 'Ungroomed', { groomingTypes: ['groomed_skate', 'ungroomed'] }],
  ['Trailhead', 'Sno-park', { kinds: ['trailhead', 'snopark'] }],
])('takes both %s and %s', async (first, second, chosen) => {
  expect(await filterAfterTapping([first, second])).toEqual(aFilter(chosen));
});

it.each([
  [['Required'], 'required'],
  [['Not required'], 'none'],
  [['Required', 'Any'], 'any'],
])('after %j asks for the pass to be %s', async (labels, pass) => {
  expect(await filterAfterTapping(labels, 'radio')).toEqual(aFilter({ pass }));
});

it('lists the days from Monday to Sunday', async () => {
  await renderApp();

  await tap('Filters');

  expect(screen.getByLabelText('Days open')).toHaveTextContent('MonTueWedThuFriSatSun');
});
