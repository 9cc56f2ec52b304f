import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { links } from '../links';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens a page in the in-app browser', async () => {
  await links.openPage('https://example.org/station');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/station');
});

it.each([
  ['ios', 'maps://?daddr=44,-121.5&dirflg=d'],
  ['android', 'geo:44,-121.5?q=44,-121.5(Ski%20%26%20Sled%20Upper)'],
])('hands a destination to the maps app on %s', async (system, url) => {
  jest.replaceProperty(Platform, 'OS', system);

  await links.openDrivingDirections([-121.5, 44], 'Ski & Sled (Upper)');

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

it('opens the location switch itself on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await links.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
