import { bboxAround } from '@/common/bbox';
import type { Closure } from '@/common/closure';
import { aClosure } from '@/test/builders/feed';
import { at, eastward, square } from '@/test/builders/shapes';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import { emergenciesInView } from '../emergenciesInView';

const IN_VIEW = eastward(0, 500);

async function listed(...closures: Closure[]) {
  const db = await feedDatabaseWith({ closures });
  return emergenciesInView(db, bboxAround(at(0, 0), 1000), new Date('2027-01-07T20:00:00Z'));
}

it('lists a trail once, however many emergencies close it', async () => {
  expect(
    await listed(
      aClosure({ id: 'a', geometry: IN_VIEW }),
      aClosure({ id: 'b', geometry: IN_VIEW }),
    ),
  ).toEqual(['trail-1']);
});

it.each<[string, Partial<Closure>]>([
  ['is out of view', { geometry: eastward(5000, 6000) }],
  ['is seasonal', { type: 'seasonal' }],
  ['has just ended', { endsAt: '2027-01-07T20:00:00Z' }],
  ['has not started', { startsAt: '2027-01-07T20:01:00Z' }],
])('leaves out a closure that %s', async (_, values) => {
  expect(await listed(aClosure({ geometry: IN_VIEW, ...values }))).toEqual([]);
});

it('lets an order stand for the trails that it closes', async () => {
  const order = aClosure({ id: 'order', featureId: 'order', geometry: square([0, 0], 500) });

  expect(await listed(order, aClosure({ orderId: 'order', geometry: IN_VIEW }))).toEqual(['order']);
});

it('lists a trail itself when the order that closes it is out of view', async () => {
  const order = aClosure({ id: 'order', featureId: 'order', geometry: square([5000, 0], 500) });

  expect(await listed(order, aClosure({ orderId: 'order', geometry: eastward(0, 5200) }))).toEqual([
    'trail-1',
  ]);
});
