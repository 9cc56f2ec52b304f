import type { Feature } from '@/common/feature';
import { type Geometry, isLine } from '@/common/geometry';
import { ACTIVITIES, BUSINESS_SERVICES, EVERY_DAY, FACILITIES } from '@/common/vocabulary';
import { flagsOf } from '@/utils/filter/flags';
import { searchKeyOf, searchTextOf } from '@/utils/search/searchText';
import { PLACE_COLUMNS, placeColumnsOf } from './placeColumns';

export const FEATURE_COLUMNS = [
  'id',
  'name',
  'search_text',
  'search_key',
  'road_key',
  'kind',
  'subkind',
  'season',
  'shape',
  'activities',
  'facilities',
  'business_services',
  'days_open',
  'pass_required',
  'no_pass_needed',
  'grooming_type',
  'event_starts_ms',
  'event_ends_ms',
  ...PLACE_COLUMNS,
] as const;

type Column = (typeof FEATURE_COLUMNS)[number] | 'properties' | 'geometry';

/** A feature as the columns of `features` and `feature_details`. */
export function toFeatureRow({ geometry, ...properties }: Feature): Record<Column, unknown> {
  const { event } = properties;
  return {
    id: properties.id,
    name: properties.name,
    search_text: searchTextOf(properties.name, properties.roadNumber),
    search_key: searchKeyOf(properties.name),
    road_key: properties.roadNumber && searchKeyOf(properties.roadNumber),
    kind: properties.kind,
    subkind: properties.subkind,
    season: properties.seasonLayer,
    shape: shapeOf(geometry),
    activities: flagsOf(ACTIVITIES, properties.activities),
    facilities: flagsOf(FACILITIES, properties.facilities),
    business_services: flagsOf(BUSINESS_SERVICES, properties.businessServices),
    days_open: flagsOf(EVERY_DAY, properties.daysOpen),
    pass_required: properties.passRequired,
    no_pass_needed: properties.noPassNeeded ?? false,
    grooming_type: properties.groomingType,
    event_starts_ms: event && Date.parse(event.startsAt),
    event_ends_ms: event && Date.parse(event.endsAt),
    ...placeColumnsOf(geometry),
    properties,
    geometry,
  };
}

function shapeOf(geometry: Geometry): 'point' | 'line' | 'area' {
  if (geometry.type === 'Point') return 'point';
  return isLine(geometry) ? 'line' : 'area';
}
