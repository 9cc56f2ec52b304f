import type { Position } from '@/common/geometry';
import type { Clock } from '@/services/device';
import type { LocationAccess, LocationFix, LocationService } from '@/services/location';

export class FakeLocation implements LocationService {
  access: LocationAccess = {
    permission: 'undetermined',
    canAskAgain: true,
    isApproximate: false,
    isSwitchedOn: true,
  };
  /** What the user does with the system's prompt. */
  answer: Partial<LocationAccess> = { permission: 'granted' };
  prompts = 0;
  readonly watchers = new Set<(fix: LocationFix) => void>();

  constructor(private readonly clock: Clock) {}

  checkAccess = async () => this.access;

  requestAccess = async () => {
    this.prompts++;
    this.access = { ...this.access, ...this.answer };
    return this.access;
  };

  watch = async (onFix: (fix: LocationFix) => void) => {
    this.watchers.add(onFix);
    return () => void this.watchers.delete(onFix);
  };

  moveTo(position: Position, values: Partial<LocationFix> = {}) {
    const timeMs = this.clock.now().getTime();
    for (const onFix of this.watchers)
      onFix({ position, accuracyM: 5, courseDegrees: null, timeMs, ...values });
  }
}
