import {
  ACTIVITY_LABELS,
  BUSINESS_SERVICE_LABELS,
  FACILITY_LABELS,
  GROOMING_LABELS,
  KIND_LABELS,
} from '@/common/labels';
import type { GroomingType } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';

/** By group, then by the chip's label. */
export type ChipCounts = Record<string, Record<string, number>>;

const PASS_LABELS = { required: 'Required', none: 'Not required' };
const DAY_LABELS = { 1: 'Mon', 2: 'Tue', 3: 'Wed', 4: 'Thu', 5: 'Fri', 6: 'Sat', 0: 'Sun' };

function groomingChipsOf({ groomingType }: Draft): GroomingType[] {
  if (groomingType === 'multi') return ['multi', 'groomed_classic', 'groomed_skate'];
  return groomingType ? [groomingType] : [];
}

/** Summer features and past events never count. */
function isDestination({ seasonLayer, event }: Draft, now: Date): boolean {
  return seasonLayer === 'winter' && (!event || new Date(event.endsAt) > now);
}

/** How many features each of the app's filter chips matches when it is the only one chosen. */
export function chipCounts(features: Draft[], now: Date): ChipCounts {
  const destinations = features.filter((feature) => isDestination(feature, now));

  function count(
    labels: Record<string, string>,
    chipsOf: (feature: Draft) => string[],
  ): Record<string, number> {
    const counts = Object.fromEntries(Object.values(labels).map((label) => [label, 0]));
    for (const chip of destinations.flatMap(chipsOf)) counts[labels[chip]]++;
    return counts;
  }

  return {
    Activity: count(ACTIVITY_LABELS, (feature) => feature.activities),
    Facilities: count(FACILITY_LABELS, (feature) => feature.facilities),
    Pass: count(PASS_LABELS, (feature) => [feature.passRequired === null ? 'none' : 'required']),
    'Business services': count(BUSINESS_SERVICE_LABELS, (feature) => feature.businessServices),
    'Days open': count(DAY_LABELS, (feature) => feature.daysOpen.map(String)),
    Grooming: count(GROOMING_LABELS, groomingChipsOf),
    Kind: count(KIND_LABELS, (feature) => [feature.kind]),
  };
}
