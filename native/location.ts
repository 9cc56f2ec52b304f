import * as Location from 'expo-location';
import { SECOND_MS } from '@/common/time';
import type { LocationAccess, LocationFix, LocationService } from '@/services/location';

/** Android's defaults report every 100 m, which is too coarse to follow a trail. */
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 3,
  timeInterval: 2 * SECOND_MS,
  // Google's dialog asks for network location, and declining it would end the watch.
  mayShowUserSettingsDialog: false,
};

async function toAccess(answer: Location.LocationPermissionResponse): Promise<LocationAccess> {
  return {
    permission: answer.status,
    canAskAgain: answer.canAskAgain,
    isApproximate:
      answer.granted &&
      (answer.android?.accuracy === 'coarse' || answer.ios?.accuracy === 'reduced'),
    isSwitchedOn: await Location.hasServicesEnabledAsync(),
  };
}

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // With no course, iOS gives -1 and Android gives 0 at no speed.
  const hasCourse = (coords.heading ?? -1) >= 0 && (coords.speed ?? 0) > 0;
  return {
    position: [coords.longitude, coords.latitude],
    accuracyM: coords.accuracy,
    courseDegrees: hasCourse ? coords.heading : null,
    timeMs: timestamp,
  };
}

export const location: LocationService = {
  checkAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

  async watch(onFix) {
    const watch = await Location.watchPositionAsync(WATCH_OPTIONS, (reading) =>
      onFix(toFix(reading)),
    );
    return () => watch.remove();
  },
};
