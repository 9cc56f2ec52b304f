import { createPlannerStore } from '@/stores/plannerStore';
import { createToastStore } from '@/stores/toastStore';
import { FakePhone } from '@/test/fakes/fakePhone';
import { temporaryFolder } from '@/test/support/temporaryFolder';

const waypoint = (number) => ({ lat: 44 + number / 100, lon: -121.6, name: String(number) });

async function plannerWith(...numbers) {
  const phone = new FakePhone(temporaryFolder());
  const toasts = createToastStore(phone);
  const store = await createPlannerStore(phone, toasts);
  const planner = store.getState();
  planner.open({ tourId: null, name: '', sport: 'nordic_ski', waypoints: numbers.map(waypoint) });
  const order = () => store.getState().draft.waypoints.map(({ name }) => Number(name));
  return { phone, toasts, store, planner, order };
}

it('reorders a waypoint', async () => {
  const { planner, order } = await plannerWith(1, 2, 3);

  planner.reorder(0, 1);

  expect(order()).toEqual([2, 1, 3]);
});

it('reverses the tour', async () => {
  const { planner, order } = await plannerWith(1, 2, 3);

  planner.reverse();

  expect(order()).toEqual([3, 2, 1]);
});

it('leaves no leg from a place to itself when the waypoint between goes', async () => {
  const { planner, order } = await plannerWith(1, 2, 1);

  planner.remove(1);

  expect(order()).toEqual([1]);
});

it('undoes one edit at a time', async () => {
  const { planner, order } = await plannerWith(1, 2);
  planner.add(waypoint(3));
  planner.remove(0);

  planner.undo();
  expect(order()).toEqual([1, 2, 3]);

  planner.undo();
  expect(order()).toEqual([1, 2]);
});

it('undoes a tap and its settling on a trail as one', async () => {
  const { planner, order } = await plannerWith(1);
  const tapped = waypoint(2);
  planner.add(tapped);
  planner.settle(tapped, waypoint(3));

  planner.undo();

  expect(order()).toEqual([1]);
});

it('refuses a 51st waypoint, and says why', async () => {
  const { planner, order, toasts } = await plannerWith(...Array(50).keys());

  planner.add(waypoint(51));

  expect(order()).toHaveLength(50);
  expect(toasts.getState().toast.message).toBe('A tour holds up to 50 waypoints');
});

it('keeps the draft when the app is killed', async () => {
  const { phone, toasts, store, planner } = await plannerWith(1, 2);
  planner.setSport('fat_bike');
  planner.setName('Half a na');

  const relaunched = await createPlannerStore(phone.relaunched(), toasts);

  expect(relaunched.getState().draft).toEqual(store.getState().draft);
});
