import type { IconName } from '@/constants/icons';
import type { LocationAccess } from '@/services/location';

type LocationPrompt = {
  icon: IconName;
  message: string;
  /** Which page of the phone's Settings puts it right. */
  settings: 'app' | 'location';
};

const SWITCHED_OFF: LocationPrompt = {
  icon: 'crosshairs-off',
  message: 'Location is switched off on this phone',
  settings: 'location',
};
const DENIED: LocationPrompt = {
  icon: 'crosshairs-off',
  message: 'Allow location to see where you are',
  settings: 'app',
};
const APPROXIMATE: LocationPrompt = {
  icon: 'crosshairs-question',
  message: 'Allow precise location to follow trails',
  settings: 'app',
};

/** Nothing is said before the user has first asked to be located. */
export function locationPromptFor(access: LocationAccess): LocationPrompt | null {
  if (access.permission === 'undetermined') return null;
  // This comes first, since iOS also reports "denied" when location is off for the whole phone.
  if (!access.isSwitchedOn) return SWITCHED_OFF;
  if (access.permission === 'denied') return DENIED;
  return access.isApproximate ? APPROXIMATE : null;
}
