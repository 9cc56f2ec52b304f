import { act, screen } from '@testing-library/react-native';
import { HOUR_MS } from '@/common/time';
import { anEvent } from '@/test/builders/feed';
import { openTab, renderApp, tap } from '@/test/support/renderApp';

// The fake phone is offline, and its clock stands at noon Pacific time on January 7, 2027.
const UNDER_WAY = { startsAt: '2027-01-07T18:00:00Z', endsAt: '2027-01-07T21:00:00Z' };

async function openEvents(features) {
  const app = await renderApp({ features });
  await openTab('Events');
  return app;
}

it('lists events by their start, not by their end or name', async () => {
  await openEvents([
    anEvent({ name: 'A late race' }),
    anEvent({
      name: 'The early race',
      startsAt: '2027-01-09T18:00:00Z',
      endsAt: '2027-01-30T18:00:00Z',
    }),
  ]);

  const names = await screen.findAllByText(/race$/);

  expect(names.map((name) => name.props.children)).toEqual(['The early race', 'A late race']);
});

it('gives the time, the organizer and the distance', async () => {
  await openEvents([anEvent({ name: 'Loppet', organizer: 'Alder Nordic Club' })]);

  const card = await screen.findByRole('button', { name: /^Loppet/ });

  expect(card).toHaveTextContent(/9:00 am – 1:00 pm PST.*Alder Nordic Club.*\d mi/);
});

it('hides a past event', async () => {
  await openEvents([anEvent({ startsAt: '2027-01-02T18:00:00Z', endsAt: '2027-01-02T21:00:00Z' })]);

  expect(await screen.findByText('No upcoming events')).toBeOnTheScreen();
});

it('drops an event when it ends', async () => {
  const { phone } = await openEvents([anEvent(UNDER_WAY)]);
  await screen.findByText('Happening now');

  await act(async () => phone.clock.advance(HOUR_MS));

  expect(await screen.findByText('No upcoming events')).toBeOnTheScreen();
});

it('keeps only the events of the chosen sport', async () => {
  await openEvents([
    anEvent({ id: 'ski', name: 'Ski race', activities: ['nordic_ski'] }),
    anEvent({ id: 'dog', name: 'Dog race', activities: ['dog_sled'] }),
  ]);

  await tap('Dog sled', 'checkbox');

  expect(screen.getByText(/race$/)).toHaveTextContent('Dog race');
});

it('has another empty state for a sport with no events', async () => {
  await openEvents([anEvent({ activities: ['nordic_ski'] })]);

  await tap('Dog sled', 'checkbox');

  expect(screen.getByText('No events match')).toBeOnTheScreen();
});

it('opens the Detail of the event that is tapped', async () => {
  await openEvents([anEvent({ name: 'Loppet' })]);

  await tap(/^Loppet/);

  expect(await screen.findByRole('heading', { name: 'Loppet' })).toBeOnTheScreen();
});
