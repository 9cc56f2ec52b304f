import { HOUR_MS, MINUTE_MS } from '@/common/time';
import { openUserDatabase } from '@/data/database/userDatabase';
import { keepJourneys } from '@/stores/keepJourneys';
import { createLocationStore } from '@/stores/locationStore';
import { createNavigationStore } from '@/stores/navigationStore';
import { aLeg, aTour, positionsOf } from '@/test/builders/tours';
import { FakePhone } from '@/test/fakes/fakePhone';
import { temporaryFolder } from '@/test/support/temporaryFolder';

const OUT_AND_BACK = aTour({ name: 'Hut and back', legs: [aLeg('Ridge', '0,0 2000,0 0,0')] });
const WAY_BACK = aTour({ name: 'Back to the start', legs: [aLeg('Ridge', '1500,0 0,0')] });

async function launch(phone = new FakePhone(temporaryFolder())) {
  const db = await openUserDatabase(phone.databases);
  const location = await createLocationStore(phone);
  const navigation = createNavigationStore(phone, location);
  await keepJourneys(phone, navigation, db);
  location.getState().hold();
  await location.getState().requestAccess();

  function walk(path, msPerFix = MINUTE_MS) {
    for (const position of positionsOf(path)) {
      phone.clock.advance(msPerFix);
      phone.location.moveTo(position);
    }
  }

  function following() {
    const { journey } = navigation.getState();
    if (journey === null) return null;
    const leftM = journey.course.distanceLeftM(journey.progress.alongM);
    return { name: journey.course.trip.name, leftM: Math.round(leftM / 100) * 100 };
  }

  async function killAndRelaunch(afterMs = HOUR_MS) {
    // The database works in turn, so this comes after every write.
    await db.first('SELECT 1');
    phone.clock.advance(afterMs);
    return launch(phone.relaunched());
  }
  return { ...navigation.getState(), phone, db, walk, following, killAndRelaunch };
}

async function setOut(path) {
  const app = await launch();
  app.start(OUT_AND_BACK);
  app.walk(path);
  return app;
}

it('counts an out-and-back on down the way home after a relaunch', async () => {
  const app = await setOut('0,0 1000,0 2000,0 1800,0');

  const relaunched = await app.killAndRelaunch();
  relaunched.walk('1500,0');

  expect(relaunched.following()).toEqual({ name: 'Hut and back', leftM: 1500 });
});

it('keeps the last steps before the phone went into a pocket', async () => {
  const app = await setOut('0,0');
  app.walk('100,0', 1000);
  app.phone.appState.leave();

  expect((await app.killAndRelaunch()).following().leftM).toBe(3900);
});

it('does not write for every fix', async () => {
  const { walk, db } = await setOut('0,0');
  const rowsWritten = () => db.first('SELECT total_changes()');
  const before = await rowsWritten();

  walk('10,0 20,0 30,0', 1000);

  expect(await rowsWritten()).toEqual(before);
});

it('carries on with the way back', async () => {
  const app = await setOut('0,0 1500,0');
  app.headBack(WAY_BACK);
  app.walk('1200,0');

  const relaunched = await app.killAndRelaunch();

  expect(relaunched.following()).toEqual({ name: 'Back to the start', leftM: 1200 });
});

it('can still resume the tour that was broken off', async () => {
  const app = await setOut('0,0 1500,0');
  app.headBack(WAY_BACK);

  const relaunched = await app.killAndRelaunch();
  relaunched.resumeTour();

  expect(relaunched.following()).toEqual({ name: 'Hut and back', leftM: 2500 });
});

it('carries on after a night in a hut, however early the day began', async () => {
  const app = await setOut('0,0');
  app.walk('2000,0', 8 * HOUR_MS);

  expect((await app.killAndRelaunch(16 * HOUR_MS)).following().leftM).toBe(2000);
});

it('does not carry on a day later', async () => {
  const app = await setOut('0,0 1000,0');

  expect((await app.killAndRelaunch(24 * HOUR_MS)).following()).toBeNull();
});

it('does not carry on after End', async () => {
  const app = await setOut('0,0 1000,0');
  app.end();

  expect((await app.killAndRelaunch()).following()).toBeNull();
});

it('does not carry on after arriving', async () => {
  const app = await setOut('0,0 1000,0 2000,0 1800,0 0,0');

  expect((await app.killAndRelaunch()).following()).toBeNull();
});

it('launches without a journey that it cannot read', async () => {
  const app = await setOut('0,0');
  await app.db.run(`UPDATE journeys SET trip = '{}'`);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect((await app.killAndRelaunch()).following()).toBeNull();
});
