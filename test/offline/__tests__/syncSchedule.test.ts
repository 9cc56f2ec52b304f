import { DAY_MS, HOUR_MS, SECOND_MS } from '@/common/time';
import { aNewPhone, launch, syncedApp } from '@/test/offline/support/runningApp';
import { unreliableFeedForEachTest } from '@/test/offline/support/unreliableFeed';

const { feed, wire } = unreliableFeedForEachTest();

const syncCount = () => wire.urls('/closures').length;

/** A suspended app's timers do not run. */
function sleep({ phone }, durationMs) {
  phone.clock.set(new Date(phone.clock.now().getTime() + durationMs));
}

it('syncs every six hours', async () => {
  const app = await syncedApp(feed);

  await app.wait(6 * HOUR_MS);
  await app.wait(6 * HOUR_MS);

  expect(syncCount()).toBe(3);
});

it('does not sync before the six hours are up', async () => {
  const app = await syncedApp(feed);

  await app.wait(6 * HOUR_MS - SECOND_MS);
  await app.leaveAndReturn();
  await app.setOnline(true);

  expect(syncCount()).toBe(1);
});

it('syncs on return when one is due', async () => {
  const app = await syncedApp(feed);

  sleep(app, 7 * HOUR_MS);
  await app.leaveAndReturn();

  expect(syncCount()).toBe(2);
});

it('syncs on return when the clock has been set back', async () => {
  const app = await syncedApp(feed);

  sleep(app, -DAY_MS);
  await app.leaveAndReturn();

  expect(syncCount()).toBe(2);
});

it('asks nothing of the network in airplane mode', async () => {
  const app = await syncedApp(feed);
  wire.mend();

  await app.relaunch({ airplaneMode: true });

  expect(wire.urls()).toEqual([]);
});

it('makes up on reconnect for the sync that an offline launch missed', async () => {
  const app = await (await syncedApp(feed)).relaunch({ airplaneMode: true });

  await app.setOnline(true);

  expect(syncCount()).toBe(2);
});

it('starts again when a sync that was under way on leaving fails on return', async () => {
  const hanging = wire.hang('/features');
  const app = await launch(aNewPhone(feed));
  await hanging;
  wire.mend();

  const returned = app.leaveAndReturn();
  app.phone.clock.advance(15 * SECOND_MS);
  await returned;

  expect(await app.featureIds()).toHaveLength(2);
});
