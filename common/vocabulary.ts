export const FEATURE_KINDS = [
  'trail',
  'trailhead',
  'snopark',
  'area',
  'facility',
  'station',
  'business',
  'event',
] as const;
export type FeatureKind = (typeof FEATURE_KINDS)[number];

/** Narrows a kind: `road` and `downhill_run` are trails, and the rest are areas. */
export const SUBKINDS = [
  'road',
  'downhill_run',
  'forest',
  'wilderness',
  'park',
  'ski_area',
] as const;
export type Subkind = (typeof SUBKINDS)[number];

export const ACTIVITIES = [
  'snowmobile',
  'nordic_ski',
  'alpine_ski',
  'snowshoe',
  'fat_bike',
  'ice_skate',
  'sledding',
  'dog_sled',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const FACILITIES = ['bathroom', 'shelter', 'parking', 'overnight_camping', 'cabin'] as const;
export type Facility = (typeof FACILITIES)[number];

export const BUSINESS_SERVICES = ['lodging', 'dining', 'shopping', 'fuel', 'rentals'] as const;
export type BusinessService = (typeof BUSINESS_SERVICES)[number];

/** `multi` means groomed for both classic and skate. */
export const GROOMING_TYPES = [
  'groomed_classic',
  'groomed_skate',
  'groomed_snowmobile',
  'ungroomed',
  'multi',
] as const;
export type GroomingType = (typeof GROOMING_TYPES)[number];

export const SEASON_LAYERS = ['winter', 'summer'] as const;
export type SeasonLayer = (typeof SEASON_LAYERS)[number];

export const SNOWMOBILE_RULES = ['allowed', 'prohibited', 'not_stated'] as const;
export type SnowmobileRule = (typeof SNOWMOBILE_RULES)[number];

export const STATES = ['WA', 'OR', 'ID'] as const;
export type State = (typeof STATES)[number];

/** Days of the week as `daysOpen` numbers them: 0 is Sunday. */
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6] as const;

/** Sno-parks and trailheads: where people leave the car and start. */
export function isAccessKind(kind: FeatureKind): boolean {
  return kind === 'snopark' || kind === 'trailhead';
}
