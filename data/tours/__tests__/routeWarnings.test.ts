import { routeWarnings } from '@/data/tours/routeWarnings';
import { aClosure, aFeature } from '@/test/builders/feed';
import { point, square } from '@/test/builders/shapes';
import { aLeg, aRoad, aSkiTrail } from '@/test/builders/tours';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import { NOW } from '@/test/support/routerOver';
import { warningNotices } from '@/utils/tours/warningWording';

const EAST = '0,0 2000,0';
const RIDGE = aSkiTrail('Ridge', EAST);
const WILDERNESS = aFeature({
  kind: 'area',
  subkind: 'wilderness',
  name: 'High Wilderness',
  geometry: square([500, -500], 1000),
});

const closureOf = (featureId, values = {}) =>
  aClosure({ id: `of ${featureId}`, featureId, reason: 'Slide', ...values });
const orderOver = (geometry) => closureOf('order-1', { name: 'Burn Area', geometry });

/** What the user reads about an off-trail leg to the east, unless given another. */
async function noticesFor(contents, { leg = aLeg(null, EAST), sport = 'nordic_ski' } = {}) {
  const warnings = await routeWarnings(
    await feedDatabaseWith(contents),
    { legs: [leg], sport },
    NOW,
  );
  return warningNotices(warnings, NOW).flatMap(({ title, lines }) => [title, ...lines]);
}

it('names a closed trail that the route uses, with its reason', async () => {
  const contents = { features: [RIDGE], closures: [closureOf('Ridge')] };

  expect(await noticesFor(contents, { leg: aLeg('Ridge', EAST) })).toEqual([
    'Crosses a closed trail',
    'Ridge · Slide',
  ]);
});

it('names a trail once when its order is drawn along it too', async () => {
  const closures = [orderOver(RIDGE.geometry), closureOf('Ridge', { orderId: 'order-1' })];

  const notices = await noticesFor(
    { features: [RIDGE], closures },
    { leg: aLeg(null, '900,-300 900,300') },
  );

  expect(notices).toEqual(['Crosses a closed trail', 'Ridge · Slide']);
});

it('names each closed trail that an off-trail leg crosses', async () => {
  const features = [aSkiTrail('Birch', '500,-300 500,300'), aSkiTrail('Alder', '900,-300 900,300')];
  const closures = [closureOf('Birch'), closureOf('Alder')];

  expect(await noticesFor({ features, closures })).toEqual([
    'Crosses 2 closed trails',
    'Alder · Slide',
    'Birch · Slide',
  ]);
});

it('names a closed trail that an off-trail leg ends on', async () => {
  const features = [aSkiTrail('Birch', '2002,-300 2002,300')];

  expect(await noticesFor({ features, closures: [closureOf('Birch')] })).toContain('Birch · Slide');
});

it('says nothing of a closed trail whose mouth the route only passes', async () => {
  const features = [aSkiTrail('Spur', '1000,0 1000,900')];

  expect(await noticesFor({ features, closures: [closureOf('Spur')] })).toEqual([]);
});

it('says nothing of a closure that has ended', async () => {
  const contents = {
    features: [RIDGE],
    closures: [closureOf('Ridge', { endsAt: NOW.toISOString() })],
  };

  expect(await noticesFor(contents, { leg: aLeg('Ridge', EAST) })).toEqual([]);
});

it.each([
  ['passes through', square([500, -500], 1000)],
  ['lies wholly inside', square([-500, -500], 3000)],
])('names a closed area that the route %s', async (_, area) => {
  expect(await noticesFor({ closures: [orderOver(area)] })).toEqual([
    'Crosses a closed area',
    'Burn Area · Slide',
  ]);
});

it('says nothing of a closed area in whose hole the route lies', async () => {
  const rings = [square([-2000, -3000], 6000), square([-500, -1500], 3000)];
  const area = { type: 'Polygon', coordinates: rings.flatMap(({ coordinates }) => coordinates) };

  expect(await noticesFor({ closures: [orderOver(area)] })).toEqual([]);
});

it('names a closed sno-park that the route starts from', async () => {
  const features = [aFeature({ id: 'lot', name: 'Elk Sno-Park', geometry: point(0, 20) })];

  expect(await noticesFor({ features, closures: [closureOf('lot')] })).toEqual([
    'Crosses a closed place',
    'Elk Sno-Park · Slide',
  ]);
});

it.each(['snowmobile', 'fat_bike'])('warns a %s tour of Wilderness', async (sport) => {
  expect(await noticesFor({ features: [WILDERNESS] }, { sport })).toEqual([
    'Enters Wilderness',
    'High Wilderness · Snowmobiles and bikes are not allowed',
  ]);
});

it('lets skiers into Wilderness', async () => {
  expect(await noticesFor({ features: [WILDERNESS] })).toEqual([]);
});

it('warns of a closure that starts within a week', async () => {
  const contents = {
    features: [RIDGE],
    closures: [closureOf('Ridge', { startsAt: '2027-01-09T08:00:00Z' })],
  };

  expect(await noticesFor(contents, { leg: aLeg('Ridge', EAST) })).toEqual([
    '1 closure starts within a week',
    'Ridge · Closes Saturday · Slide',
  ]);
});

it('says nothing of a closure that is more than a week away', async () => {
  const contents = {
    features: [RIDGE],
    closures: [closureOf('Ridge', { startsAt: '2027-01-15T08:00:00Z' })],
  };

  expect(await noticesFor(contents, { leg: aLeg('Ridge', EAST) })).toEqual([]);
});

it('lists a road closed only to wheeled vehicles last, in softer words', async () => {
  const gate = closureOf('Road 41', {
    type: 'seasonal',
    closedTo: 'wheeled_vehicles',
    reason: 'Winter',
  });
  const contents = {
    features: [aRoad('Road 41', EAST)],
    closures: [gate, orderOver(square([500, -500], 1000))],
  };

  const notices = await noticesFor(contents, { leg: aLeg('Road 41', EAST) });

  expect(notices.slice(2)).toEqual(['No wheeled vehicles on 1 road', 'Road 41 · Winter']);
});

it.each([
  ['snowmobile', 'Crosses a closed trail'],
  ['snowshoe', 'No motor vehicles on 1 trail'],
])('tells a %s tour of a closure to motors: %s', async (sport, title) => {
  const contents = { features: [RIDGE], closures: [closureOf('Ridge', { closedTo: 'motorized' })] };

  expect(await noticesFor(contents, { leg: aLeg('Ridge', EAST), sport })).toContain(title);
});
