import type { ClosureType } from '@/common/closure';
import { ACTIVITIES, BUSINESS_SERVICES, FACILITIES } from '@/common/vocabulary';
import { inForceCondition } from '@/data/database/closureInForce';
import { filterCondition } from '@/data/database/filterCondition';
import type { SqlPart } from '@/data/database/sqlPart';
import { type FilterState, isFiltering } from '@/utils/filter/filterState';
import { flagsOf } from '@/utils/filter/flags';
import { imageOf, MARKER_RULES, type Trait } from '@/utils/map/markers';
import { TRAIL_SPORTS } from '@/utils/map/strokes';

/* What the map's layers ask of a feature, as expressions over a row of `features`. */

const LISTS = {
  activities: { column: 'activities', vocabulary: ACTIVITIES },
  facilities: { column: 'facilities', vocabulary: FACILITIES },
  businessServices: { column: 'business_services', vocabulary: BUSINESS_SERVICES },
};

function has({ list, value }: Trait): string {
  const { column, vocabulary } = LISTS[list];
  return `${column} & ${flagsOf<string>(vocabulary, [value])}`;
}

/** The value of the first condition that holds. Both come from our own constants. */
function firstOf(cases: [condition: string, value: string][]): string {
  const branches = cases.map(([condition, value]) => `WHEN ${condition} THEN '${value}'`);
  return `CASE ${branches.join(' ')} END`;
}

export const MARKER = firstOf(
  MARKER_RULES.map((rule) => [
    `kind = '${rule.kind}'
     AND ${rule.season ? `season = '${rule.season}'` : 'TRUE'}
     AND ${rule.having ? has(rule.having) : 'TRUE'}`,
    imageOf(rule),
  ]),
);

export const SPORT = `coalesce(${firstOf(
  TRAIL_SPORTS.map((value) => [has({ list: 'activities', value }), value]),
)}, 'other')`;

/** 1 unless a filter leaves the feature out. */
export function brightFlag(filter: FilterState, now: Date): SqlPart | string {
  return isFiltering(filter) ? filterCondition(filter, now) : '1';
}

/** 1 only if there is a filter and the feature matches it. */
export function matchFlag(filter: FilterState, now: Date): SqlPart | string {
  return isFiltering(filter) ? filterCondition(filter, now) : '0';
}

export function closedFlag(type: ClosureType, now: Date): SqlPart {
  const { sql, params } = closuresInForce(type, now);
  return { sql: `EXISTS (SELECT 1 FROM ${sql})`, params };
}

/** 1 when a feature is out of season for wheels, and for nothing else. */
export function wheelsOnlyFlag(now: Date): SqlPart {
  const { sql, params } = closuresInForce('seasonal', now);
  return { sql: `(SELECT min(closed_to = 'wheeled_vehicles') FROM ${sql}) IS 1`, params };
}

function closuresInForce(type: ClosureType, now: Date): SqlPart {
  const inForce = inForceCondition(now);
  return {
    sql: `closures INDEXED BY closures_by_feature
          WHERE feature_id = features.id AND type = ? AND ${inForce.sql}`,
    params: [type, ...inForce.params],
  };
}
