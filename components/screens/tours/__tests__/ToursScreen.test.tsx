import { act, fireEvent, screen } from '@testing-library/react-native';
import { aClosure } from '@/test/builders/feed';
import { at } from '@/test/builders/shapes';
import { aSkiTrail, aTour } from '@/test/builders/tours';
import { tap } from '@/test/support/renderApp';
import { nameTour, renderTours } from '@/test/support/renderTours';

const EMPTY = 'No tours yet — long-press the map to start';

it('starts empty, with a button that opens the planner', async () => {
  await renderTours([]);
  await screen.findByText(EMPTY);

  await tap('Plan a tour');

  expect(await screen.findByText('Where do you start?')).toBeOnTheScreen();
});

it('shows a tour’s distance, climb and sport', async () => {
  await renderTours([aTour({ sport: 'snowshoe' })]);

  expect(await screen.findByText('2.0 mi · Climb 328 ft')).toBeOnTheScreen();
  expect(screen.getByText('Snowshoe')).toBeOnTheScreen();
});

it('offers the region of a tour when it is not downloaded', async () => {
  await renderTours([aTour()]);

  expect(await screen.findByText(/^Get Central Oregon to have your tours’ map/)).toBeOnTheScreen();
});

it('badges a tour that a closure published since now touches', async () => {
  const features = [aSkiTrail('Ridge Trail', '0,0 3219,0')];
  const closures = [aClosure({ featureId: 'Ridge Trail', publishedAt: '2027-01-05T08:00:00Z' })];

  await renderTours([aTour({ updatedAt: '2027-01-02T08:00:00Z' })], { features, closures });

  expect(await screen.findByText('New closure')).toBeOnTheScreen();
});

it('renames a tour', async () => {
  await renderTours([aTour()]);
  await tap(/^Options/);
  await tap('Rename');

  fireEvent.changeText(screen.getByLabelText('Tour name'), " Jo's; DROP TABLE tours ");
  await tap('Save');

  expect(await screen.findByLabelText("Options for Jo's; DROP TABLE tours")).toBeOnTheScreen();
});

it('saves an edited route in place of the old one', async () => {
  const { phone } = await renderTours([aTour()]);
  await tap(/^Options/);
  await tap('Edit route');

  await act(async () => phone.map.tap(at(4828, 0)));
  await screen.findByLabelText('Distance: 3.0 mi');
  await nameTour('Longer run');
  await tap('Save');

  expect(await screen.findByText(/^3\.0 mi · /)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Options/)).toHaveLength(1);
});

it('brings a deleted tour back on Undo', async () => {
  await renderTours([aTour({ name: 'Ridge run' })]);
  await tap(/^Options/);
  await tap('Delete');
  await screen.findByText(EMPTY);

  await tap('Undo');

  expect(await screen.findByText('Ridge run')).toBeOnTheScreen();
});

it('hands a GPX file to the share sheet', async () => {
  const { phone } = await renderTours([aTour({ name: 'Ridge run' })]);
  await tap(/^Options/);

  await tap('Export GPX');

  expect(phone.sharing.files).toMatchObject([{ name: 'Ridge run.gpx' }]);
});
