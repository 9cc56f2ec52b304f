import {
  ACTIVITY_LABELS,
  BUSINESS_SERVICE_LABELS,
  FACILITY_LABELS,
  GROOMING_LABELS,
  KIND_LABELS,
} from '@/common/labels';
import { DAY_LABELS } from '@/utils/features/daysOpen';
import { listLabels } from '@/utils/features/featureWording';
import { formatCount, formatNumber } from '@/utils/format/numbers';
import type { FilterGroup, FilterState } from './filterState';

export function formatMatches(count: number): string {
  return count === 0 ? 'No matches' : formatCount(count, 'match', 'matches');
}

export function formatInView(count: number): string {
  return count === 0 ? 'None in view' : `${formatNumber(count)} in view`;
}

/** What is chosen in one group, in the words of its chips. */
export function describeChoices(filter: FilterState, group: FilterGroup): string {
  switch (group) {
    case 'activities':
      return listLabels(filter.activities, ACTIVITY_LABELS);
    case 'facilities':
      return listLabels(filter.facilities, FACILITY_LABELS);
    case 'pass':
      return filter.pass === 'none' ? 'Pass not required' : 'Pass required';
    case 'businessServices':
      return listLabels(filter.businessServices, BUSINESS_SERVICE_LABELS);
    case 'days':
      return filter.days.map((day) => DAY_LABELS[day]).join(', ');
    case 'groomingTypes':
      return listLabels(filter.groomingTypes, GROOMING_LABELS);
    case 'kinds':
      return listLabels(filter.kinds, KIND_LABELS);
  }
}
