import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { Position } from '@/common/geometry';
import type { LinkService } from '@/services/device';

function mapsAppUrl([lon, lat]: Position, name: string): string {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lon}&dirflg=d`;
  // The label stands in brackets, which `encodeURIComponent` leaves alone.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}

export const links: LinkService = {
  openPage: async (url) => void (await openBrowserAsync(url)),
  openDrivingDirections: (destination, name) => Linking.openURL(mapsAppUrl(destination, name)),
  openAppSettings: () => Linking.openSettings(),

  openLocationSettings() {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  },
};
