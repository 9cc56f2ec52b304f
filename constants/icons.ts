import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Activity, BusinessService, Facility, FeatureKind } from '@/common/vocabulary';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  snowmobile: 'snowmobile',
  nordic_ski: 'ski-cross-country',
  alpine_ski: 'ski',
  snowshoe: 'snowshoeing',
  fat_bike: 'bike',
  ice_skate: 'skate',
  sledding: 'sledding',
  dog_sled: 'dog-side',
};

export const FACILITY_ICONS: Record<Facility, IconName> = {
  bathroom: 'toilet',
  shelter: 'home-roof',
  parking: 'parking',
  overnight_camping: 'tent',
  cabin: 'home-variant',
};

export const BUSINESS_SERVICE_ICONS: Record<BusinessService, IconName> = {
  lodging: 'bed',
  dining: 'silverware-fork-knife',
  shopping: 'shopping',
  fuel: 'gas-station',
  rentals: 'tag',
};

export const KIND_ICONS: Record<FeatureKind, IconName> = {
  trail: 'map-marker-path',
  trailhead: 'hiking',
  snopark: 'parking',
  area: 'pine-tree',
  facility: 'home-roof',
  station: 'snowflake-thermometer',
  business: 'storefront',
  event: 'calendar-star',
};
