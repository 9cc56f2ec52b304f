import type { Position } from '@/common/geometry';
import { aClosure, aFeature, aTrail } from '@/test/builders/feed';
import { at, eastward, square } from '@/test/builders/shapes';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import { pickTapped } from '../pickTapped';

const METRES_PER_POINT = 10;

const CONTENTS = {
  features: [
    aTrail({ id: 'trail at 20 m', geometry: eastward(-900, 900, 20) }),
    aTrail({ id: 'trail at 30 m', geometry: eastward(-900, 900, -30) }),
    aTrail({ id: 'trail at 200 m', geometry: eastward(-900, 900, 200) }),
    aFeature({ id: 'forest', kind: 'area', geometry: square([-9000, -9000], 18_000) }),
    aFeature({ id: 'park', kind: 'area', geometry: square([-500, -500], 1000) }),
  ],
  closures: [
    aClosure({ id: 'a', featureId: 'order', geometry: square([-5000, -5000], 10_000) }),
    aClosure({ id: 'washout', featureId: 'washout', geometry: eastward(-900, 900, 200) }),
    aClosure({ id: 'c', featureId: 'trail at 200 m', orderId: 'washout' }),
    aClosure({ id: 'b', featureId: 'absent road', geometry: eastward(-900, 900, 100) }),
  ],
};

const hit = (featureId: string, position: Position | null = null) => ({
  sourceId: '',
  properties: { featureId },
  position,
});

async function picked(...hits: ReturnType<typeof hit>[]) {
  const db = await feedDatabaseWith(CONTENTS);
  return (await pickTapped(db, { position: at(0, 0), hits }, METRES_PER_POINT)).ids;
}

it('picks a marker over a line that is nearer', async () => {
  expect(await picked(hit('trail at 20 m'), hit('lot', at(150, 0)))).toEqual(['lot']);
});

it('picks the clearly nearer of two markers', async () => {
  expect(await picked(hit('shelter', at(150, 0)), hit('lot', at(20, 0)))).toEqual(['lot']);
});

it('takes a marker and its closure badge for one thing', async () => {
  expect(await picked(hit('lot', at(20, 0)), hit('lot', at(20, 0)))).toEqual(['lot']);
});

it('picks a line over the area that it runs through', async () => {
  expect(await picked(hit('forest'), hit('trail at 200 m'))).toEqual(['trail at 200 m']);
});

it('picks the clearly nearer of two lines', async () => {
  expect(await picked(hit('trail at 200 m'), hit('trail at 20 m'))).toEqual(['trail at 20 m']);
});

it('offers both of two lines that are about as near', async () => {
  expect(await picked(hit('trail at 30 m'), hit('trail at 20 m'))).toEqual([
    'trail at 20 m',
    'trail at 30 m',
  ]);
});

it('picks a closed road that only its closure has brought to the phone', async () => {
  expect(await picked(hit('forest'), hit('absent road'))).toEqual(['absent road']);
});

it('picks a closed trail over the order that is drawn along it', async () => {
  expect(await picked(hit('washout', at(0, 200)), hit('trail at 200 m'))).toEqual([
    'trail at 200 m',
  ]);
});

it('offers a closed area first, and then the others from small to large', async () => {
  expect(await picked(hit('forest'), hit('park'), hit('order'))).toEqual([
    'order',
    'park',
    'forest',
  ]);
});

it('picks nothing on bare ground', async () => {
  expect(await picked()).toEqual([]);
});
