import fc from 'fast-check';
import { withoutRepeatedPositions } from '@/common/lines/parts';
import { roundPosition } from '@/common/lines/roundPosition';
import { aSkiTrail } from '@/test/builders/tours';
import { plainShortestPath } from '@/test/support/plainShortestPath';
import { NOW, routerOver } from '@/test/support/routerOver';
import { joinLegs } from '@/utils/routing/leg';
import { costPerMetre } from '@/utils/routing/sportRules';
import { waypointAt } from '@/utils/tours/tour';

const SEED = 2027;
const CORNERS_M = [0, 1000, 2000, 3000, 4000];
const KINDS = [
  { activities: ['nordic_ski'] },
  { activities: ['snowmobile'] },
  { activities: [], seasonLayer: 'summer', subkind: 'road' },
  { activities: [], seasonLayer: 'summer' },
  { activities: ['alpine_ski'], subkind: 'downhill_run' },
];

/** A grid of trails of all kinds, each bent in its middle. Some kinds bar a sport, which leaves islands. */
function aTangle() {
  const sides = CORNERS_M.flatMap((east) =>
    CORNERS_M.flatMap((north) => [
      (bendM) => `${east},${north} ${east + 500},${north + bendM} ${east + 1000},${north}`,
      (bendM) => `${east},${north} ${east + bendM},${north + 500} ${east},${north + 1000}`,
    ]),
  );
  const draw = fc.tuple(fc.integer({ min: -120, max: 120 }), fc.constantFrom(...KINDS));
  return fc
    .sample(draw, { seed: SEED, numRuns: sides.length, unbiased: true })
    .map(([bendM, kind], index) => aSkiTrail(`trail-${index}`, sides[index](bendM), kind));
}

it.each(['nordic_ski', 'snowmobile', 'alpine_ski', 'fat_bike'])(
  'routes for %s equal a plain shortest-path search on seeded random pairs',
  async (sport) => {
    const features = aTangle();
    const router = await routerOver({ features });
    const lines = features
      .map((trail) => ({
        positions: trail.geometry.coordinates,
        costPerMetre: costPerMetre(trail, sport),
      }))
      .filter((line) => line.costPerMetre < Infinity);
    const vertex = fc.constantFrom(...lines.flatMap(({ positions }) => positions));

    const matchesPlainSearch = fc.asyncProperty(vertex, vertex, async (from, to) => {
      fc.pre(String(from) !== String(to));
      const legs = await router.legsOf(
        { sport, waypoints: [waypointAt(from), waypointAt(to)] },
        NOW,
      );

      const route = withoutRepeatedPositions(joinLegs(legs).coordinates.map(roundPosition));
      expect(route).toEqual(plainShortestPath(lines, from, to) ?? [from, to]);
    });

    await fc.assert(matchesPlainSearch, { seed: SEED, numRuns: 150, unbiased: true });
  },
);
