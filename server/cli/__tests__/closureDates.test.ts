import { closureDates } from '../closureDates';

const NOW = new Date('2027-01-07T20:00:00Z');
const read = (typed) => closureDates(typed, 'America/Boise', NOW);

it('runs from now until further notice when no date is given', () => {
  expect(read({})).toEqual({ startsAt: NOW, endsAt: null });
});

it('starts a day at its local midnight', () => {
  expect(read({ starts: '2027-02-01' }).startsAt).toEqual(new Date('2027-02-01T00:00-07:00'));
});

it.each(['2027-03-31', '3/31/2027', 'March 31, 2027'])('stays closed through all of %s', (ends) => {
  expect(read({ ends }).endsAt).toEqual(new Date('2027-04-01T00:00-06:00'));
});

it('stays closed through all of tomorrow', () => {
  expect(read({ ends: 'Tomorrow' }).endsAt).toEqual(new Date('2027-01-09T00:00-07:00'));
});

it('takes a time of day as local to the place', () => {
  expect(read({ ends: '1/9/2027 5 pm' }).endsAt).toEqual(new Date('2027-01-09T17:00-07:00'));
});

it.each(['2027-01-09T00:00:00Z', '2027-01-09T17:30:15.000Z', '2027-01-09T17:00:00-08:00'])(
  'takes the instant %s as it is',
  (ends) => {
    expect(read({ ends }).endsAt).toEqual(new Date(ends));
  },
);

it('refuses an end before the start', () => {
  expect(() => read({ ends: '2026-03-31' })).toThrow('must end after it starts');
});

it.each(['2/30/2027', 'spring'])('refuses "%s"', (ends) => {
  expect(() => read({ ends })).toThrow(`"${ends}" is not a date`);
});
