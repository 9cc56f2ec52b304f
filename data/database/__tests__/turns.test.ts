import { hasTurnBetween } from '@/data/database/turns';
import { aClosure, aFeature } from '@/test/builders/feed';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';

const BEFORE = '2027-02-01T11:59:00Z';
const NOON = '2027-02-01T12:00:00Z';
const AFTER = '2027-02-01T12:01:00Z';

const anEvent = (startsAt, endsAt) => aFeature({ kind: 'event', event: { startsAt, endsAt } });

describe.each([
  ['a closure starts', { closures: [aClosure({ startsAt: NOON })] }],
  ['a closure ends', { closures: [aClosure({ endsAt: NOON })] }],
  ['an event starts', { features: [anEvent(NOON, '2027-03-01T00:00:00Z')] }],
  ['an event ends', { features: [anEvent('2027-01-01T00:00:00Z', NOON)] }],
])('when %s at noon', (_what, contents) => {
  const hasTurn = async (from, to) =>
    hasTurnBetween(await feedDatabaseWith(contents), new Date(from), new Date(to));

  it('the minute that ends at noon holds a turn', async () => {
    expect(await hasTurn(BEFORE, NOON)).toBe(true);
  });

  it('the minute after holds none', async () => {
    expect(await hasTurn(NOON, AFTER)).toBe(false);
  });

  it('setting the clock back over noon is a turn too', async () => {
    expect(await hasTurn(AFTER, BEFORE)).toBe(true);
  });
});
