import { act, screen, waitFor } from '@testing-library/react-native';
import { distanceM } from '@/common/distance';
import { journeysUnderWay } from '@/data/database/journeys';
import { at } from '@/test/builders/shapes';
import { aTour } from '@/test/builders/tours';
import { renderApp, tap } from '@/test/support/renderApp';
import { renderTours, walk } from '@/test/support/renderTours';
import { formatTime } from '@/utils/format/dates';

/** Opens the two miles east along Ridge Trail. */
async function follow(answer = { permission: 'granted' }) {
  const { phone } = await renderTours([aTour({ name: 'Ridge run' })]);
  phone.location.answer = answer;
  await tap(/^Ridge run/);
  return phone;
}

/** The camera's own centre lies a little off, to make room for the panels. */
const looksAt = (phone, position) => distanceM(phone.map.moves.at(-1).center, position) < 500;
const alertsOf = (phone) => phone.haptics.played.filter((feel) => feel === 'warning');

it('shows the trail, and the distance and climb left', async () => {
  const phone = await follow();

  await walk(phone, '0,0 1609,0');

  expect(screen.getByText('On route · Ridge Trail')).toBeOnTheScreen();
  expect(screen.getByLabelText('To go: 1.0 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Climb left: 164 ft')).toBeOnTheScreen();
});

it('shows when the sun sets on the tour', async () => {
  await follow();

  expect(
    screen.getByLabelText(`Sunset: ${formatTime('2027-01-07T16:44:00-08:00')}`),
  ).toBeOnTheScreen();
});

it('shares the coordinates that it shows', async () => {
  const phone = await follow();
  await walk(phone, '0,0');

  await tap(/44\.00000, -121\.60000/);

  expect(phone.sharing.texts).toEqual([expect.stringContaining('44.00000, -121.60000')]);
});

it('alerts once for a departure, and clears it on return', async () => {
  const phone = await follow();

  await walk(phone, '500,0 500,100 500,200 500,300 500,400');
  expect(screen.getByText('Off route · Rejoin 0.2 mi S (180°)')).toBeOnTheScreen();

  await walk(phone, '500,10');
  expect(screen.getByText(/^On route/)).toBeOnTheScreen();
  expect(alertsOf(phone)).toHaveLength(1);
});

it('does not alert again after a wild fix that fell on the route', async () => {
  const phone = await follow();

  await walk(phone, '500,0 500,100 500,200 500,300 500,0 500,310');

  expect(alertsOf(phone)).toHaveLength(1);
});

it('opens on the tour, as far along as it was, after the app was killed', async () => {
  const { phone, stores } = await renderTours([aTour({ name: 'Ridge run' })]);
  await tap(/^Ridge run/);
  await walk(phone, '1609,0');
  await journeysUnderWay(stores.userDatabase);
  await screen.unmountAsync();

  await renderApp({}, { phone: phone.relaunched() });

  expect(await screen.findByLabelText('To go: 1.0 mi')).toBeOnTheScreen();
});

it('sends the map nothing of the tour for a fix a few steps on', async () => {
  const phone = await follow();
  await walk(phone, '0,0');
  phone.map.calls.length = 0;

  await walk(phone, '20,0 40,0');

  expect(phone.map.calls.filter(([, sourceId]) => sourceId === 'tour')).toEqual([]);
});

describe('the camera', () => {
  it('frames the tour from far away', async () => {
    const phone = await follow();

    await walk(phone, '30000,0');

    expect(looksAt(phone, at(1609, 0))).toBe(true);
  });

  it('stops following at a pan, until Recentre', async () => {
    const phone = await follow();
    await walk(phone, '0,0');

    await act(async () => phone.map.dragTo(at(0, 5000), phone.map.moves.at(-1).zoom));
    await walk(phone, '3000,0');
    expect(looksAt(phone, at(3000, 0))).toBe(false);

    await tap('Recentre');
    expect(looksAt(phone, at(3000, 0))).toBe(true);
  });

  it('goes on following after a pinch', async () => {
    const phone = await follow();
    await walk(phone, '0,0');

    await act(async () => phone.map.dragTo(at(0, 100), 16));
    await walk(phone, '3000,0');

    expect(looksAt(phone, at(3000, 0))).toBe(true);
  });

  it('shows the whole tour, with no follow-me, when location is denied', async () => {
    const phone = await follow({ permission: 'denied', canAskAgain: false });

    expect(screen.getByText('Shown without your location')).toBeOnTheScreen();
    expect(looksAt(phone, at(1609, 0))).toBe(true);
    expect(phone.location.watchers.size).toBe(0);
  });
});

it.each([
  ['ending it', () => tap('End')],
  ['leaving the screen', () => tap(/Map data/)],
])('releases keep-awake and the GPS on %s', async (_, leave) => {
  const phone = await follow();
  await walk(phone, '0,0');
  expect([...phone.keepAwake.reasons]).toEqual(['navigation']);

  await leave();

  expect([...phone.keepAwake.reasons]).toEqual([]);
  await waitFor(() => expect(phone.location.watchers.size).toBe(0));
});
