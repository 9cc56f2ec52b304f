import { calendarDaysUntil, formatAgo, formatDay, formatTime } from '../dates';

const NOW = new Date('2027-01-07T20:00:00Z');
const PACIFIC = 'America/Los_Angeles';

it('shows midnight UTC as the afternoon before on the coast', () => {
  expect(formatDay('2027-01-05T00:00:00Z', NOW, PACIFIC)).toBe('Jan 4');
});

it('adds the year to a day in another year', () => {
  expect(formatDay('2026-12-01T20:00:00Z', NOW, PACIFIC)).toBe('Dec 1, 2026');
});

it('shows a time in the zone of the place', () => {
  expect(formatTime('2027-01-08T00:44:00Z', 'America/Boise')).toBe('5:44 pm');
});

it('follows the phone into another zone', () => {
  const { DateTimeFormat } = Intl;
  const inBoise = (locale, options) =>
    new DateTimeFormat(locale, { ...options, timeZone: 'America/Boise' });
  formatTime(NOW);

  const moved = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(inBoise);
  const time = formatTime(NOW);
  moved.mockRestore();

  expect(time).toBe('1:00 pm');
});

it('counts late tonight as today, though it is tomorrow in UTC', () => {
  expect(calendarDaysUntil('2027-01-08T07:00:00Z', NOW, PACIFIC)).toBe(0);
});

it.each([
  ['2027-01-07T20:00:59Z', 'just now'],
  ['2027-01-07T19:59:30Z', 'just now'],
  ['2027-01-07T19:55:00Z', '5 min ago'],
  ['2027-01-07T06:00:00Z', '14 h ago'],
  ['2027-01-04T06:00:00Z', '3 days ago'],
])('%s was %s', (instant, text) => {
  expect(formatAgo(instant, NOW)).toBe(text);
});
