import { routeWarnings } from '@/data/tours/routeWarnings';
import { aClosure, aFeature } from '@/test/builders/feed';
import { square } from '@/test/builders/shapes';
import { aRoad, aSkiTrail } from '@/test/builders/tours';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import { legOver, namesAlong, NOW } from '@/test/support/routerOver';

const ENDS = '0,0 3000,0';
const WILDERNESS = aFeature({
  id: 'owl',
  name: 'Owl Wilderness',
  kind: 'area',
  subkind: 'wilderness',
  geometry: square([1000, -500], 1000),
});
const THROUGH = aSkiTrail('Through', ENDS);
const ROUND = aRoad('Round', '0,0 1500,1500 3000,0');

async function chosenBy(sport, trails, { path = ENDS, closures = [] } = {}) {
  return namesAlong(await legOver({ features: [WILDERNESS, ...trails], closures }, path, sport));
}

describe('the route', () => {
  it.each([
    ['fat_bike', 'Round'],
    ['snowshoe', 'Through'],
  ])('for %s takes %s', async (sport, name) => {
    expect(await chosenBy(sport, [THROUGH, ROUND])).toEqual([name]);
  });

  it('goes through when the way round is many times as long', async () => {
    const farRound = aRoad('Round', '0,0 1500,5500 3000,0');

    expect(await chosenBy('fat_bike', [THROUGH, farRound])).toEqual(['Through']);
  });

  it('turns back from short of the boundary to go round', async () => {
    const names = await chosenBy('fat_bike', [THROUGH, ROUND], { path: '600,0 3000,0' });

    expect(names).toEqual(['Through', 'Round']);
  });

  it('does not go round by a closed road', async () => {
    const closures = [aClosure({ featureId: 'Round' })];

    expect(await chosenBy('fat_bike', [THROUGH, ROUND], { closures })).toEqual(['Through']);
  });

  it('still goes round a closure on the way to a waypoint inside', async () => {
    const trails = [THROUGH, aRoad('Shut', '-1000,0 0,0'), aRoad('Open', '-1000,0 -500,500 0,0')];
    const options = { path: '-1000,0 1500,0', closures: [aClosure({ featureId: 'Shut' })] };

    expect(await chosenBy('fat_bike', trails, options)).toEqual(['Open', 'Through']);
  });

  it.each([
    ['fat_bike', aRoad('Through', ENDS)],
    ['snowmobile', aSkiTrail('Through', ENDS, { activities: ['snowmobile'] })],
  ])('for %s trusts a line that is open to it over the outline', async (sport, through) => {
    expect(await chosenBy(sport, [through, ROUND])).toEqual(['Through']);
  });
});

describe('the warning', () => {
  it.each([
    ['a trail through', [THROUGH], ENDS, ['wilderness']],
    ['a trail wholly inside', [THROUGH], '1200,0 1800,0', ['wilderness']],
    ['a road that the outline covers', [aRoad('Corridor', ENDS)], ENDS, []],
    ['leaving such a road', [aRoad('Corridor', ENDS)], '0,0 1500,250', ['wilderness']],
  ])('for %s', async (_, trails, path, types) => {
    const contents = { features: [WILDERNESS, ...trails] };
    const tour = { sport: 'fat_bike', legs: [await legOver(contents, path, 'fat_bike')] };

    const warnings = await routeWarnings(await feedDatabaseWith(contents), tour, NOW);

    expect(warnings.map(({ type }) => type)).toEqual(types);
  });
});
