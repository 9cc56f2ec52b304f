import type {
  Activity,
  BusinessService,
  Facility,
  FeatureKind,
  GroomingType,
  State,
} from './vocabulary';

export const KIND_LABELS: Record<FeatureKind, string> = {
  trail: 'Trail',
  trailhead: 'Trailhead',
  snopark: 'Sno-park',
  area: 'Area',
  facility: 'Facility',
  station: 'Snow station',
  business: 'Business',
  event: 'Event',
};

export const ACTIVITY_LABELS: Record<Activity, string> = {
  snowmobile: 'Snowmobile',
  nordic_ski: 'Nordic ski',
  alpine_ski: 'Alpine ski',
  snowshoe: 'Snowshoe',
  fat_bike: 'Fat bike',
  ice_skate: 'Ice skate',
  sledding: 'Sledding',
  dog_sled: 'Dog sled',
};

export const FACILITY_LABELS: Record<Facility, string> = {
  bathroom: 'Bathroom',
  shelter: 'Shelter',
  parking: 'Parking',
  overnight_camping: 'Overnight camping',
  cabin: 'Cabin',
};

export const BUSINESS_SERVICE_LABELS: Record<BusinessService, string> = {
  lodging: 'Lodging',
  dining: 'Dining',
  shopping: 'Shopping',
  fuel: 'Fuel',
  rentals: 'Rentals',
};

export const GROOMING_LABELS: Record<GroomingType, string> = {
  groomed_classic: 'Groomed classic',
  groomed_skate: 'Groomed skate',
  groomed_snowmobile: 'Groomed snowmobile',
  ungroomed: 'Ungroomed',
  multi: 'Classic and skate',
};

export const STATE_LABELS: Record<State, string> = {
  WA: 'Washington',
  OR: 'Oregon',
  ID: 'Idaho',
};
