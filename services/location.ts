import type { Position } from '@/common/geometry';
import type { Unsubscribe } from './subscription';

export type LocationAccess = {
  permission: 'undetermined' | 'denied' | 'granted';
  /** False when only the phone's Settings can grant it. */
  canAskAgain: boolean;
  isApproximate: boolean;
  /** Whether location is switched on for the whole phone. */
  isSwitchedOn: boolean;
};

export type LocationFix = {
  position: Position;
  accuracyM: number | null;
  /** The direction of travel, clockwise from north. Null when it is not known. */
  courseDegrees: number | null;
  timeMs: number;
};

export type LocationService = {
  /** Never shows a prompt. */
  checkAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  watch(onFix: (fix: LocationFix) => void): Promise<Unsubscribe>;
};
