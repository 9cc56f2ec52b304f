import { aClosure } from '@/test/builders/feed';
import { aLeg, aRoad } from '@/test/builders/tours';
import { aPlan, legOver, namesAlong, NOW, routerOver } from '@/test/support/routerOver';

const ENDS = '0,0 1000,0';
const DIRECT = aRoad('Direct', ENDS);
const ROUND = aRoad('Round', '0,0 500,1000 1000,0');

function withDirectClosed(values = {}, features = [DIRECT, ROUND]) {
  return { features, closures: [aClosure({ featureId: 'Direct', ...values })] };
}

it('goes round a closed road', async () => {
  expect(namesAlong(await legOver(withDirectClosed(), ENDS))).toEqual(['Round']);
});

it('goes through when the way round is many times as long', async () => {
  const contents = withDirectClosed({}, [DIRECT, aRoad('Round', '0,0 500,4000 1000,0')]);

  expect(namesAlong(await legOver(contents, ENDS))).toEqual(['Direct']);
});

it('goes through when there is no way round', async () => {
  expect(namesAlong(await legOver(withDirectClosed({}, [DIRECT]), ENDS))).toEqual(['Direct']);
});

it('stays on a closed road that a waypoint was put on', async () => {
  expect(namesAlong(await legOver(withDirectClosed(), '0,0 800,0'))).toEqual(['Direct']);
});

it('does not go round a closure that has ended', async () => {
  const contents = withDirectClosed({ endsAt: '2027-01-06T08:00:00Z' });

  expect(namesAlong(await legOver(contents, ENDS))).toEqual(['Direct']);
});

it.each([
  ['wheeled_vehicles', 'snowmobile', 'Direct'],
  ['motorized', 'nordic_ski', 'Direct'],
  ['motorized', 'snowmobile', 'Round'],
])('with the road closed to %s, %s takes %s', async (closedTo, sport, name) => {
  expect(namesAlong(await legOver(withDirectClosed({ closedTo }), ENDS, sport))).toEqual([name]);
});

it('routes a saved leg afresh once its road has closed', async () => {
  const router = await routerOver(withDirectClosed());

  const [leg] = await router.legsOf(aPlan(ENDS), NOW, { savedLegs: [aLeg('Direct', ENDS)] });

  expect(namesAlong(leg)).toEqual(['Round']);
});

it('goes round one closure though it must start on another', async () => {
  const contents = {
    features: [aRoad('Spur', '-900,0 0,0'), DIRECT, ROUND],
    closures: ['Spur', 'Direct'].map((featureId) => aClosure({ id: featureId, featureId })),
  };

  expect(namesAlong(await legOver(contents, '-500,0 1000,0'))).toEqual(['Spur', 'Round']);
});

it('looks as far for the way round a long leg as is reasonable', async () => {
  const features = [
    aRoad('Direct', '0,0 20000,0'),
    aRoad('Up', '0,0 10000,15000'),
    aRoad('Down', '10000,15000 20000,0'),
  ];

  const leg = await legOver(withDirectClosed({}, features), '0,0 20000,0');

  expect(namesAlong(leg)).toEqual(['Up', 'Down']);
});
