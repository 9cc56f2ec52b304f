import { toursNewestFirst } from '@/data/database/tours';
import { TILE_FOLDER } from '@/data/downloads/paths';
import { createStores } from '@/stores/createStores';
import { raisedRevisions } from '@/stores/feedStore';
import { placeWaypoint } from '@/stores/placeWaypoint';
import { aClosure, aFeature, aRegion } from '@/test/builders/feed';
import { at, point } from '@/test/builders/shapes';
import { aTerrainTile } from '@/test/builders/terrain';
import { aLeg, aRoad, aTour } from '@/test/builders/tours';
import { FakePhone } from '@/test/fakes/fakePhone';
import { fillFeed } from '@/test/support/fillFeed';
import { aPlan, namesAlong, NOW } from '@/test/support/routerOver';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { waypointAt } from '@/utils/tours/tour';

const ENDS = '0,0 1000,0';
const ROADS = [aRoad('Direct', ENDS), aRoad('Round', '0,0 500,900 1000,0')];

async function launch(contents = {}) {
  const phone = new FakePhone(temporaryFolder());
  const stores = await createStores(phone);
  await fillFeed(stores.feedDatabase, contents);
  return { phone, stores };
}

async function namesRouted({ router }) {
  return (await router.legsOf(aPlan(ENDS), NOW)).flatMap(namesAlong);
}

async function arrive({ feed, feedDatabase }, part, contents) {
  await fillFeed(feedDatabase, contents);
  feed.setState((state) => raisedRevisions(state, [part]));
}

it('opens a stored tour whole after a relaunch, with none of its trails on the phone', async () => {
  const { phone, stores } = await launch();
  const tour = aTour({ legs: [aLeg('Ridge', '0,0 400,300 900,0'), aLeg(null, '900,0 900,700')] });
  await stores.tours.getState().restore(tour);

  const relaunched = await createStores(phone.relaunched());

  expect(await toursNewestFirst(relaunched.userDatabase)).toEqual([tour]);
});

it('keeps the day a tour was made when it is edited', async () => {
  const { stores } = await launch();
  const tour = aTour();
  await stores.tours.getState().restore(tour);

  await stores.tours.getState().save({ ...aPlan(ENDS), tourId: tour.id, name: 'Edited' }, tour);

  expect(await toursNewestFirst(stores.userDatabase)).toMatchObject([
    { name: 'Edited', createdAt: tour.createdAt, updatedAt: NOW.toISOString() },
  ]);
});

it('gives a saved tour its climb once the terrain is downloaded', async () => {
  const { phone, stores } = await launch();
  await stores.tours.getState().restore(aTour({ heightsM: null, climbM: null }));
  const step = aTerrainTile({ z: 10, x: 166, y: 372 }, (eastM) => (eastM < 800 ? 1500 : 1560));
  await phone.files.write(`${TILE_FOLDER}/terrain/10/166/372.png`, step);
  const written = new Promise((resolve) => stores.tours.subscribe(resolve));

  stores.downloads.setState({ installed: [aRegion()] });
  await written;

  expect(await toursNewestFirst(stores.userDatabase)).toMatchObject([{ climbM: 60 }]);
});

it('routes over roads that arrive after a leg was first asked for', async () => {
  const { stores } = await launch();
  await namesRouted(stores);

  await arrive(stores, 'summer', { features: ROADS });

  expect(await namesRouted(stores)).toEqual(['Direct']);
});

it('routes round a closure that arrives after a leg was first asked for', async () => {
  const { stores } = await launch({ features: ROADS });
  await namesRouted(stores);

  await arrive(stores, 'closures', { closures: [aClosure({ featureId: 'Direct' })] });

  expect(await namesRouted(stores)).toEqual(['Round']);
});

it.each([
  ['the marker that was tapped', 'facility', 'elk'],
  ['the sno-park under a long press', 'snopark', undefined],
])('settles a waypoint on %s, and takes its name', async (_, kind, tappedId) => {
  const { stores } = await launch({
    features: [aFeature({ id: 'elk', kind, name: 'Elk', geometry: point(0, 0) })],
  });

  await placeWaypoint(stores, at(40, 40), tappedId);

  expect(stores.planner.getState().draft.waypoints).toEqual([waypointAt(at(0, 0), 'Elk')]);
});
