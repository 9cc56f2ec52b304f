import { bboxAround } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import { FakePhone } from '@/test/fakes/fakePhone';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { createCameraStore } from '../cameraStore';
import { createLocationStore } from '../locationStore';

const TRAILHEAD: Position = [-121.57, 43.99];
const SHELTER: Position = [-121.58, 44.01];
const near = ([lon, lat]: Position) => [expect.closeTo(lon, 5), expect.closeTo(lat, 5)];

async function launch(phone = new FakePhone(temporaryFolder())) {
  phone.location.access.permission = 'granted';
  const location = await createLocationStore(phone);
  location.getState().hold();
  const store = await createCameraStore(phone, location);
  const camera = store.getState();
  phone.map.view = camera;
  return { phone, map: phone.map, store, camera };
}

async function launchFollowing() {
  const app = await launch();
  app.phone.location.moveTo(TRAILHEAD);
  app.camera.follow();
  return app;
}

it('opens where it was left', async () => {
  const { phone, map } = await launch();
  map.dragTo(SHELTER, 12.5, 30);

  const { camera } = await launch(phone.relaunched());

  expect(camera.viewport).toMatchObject({ center: SHELTER, zoom: 12.5, bearing: 30 });
});

it('comes close enough to see trails when it flies from far out', async () => {
  const { map, camera } = await launch();

  camera.flyTo(SHELTER);

  expect(map.moves).toMatchObject([{ center: near(SHELTER), zoom: 13 }]);
});

it('does not move to reveal what is in sight', async () => {
  const { map, camera } = await launch();
  map.dragTo(TRAILHEAD, 11);

  camera.reveal(SHELTER);

  expect(map.moves).toEqual([]);
});

it('reveals what a sheet covers, without zooming', async () => {
  const { map, camera } = await launch();
  map.dragTo(TRAILHEAD, 11);

  camera.reveal(TRAILHEAD, { sheetHeight: 500 });

  expect(map.moves).toMatchObject([{ zoom: 11 }]);
});

it('jumps when the user has asked for less motion', async () => {
  const { map, store, camera } = await launch();
  store.setState({ reducesMotion: true });

  camera.flyTo(SHELTER);

  expect(map.calls).toEqual([['moveCamera', expect.anything(), 0]]);
});

describe('while following', () => {
  it('moves with each fix', async () => {
    const { phone, map } = await launchFollowing();

    phone.location.moveTo(SHELTER);

    expect(map.moves.at(-1)?.center).toEqual(near(SHELTER));
  });

  it('pauses on a pan', async () => {
    const { map, store } = await launchFollowing();

    map.dragTo(SHELTER, 13);

    expect(store.getState().following).toBe('paused');
  });

  it('goes on after a touch that moves nothing', async () => {
    const { map, store } = await launchFollowing();

    map.dragTo(TRAILHEAD, 13);

    expect(store.getState().following).toBe('on');
  });

  it('goes on at the new zoom after a pinch', async () => {
    const { map } = await launchFollowing();

    map.dragTo(SHELTER, 10);

    expect(map.moves.at(-1)).toMatchObject({ center: near(TRAILHEAD), zoom: 10 });
  });

  it('does not pull the map from under a finger', async () => {
    const { phone, map, camera } = await launchFollowing();

    camera.onGestureStart();
    phone.location.moveTo(SHELTER);

    expect(map.moves.at(-1)?.center).toEqual(near(TRAILHEAD));
  });

  it('pauses when the app shows another place', async () => {
    const { store, camera } = await launchFollowing();

    camera.frame(bboxAround(SHELTER, 1000));

    expect(store.getState().following).toBe('paused');
  });
});
