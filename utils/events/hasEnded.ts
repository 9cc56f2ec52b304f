import type { FeatureEvent } from '@/common/feature';

export function hasEnded(event: FeatureEvent, now: Date): boolean {
  return new Date(event.endsAt) <= now;
}
