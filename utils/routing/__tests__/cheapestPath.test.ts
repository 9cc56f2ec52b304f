import fc from 'fast-check';
import { aSkiTrail } from '@/test/builders/tours';
import { plainShortestPath } from '@/test/support/plainShortestPath';
import { cheapestPath } from '../cheapestPath';
import { Graph } from '../graph';

const SEED = 2027;
/** So close together that many arrivals share a band, and so uneven that no two ways cost the same. */
const SPOTS = ['0,0', '37,5', '81,-9', '11,43', '52,61', '97,38', '-7,94', '44,113', '103,89'];

const aLine = fc.record({
  ends: fc.subarray(SPOTS, { minLength: 2, maxLength: 2 }),
  costPerMetre: fc.constantFrom(1, 1.6, 2, 5),
});

it('equals a plain shortest-path search on seeded random tangles of short edges', async () => {
  const tangle = fc.array(aLine, { minLength: 8, maxLength: 24 });

  const matchesPlainSearch = fc.asyncProperty(tangle, async (drawn) => {
    const graph = new Graph();
    const lines = drawn.map(({ ends, costPerMetre }) => {
      const trail = aSkiTrail('Trail', ends.join(' '));
      const [edge] = graph.add(trail, costPerMetre);
      return { edge, positions: trail.geometry.coordinates, costPerMetre };
    });
    const [first, last] = [lines[0], lines.at(-1)];

    const steps = await cheapestPath({
      start: first.edge.from,
      goal: last.edge.to,
      leastCostFrom: () => 0,
    });

    const path = steps && [...steps.map(({ from }) => [from.lon, from.lat]), last.positions[1]];
    expect(path).toEqual(plainShortestPath(lines, first.positions[0], last.positions[1]));
  });

  await fc.assert(matchesPlainSearch, { seed: SEED, numRuns: 300 });
});
