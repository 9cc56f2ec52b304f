import fc from 'fast-check';
import type { FeatureProperties } from '@/common/feature';
import {
  ACTIVITIES,
  BUSINESS_SERVICES,
  EVERY_DAY,
  FACILITIES,
  FEATURE_KINDS,
  GROOMING_TYPES,
  type GroomingType,
} from '@/common/vocabulary';
import { type FilterState, isFiltering } from '@/utils/filter/filterState';

/** The filter rule in plain JavaScript, as a second opinion on the SQL. */
export function matchesFilter(feature: FeatureProperties, filter: FilterState, now: Date) {
  return (
    feature.seasonLayer === 'winter' &&
    (!feature.event || new Date(feature.event.endsAt) > now) &&
    hasAnyChosen(feature.activities, filter.activities) &&
    hasAnyChosen(feature.facilities, filter.facilities) &&
    hasAnyChosen(feature.businessServices, filter.businessServices) &&
    hasAnyChosen(feature.daysOpen, filter.days) &&
    (filter.kinds.length === 0 || filter.kinds.includes(feature.kind)) &&
    (filter.groomingTypes.length === 0 ||
      filter.groomingTypes.some((chip) => isGroomedAs(feature, chip))) &&
    (filter.pass !== 'none' || feature.passRequired === null) &&
    (filter.pass !== 'required' || feature.passRequired !== null)
  );
}

function hasAnyChosen<Value>(values: Value[], chosen: Value[]) {
  return chosen.length === 0 || chosen.some((value) => values.includes(value));
}

function isGroomedAs({ groomingType }: FeatureProperties, chip: GroomingType) {
  const isNordicChip = chip === 'groomed_classic' || chip === 'groomed_skate';
  return groomingType === chip || (groomingType === 'multi' && isNordicChip);
}

/** As people choose: most groups are left alone, and the rest get a chip or two. */
function chips<Value>(values: readonly Value[]) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.constant<Value[]>([]) },
    { weight: 1, arbitrary: fc.subarray([...values], { minLength: 1, maxLength: 2 }) },
  );
}

export const anyFilter = fc
  .record<FilterState>(
    {
      activities: chips(ACTIVITIES),
      facilities: chips(FACILITIES),
      pass: fc.constantFrom('any', 'required', 'none'),
      businessServices: chips(BUSINESS_SERVICES),
      days: chips(EVERY_DAY),
      groomingTypes: chips(GROOMING_TYPES),
      kinds: chips(FEATURE_KINDS),
    },
    { noNullPrototype: true },
  )
  .filter(isFiltering);
