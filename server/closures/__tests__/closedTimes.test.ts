import fc from 'fast-check';
import { DateTime } from 'luxon';
import { isInForce } from '@/common/closure';
import { closedTimes } from '../closedTimes';

const JANUARY = DateTime.fromISO('2027-01-07T12:00', { zone: 'America/Los_Angeles' });

const open = (dates) => ({ dates, datesAre: 'open', closedTo: 'wheeled_vehicles' });
const closed = (dates) => ({ dates, datesAre: 'closed', closedTo: 'motorized' });

it('closes a road from local midnight after its last open day to that before its first', () => {
  const [current] = closedTimes(open('04/01-11/30'), JANUARY);

  expect(current).toMatchObject({
    startsAt: '2026-12-01T08:00:00.000Z',
    endsAt: '2027-04-01T07:00:00.000Z',
    closedTo: 'wheeled_vehicles',
    reason: 'Closed each year from Dec 1 through Mar 31',
  });
});

it('uses the midnight of the zone that the road is in', () => {
  const [current] = closedTimes(open('04/01-11/30'), JANUARY.setZone('America/Boise'));

  expect(current.endsAt).toBe('2027-04-01T06:00:00.000Z');
});

it('leaves out a closed time that is over', () => {
  const times = closedTimes(open('10/16-09/24'), JANUARY);

  expect(times).toMatchObject([{ startsAt: '2027-09-25T07:00:00.000Z' }]);
});

it.each(['01/01-12/31', '10/01-09/30'])('never closes a road that is open %s', (dates) => {
  expect(closedTimes(open(dates), JANUARY)).toEqual([]);
});

it('closes a road that is open through February 29 on March 1, in any year', () => {
  const [inCommonYear] = closedTimes(open('07/01-02/29'), JANUARY);
  const [inLeapYear] = closedTimes(open('07/01-02/29'), JANUARY.set({ year: 2028 }));

  expect(inCommonYear.startsAt).toBe('2027-03-01T08:00:00.000Z');
  expect(inLeapYear.startsAt).toBe('2028-03-01T08:00:00.000Z');
});

it('takes restricted dates as the closed ones', () => {
  const [current] = closedTimes(closed('12/01-03/31'), JANUARY);

  expect(current).toMatchObject({ startsAt: '2026-12-01T08:00:00.000Z', closedTo: 'motorized' });
});

it('gives no end to a way that is closed all year', () => {
  expect(closedTimes(closed('01/01-12/31'), JANUARY)).toMatchObject([{ endsAt: null }]);
});

it.each(['04/01-12/33', null])('does not take the season %p as open', (dates) => {
  const [time] = closedTimes(open(dates), JANUARY);

  expect(time).toMatchObject({ endsAt: null, reason: expect.stringContaining('dates not listed') });
});

it('marks the closure of a season with no dates as undated', () => {
  expect(closedTimes(open(null), JANUARY)).toMatchObject([{ isUndated: true }]);
});

it('tells a phone with no signal the right status at any hour of the next year', () => {
  const day = fc.nat(365).map((days) => DateTime.utc(2024).plus({ days }).toFormat('MM/dd'));
  const hourOfAYear = fc.nat(365 * 24);

  const property = fc.property(day, day, hourOfAYear, hourOfAYear, (first, last, early, late) => {
    const published = JANUARY.plus({ hours: early });
    const looked = published.plus({ hours: late });
    const today = looked.toFormat('MM/dd');
    const isOpen =
      first <= last ? first <= today && today <= last : first <= today || today <= last;

    const times = closedTimes(open(`${first}-${last}`), published);

    expect(times.some((time) => isInForce(time, looked.toJSDate()))).toBe(!isOpen);
  });
  fc.assert(property, { seed: 7 });
});
