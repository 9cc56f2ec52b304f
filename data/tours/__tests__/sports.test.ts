import { aRoad, aSkiTrail } from '@/test/builders/tours';
import { legOver, namesAlong } from '@/test/support/routerOver';

const DIRECT = '0,0 2000,0';
const A_LITTLE_LONGER = '0,0 1000,700 2000,0';
const FAR_LONGER = '0,0 1000,4000 2000,0';

async function chosenBy(sport, features) {
  return namesAlong(await legOver({ features }, DIRECT, sport));
}

it('prefers the sport’s own trail to a shorter road', async () => {
  const features = [aRoad('Road', DIRECT), aSkiTrail('Ski', A_LITTLE_LONGER)];

  expect(await chosenBy('nordic_ski', features)).toEqual(['Ski']);
});

it('prefers the sport’s own trail to another sport’s shorter one', async () => {
  const features = [
    aSkiTrail('Ski', DIRECT),
    aSkiTrail('Snowshoe', A_LITTLE_LONGER, { activities: ['snowshoe'] }),
  ];

  expect(await chosenBy('snowshoe', features)).toEqual(['Snowshoe']);
});

it('takes the road when the sport’s own trail is far longer', async () => {
  const features = [aRoad('Road', DIRECT), aSkiTrail('Ski', FAR_LONGER)];

  expect(await chosenBy('nordic_ski', features)).toEqual(['Road']);
});

it.each([
  ['a trail that prohibits them', { snowmobileRule: 'prohibited' }],
  ['a ski trail that says nothing of them', { snowmobileRule: 'not_stated' }],
  ['a hiking trail', { seasonLayer: 'summer', activities: [] }],
  ['a road that prohibits them', { subkind: 'road', snowmobileRule: 'prohibited' }],
])('never routes snowmobiles on to %s', async (_, values) => {
  const features = [aSkiTrail('Barred', DIRECT, values), aRoad('Road', FAR_LONGER)];

  expect(await chosenBy('snowmobile', features)).toEqual(['Road']);
});

it('routes snowmobiles along a trail that lists them', async () => {
  const features = [aSkiTrail('Sled', A_LITTLE_LONGER, { activities: ['snowmobile'] })];

  expect(await chosenBy('snowmobile', features)).toEqual(['Sled']);
});

it.each([
  ['alpine_ski', 'Run'],
  ['nordic_ski', 'Road'],
])('keeps downhill runs for alpine skiers: %s takes the %s', async (sport, name) => {
  const run = aSkiTrail('Run', DIRECT, { subkind: 'downhill_run', activities: ['alpine_ski'] });

  expect(await chosenBy(sport, [run, aRoad('Road', FAR_LONGER)])).toEqual([name]);
});
