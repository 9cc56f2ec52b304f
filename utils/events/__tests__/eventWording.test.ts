import { formatEventTime } from '../eventWording';

function wordingOf(startsAt, endsAt, timeZone = 'America/Los_Angeles') {
  return formatEventTime({ startsAt, endsAt }, new Date('2027-01-07T20:00:00Z'), timeZone);
}

it('gives the hours in the zone of the place', () => {
  expect(wordingOf('2027-01-16T17:00:00Z', '2027-01-16T21:00:00Z', 'America/Boise')).toBe(
    'Sat, Jan 16, 10:00 am – 2:00 pm MST',
  );
});

it('names both days of an event that runs overnight', () => {
  expect(wordingOf('2027-01-16T17:00:00Z', '2027-01-17T21:00:00Z')).toBe(
    'Sat, Jan 16, 9:00 am – Sun, Jan 17, 1:00 pm PST',
  );
});

it('gives only the day of an event with no hours', () => {
  expect(wordingOf('2027-01-16T08:00:00Z', '2027-01-17T08:00:00Z')).toBe('Sat, Jan 16');
});

it('ends a run of whole days on its last day, not at the midnight after', () => {
  expect(wordingOf('2027-01-16T08:00:00Z', '2027-01-18T08:00:00Z')).toBe(
    'Sat, Jan 16 – Sun, Jan 17',
  );
});
