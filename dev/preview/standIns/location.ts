import { effects } from '@/dev/preview/effects';
import { switches } from '@/dev/preview/switches';
import type { LocationAccess, LocationFix, LocationService } from '@/services/location';

const PERMISSIONS = {
  ask: 'undetermined',
  denied: 'denied',
  granted: 'granted',
  approximate: 'granted',
  off: 'granted',
} as const;

async function checkAccess(): Promise<LocationAccess> {
  const { location } = switches.getState();
  return {
    permission: PERMISSIONS[location],
    canAskAgain: location !== 'denied',
    isApproximate: location === 'approximate',
    isSwitchedOn: location !== 'off',
  };
}

function currentFix(): LocationFix {
  const { position, location } = switches.getState();
  return {
    position,
    accuracyM: location === 'approximate' ? 3000 : 8,
    courseDegrees: null,
    timeMs: Date.now(),
  };
}

function countWatchers(change: number): void {
  effects.setState(({ gpsWatchers }) => ({ gpsWatchers: gpsWatchers + change }));
}

export const location: LocationService = {
  checkAccess,
  requestAccess() {
    if (switches.getState().location === 'ask') switches.setState({ location: 'granted' });
    return checkAccess();
  },
  async watch(onFix) {
    countWatchers(1);
    onFix(currentFix());
    const unsubscribe = switches.subscribe((now, before) => {
      if (now.position !== before.position) onFix(currentFix());
    });
    return () => {
      unsubscribe();
      countWatchers(-1);
    };
  },
};
