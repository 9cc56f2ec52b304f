import * as Location from 'expo-location';
import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function accessWhen(answer) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  return location.checkAccess();
}

async function fixOf(coords) {
  const onFix = jest.fn();
  await location.watch(onFix);
  Location.watchPositionAsync.mock.lastCall[1]({ coords, timestamp: 0 });
  return onFix.mock.lastCall[0];
}

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'reads %j as approximate',
  async (accuracy) => {
    expect(await accessWhen({ ...GRANTED, ...accuracy })).toMatchObject({
      permission: 'granted',
      isApproximate: true,
    });
  },
);

it('tells a switched-off phone from a denial', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await accessWhen(GRANTED)).toMatchObject({ permission: 'granted', isSwitchedOn: false });
});

it('gives longitude first', async () => {
  expect((await fixOf({ latitude: 44, longitude: -121 })).position).toEqual([-121, 44]);
});

it.each([
  [{ heading: 90, speed: 1.5 }, 90],
  [{ heading: -1, speed: -1 }, null],
  [{ heading: 0, speed: 0 }, null],
])('reads %j as a course of %s', async (coords, course) => {
  expect((await fixOf(coords)).courseDegrees).toBe(course);
});

it('watches without the dialog that asks for network location', async () => {
  await location.watch(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('releases the GPS when the watch is stopped', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });

  const stop = await location.watch(jest.fn());
  stop();

  expect(remove).toHaveBeenCalled();
});
