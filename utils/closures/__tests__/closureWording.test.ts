import { aClosure } from '@/test/builders/feed';
import { closesLabel, closurePeriod, lastChecked } from '../closureWording';

const THURSDAY_NOON = new Date('2027-01-07T20:00:00Z');
const PACIFIC = 'America/Los_Angeles';
const MOUNTAIN = 'America/Boise';

describe('a coming closure', () => {
  it.each([
    ['2027-01-08T02:00:00Z', PACIFIC, 'Closes today'],
    ['2027-01-09T07:00:00Z', PACIFIC, 'Closes Friday'],
    ['2027-01-09T07:00:00Z', MOUNTAIN, 'Closes Saturday'],
    ['2027-01-14T08:00:00Z', PACIFIC, 'Closes Jan 14'],
  ])('from %s in %s reads "%s"', (startsAt, timeZone, label) => {
    expect(closesLabel(aClosure({ startsAt }), THURSDAY_NOON, timeZone)).toBe(label);
  });
});

describe('the period of a closure', () => {
  it('is open-ended when it has no end', () => {
    const closure = aClosure({ startsAt: '2027-01-05T08:00:00Z', endsAt: null });

    expect(closurePeriod(closure, THURSDAY_NOON, PACIFIC)).toBe(
      'Since Jan 5, until further notice',
    );
  });

  it('claims no start when its record gives no dates', () => {
    const closure = aClosure({ isUndated: true });

    expect(closurePeriod(closure, THURSDAY_NOON, PACIFIC)).toBe('No start or end date listed');
  });

  it('runs through March 31 when it ends at the local midnight that starts April 1', () => {
    const closure = aClosure({ startsAt: '2026-12-01T07:00:00Z', endsAt: '2027-04-01T06:00:00Z' });

    expect(closurePeriod(closure, THURSDAY_NOON, MOUNTAIN)).toBe(
      'Since Dec 1, 2026, through Mar 31',
    );
  });

  it('gives the local time of a start or an end within a day', () => {
    const closure = aClosure({ startsAt: '2027-01-09T15:00:00Z', endsAt: '2027-01-09T21:30:00Z' });

    expect(closurePeriod(closure, THURSDAY_NOON, MOUNTAIN)).toBe(
      'From Jan 9 at 8:00 am, until Jan 9 at 2:30 pm',
    );
  });
});

describe('the last check', () => {
  it('is fresh for a day', () => {
    expect(lastChecked('2027-01-06T20:00:00Z', THURSDAY_NOON).isStale).toBe(false);
  });

  it('is stale after a day', () => {
    expect(lastChecked('2027-01-06T19:59:00Z', THURSDAY_NOON).isStale).toBe(true);
  });

  it('is not passed off as fresh when the clock has been set back since', () => {
    expect(lastChecked('2027-03-01T20:00:00Z', THURSDAY_NOON)).toEqual({
      text: 'Closures checked at an unknown time',
      isStale: true,
    });
  });

  it('is stale when there has been none', () => {
    expect(lastChecked(null, THURSDAY_NOON)).toEqual({
      text: 'Closures not checked yet',
      isStale: true,
    });
  });
});
