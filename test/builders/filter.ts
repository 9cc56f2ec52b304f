import { type FilterState, NO_FILTER } from '@/utils/filter/filterState';

export function aFilter(choices: Partial<FilterState> = {}): FilterState {
  return { ...NO_FILTER, ...choices };
}
