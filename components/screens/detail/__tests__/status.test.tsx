import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/common/time';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import { aClosure, aFeature, aTrail } from '@/test/builders/feed';
import { openDetail } from '@/test/support/openDetail';

// The fake phone is offline, and its clock stands at 20:00 UTC on Thursday, January 7, 2027.

it('backs "Open" with what was found and when', async () => {
  await openDetail(aTrail(), { lastSyncAt: '2027-01-07T06:00:00Z' });

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.getByText('No closure listed · checked 14 h ago')).toBeOnTheScreen();
});

it('turns the last check to caution after a day', async () => {
  await openDetail(aTrail(), { lastSyncAt: '2027-01-04T20:00:00Z' });

  expect(screen.getByText(/checked 3 days ago/)).toHaveStyle({ color: LIGHT_THEME.caution.strong });
});

it('warns that an open road is not known to be plowed', async () => {
  await openDetail(aTrail({ subkind: 'road', seasonLayer: 'summer' }));

  expect(screen.getByText(/not known to be plowed/)).toBeOnTheScreen();
});

it('warns that parts of an open forest may be closed', async () => {
  await openDetail(aFeature({ kind: 'area', subkind: 'forest' }));

  expect(screen.getByText(/^Parts may be closed/)).toBeOnTheScreen();
});

it('does not call a business open, since it does not know its hours', async () => {
  await openDetail(aFeature({ kind: 'business' }));

  expect(screen.getByText('No closure listed')).toBeOnTheScreen();
  expect(screen.queryByText('Open')).toBeNull();
});

it("gives a closure's reason, whom it shuts out, its local dates and its order", async () => {
  const closure = aClosure({
    reason: 'Elk range',
    closedTo: 'motorized',
    startsAt: '2027-01-05T07:00:00Z',
    endsAt: '2027-04-01T06:00:00Z',
    url: 'https://example.org/order',
  });

  await openDetail(aTrail({ timeZone: 'America/Boise' }), { closures: [closure] });

  expect(screen.getByText('Elk range')).toBeOnTheScreen();
  expect(screen.getByText('Closed to motor vehicles, snowmobiles included')).toBeOnTheScreen();
  expect(screen.getByText('Since Jan 5, through Mar 31')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Read the order' })).toBeOnTheScreen();
});

it('shows an emergency first, and then a seasonal closure that is also in force', async () => {
  await openDetail(aTrail(), {
    closures: [aClosure({ id: 'a', type: 'seasonal' }), aClosure({ id: 'b', type: 'emergency' })],
  });

  const titles = screen.getAllByText(/^Closed \(/).map((title) => title.props.children);

  expect(titles).toEqual(['Closed (emergency)', 'Closed (seasonal)']);
});

it('shows a closure that starts within a week', async () => {
  await openDetail(aTrail(), { closures: [aClosure({ startsAt: '2027-01-09T08:00:00Z' })] });

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.getByText('Closes Saturday')).toBeOnTheScreen();
});

it('turns to closed at the minute a closure starts', async () => {
  const { phone } = await openDetail(aTrail(), {
    closures: [aClosure({ startsAt: '2027-01-07T20:01:00Z' })],
  });

  await act(async () => phone.clock.advance(MINUTE_MS));

  expect(screen.getByText('Closed (emergency)')).toBeOnTheScreen();
});

it('turns to open at the minute a closure ends', async () => {
  const { phone } = await openDetail(aTrail(), {
    closures: [aClosure({ endsAt: '2027-01-07T20:01:00Z' })],
  });

  await act(async () => phone.clock.advance(MINUTE_MS));

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

it('passes on an undated status from the publisher without closing the place', async () => {
  await openDetail(aFeature({ statusNote: 'Listed as closed, with no date.' }));

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.getByText('Listed as closed, with no date.')).toBeOnTheScreen();
});
