import { z } from 'zod';
import { knownValues } from '@/common/fields';
import {
  ACTIVITIES,
  BUSINESS_SERVICES,
  FACILITIES,
  FEATURE_KINDS,
  GROOMING_TYPES,
} from '@/common/vocabulary';

export const filterSchema = z.object({
  activities: knownValues(ACTIVITIES),
  facilities: knownValues(FACILITIES),
  pass: z.enum(['any', 'required', 'none']),
  businessServices: knownValues(BUSINESS_SERVICES),
  days: z.array(z.int().min(0).max(6)),
  groomingTypes: knownValues(GROOMING_TYPES),
  kinds: knownValues(FEATURE_KINDS),
});
export type FilterState = z.infer<typeof filterSchema>;

const FILTER_GROUPS = filterSchema.keyof().options;
export type FilterGroup = keyof FilterState;

export const NO_FILTER: FilterState = {
  activities: [],
  facilities: [],
  pass: 'any',
  businessServices: [],
  days: [],
  groomingTypes: [],
  kinds: [],
};

function countChoicesIn(filter: FilterState, group: FilterGroup): number {
  if (group === 'pass') return filter.pass === 'any' ? 0 : 1;
  return filter[group].length;
}

/** The groups in which something is chosen, in the order of the Filter sheet. */
export function groupsInUse(filter: FilterState): FilterGroup[] {
  return FILTER_GROUPS.filter((group) => countChoicesIn(filter, group) > 0);
}

export function isFiltering(filter: FilterState): boolean {
  return groupsInUse(filter).length > 0;
}

/** The number on the filter button's badge. */
export function countChoices(filter: FilterState): number {
  return groupsInUse(filter).reduce((total, group) => total + countChoicesIn(filter, group), 0);
}

export function withoutGroup(filter: FilterState, group: FilterGroup): FilterState {
  return { ...filter, [group]: NO_FILTER[group] };
}
