import { setImmediate as settled } from 'node:timers/promises';
import { HOUR_MS } from '@/common/time';
import type { LocationAccess } from '@/services/location';
import { FakePhone } from '@/test/fakes/fakePhone';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { createLocationStore } from '../locationStore';

async function launch(access: Partial<LocationAccess> = { permission: 'granted' }) {
  const phone = new FakePhone(temporaryFolder());
  const gps = phone.location;
  const setAccess = (values: Partial<LocationAccess>) =>
    (gps.access = { ...gps.access, ...values });
  setAccess(access);
  const store = await createLocationStore(phone);

  async function changeInSettings(values: Partial<LocationAccess>) {
    phone.appState.leave();
    setAccess(values);
    phone.appState.comeBack();
    await settled();
  }
  return { phone, gps, store, changeInSettings, ...store.getState() };
}

it('shows no system prompt until location is asked for', async () => {
  const { gps, hold } = await launch({ permission: 'undetermined' });

  hold();

  expect(gps.prompts).toBe(0);
});

it('starts the GPS when the user allows it', async () => {
  const { gps, hold, requestAccess } = await launch({ permission: 'undetermined' });
  hold();

  await requestAccess();

  expect(gps.watchers.size).toBe(1);
});

it('brings its own prompt back when asked again after a final refusal', async () => {
  const { gps, store, dismissPrompt, requestAccess } = await launch({
    permission: 'denied',
    canAskAgain: false,
  });
  dismissPrompt();

  await requestAccess();

  expect(store.getState().isPromptDismissed).toBe(false);
  expect(gps.prompts).toBe(0);
});

it('keeps the GPS on while anyone needs it', async () => {
  const { gps, hold } = await launch();
  hold();

  const release = hold();

  release();
  await settled();

  expect(gps.watchers.size).toBe(1);
});

it('releases the GPS when nobody needs it, even before it has started', async () => {
  const { gps, hold } = await launch();

  const release = hold();
  release();
  await settled();

  expect(gps.watchers.size).toBe(0);
});

it('releases the GPS while the app is in the background', async () => {
  const { phone, gps, hold } = await launch();
  hold();

  phone.appState.leave();
  await settled();

  expect(gps.watchers.size).toBe(0);
});

it('tries the GPS again when asked after it failed to start', async () => {
  const { gps, hold, requestAccess } = await launch();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(gps, 'watch').mockRejectedValueOnce(new Error('No provider'));
  hold();
  await settled();

  await requestAccess();

  expect(gps.watchers.size).toBe(1);
});

it('notices on return a grant made in Settings', async () => {
  const { gps, hold, changeInSettings } = await launch({ permission: 'denied' });
  hold();

  await changeInSettings({ permission: 'granted' });

  expect(gps.watchers.size).toBe(1);
});

it('forgets the fix when location has been switched off', async () => {
  const { gps, store, hold, changeInSettings } = await launch();
  hold();
  gps.moveTo([-121.57, 43.99]);

  await changeInSettings({ isSwitchedOn: false });

  expect(store.getState().fix).toBeNull();
});

it('does not pass off this morning’s fix as where the user is now', async () => {
  const { phone, gps, store, hold } = await launch();
  const release = hold();
  gps.moveTo([-121.57, 43.99]);
  release();

  phone.clock.advance(3 * HOUR_MS);
  hold();

  expect(store.getState().fix).toBeNull();
});

describe('a resting GPS', () => {
  async function launchResting() {
    const app = await launch();
    const release = app.hold();
    app.gps.moveTo([-121.57, 43.99]);
    app.rest();
    await settled();
    return { ...app, release };
  }

  it('leaves no dot behind', async () => {
    const { store } = await launchResting();

    expect(store.getState().fix).toBeNull();
  });

  it('wakes when the user comes back to the map', async () => {
    const { gps, hold, release } = await launchResting();

    release();
    hold();

    expect(gps.watchers.size).toBe(1);
  });

  it('wakes when the user comes back to the app', async () => {
    const { phone, gps } = await launchResting();

    phone.appState.leave();
    phone.appState.comeBack();
    await settled();

    expect(gps.watchers.size).toBe(1);
  });
});
