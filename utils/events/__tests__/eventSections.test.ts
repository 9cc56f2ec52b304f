import { anEvent } from '@/test/builders/feed';
import { eventSections } from '../eventSections';

const THURSDAY_NOON = new Date('2027-01-07T20:00:00Z');

it.each([
  ['2027-01-06T20:00:00Z', 'Happening now'],
  ['2027-01-08T03:00:00Z', 'Today'],
  ['2027-01-08T20:00:00Z', 'Tomorrow'],
  ['2027-01-09T20:00:00Z', 'Saturday'],
  ['2027-01-14T20:00:00Z', 'Later this month'],
  ['2027-02-06T20:00:00Z', 'February 2027'],
])('puts an event that starts at %s under "%s"', (startsAt, title) => {
  expect(eventSections([anEvent({ startsAt })], [], THURSDAY_NOON)).toMatchObject([{ title }]);
});

it('keeps the events that have any of the chosen sports', () => {
  const events = ['snowshoe', 'fat_bike', 'dog_sled'].map((sport) =>
    anEvent({ name: sport, activities: [sport] }),
  );

  const [{ data }] = eventSections(events, ['snowshoe', 'dog_sled'], THURSDAY_NOON);

  expect(data.map((event) => event.name)).toEqual(['snowshoe', 'dog_sled']);
});
