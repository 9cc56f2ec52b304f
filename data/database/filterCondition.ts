import {
  ACTIVITIES,
  BUSINESS_SERVICES,
  EVERY_DAY,
  FACILITIES,
  type GroomingType,
} from '@/common/vocabulary';
import { type FilterGroup, type FilterState, groupsInUse } from '@/utils/filter/filterState';
import { flagsOf } from '@/utils/filter/flags';
import { notPastEventCondition } from './notPastEvent';
import type { SqlPart } from './sqlPart';

/**
 * True for the rows of `features` that match: AND across groups, OR within one. The count, the
 * result list and the map's dimming all use it, so they cannot disagree.
 */
export function filterCondition(filter: FilterState, now: Date): SqlPart {
  const parts = [
    isDestination(now),
    ...groupsInUse(filter).map((group) => matchesGroup(filter, group)),
  ];
  return {
    sql: `(${parts.map((part) => part.sql).join(' AND ')})`,
    params: parts.flatMap((part) => part.params),
  };
}

/** Summer roads and trails are for travel, and a past event is nowhere to go. */
function isDestination(now: Date): SqlPart {
  const { sql, params } = notPastEventCondition(now);
  return { sql: `season = 'winter' AND ${sql}`, params };
}

function matchesGroup(filter: FilterState, group: FilterGroup): SqlPart {
  switch (group) {
    case 'activities':
      return hasAny('activities', flagsOf(ACTIVITIES, filter.activities));
    case 'facilities':
      return hasAny('facilities', flagsOf(FACILITIES, filter.facilities));
    case 'businessServices':
      return hasAny('business_services', flagsOf(BUSINESS_SERVICES, filter.businessServices));
    case 'days':
      return hasAny('days_open', flagsOf(EVERY_DAY, filter.days));
    case 'groomingTypes':
      return isOneOf('grooming_type', withMulti(filter.groomingTypes));
    case 'kinds':
      return isOneOf('kind', filter.kinds);
    case 'pass':
      return {
        sql: filter.pass === 'none' ? 'pass_required IS NULL' : 'pass_required IS NOT NULL',
        params: [],
      };
  }
}

function hasAny(column: string, mask: number): SqlPart {
  return { sql: `(${column} & ?) != 0`, params: [mask] };
}

/** `IS TRUE` makes it 0, not NULL, for an empty column: the map stores the answer as a flag. */
function isOneOf(column: string, values: string[]): SqlPart {
  return { sql: `(${column} IN (${values.map(() => '?').join(', ')})) IS TRUE`, params: values };
}

/** A trail groomed for both classic and skate matches either chip. */
function withMulti(chosen: GroomingType[]): GroomingType[] {
  const wantsNordic = chosen.includes('groomed_classic') || chosen.includes('groomed_skate');
  return wantsNordic ? [...chosen, 'multi'] : chosen;
}
