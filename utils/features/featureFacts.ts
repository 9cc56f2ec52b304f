import type { FeatureProperties, InferableField } from '@/common/feature';
import {
  ACTIVITY_LABELS,
  BUSINESS_SERVICE_LABELS,
  FACILITY_LABELS,
  GROOMING_LABELS,
} from '@/common/labels';
import { isAccessKind } from '@/common/vocabulary';
import { ACTIVITY_ICONS, type IconName } from '@/constants/icons';
import { joinFacts } from '@/utils/format/phrases';
import { formatDistance, formatHeight, type Units } from '@/utils/format/units';
import { describeDaysOpen } from './daysOpen';
import { listLabels } from './featureWording';

export type Fact = { icon: IconName; label: string; value: string; note?: string };

/** A fact as its feature has it. One with no value gets no row. */
type PossibleFact = Omit<Fact, 'value'> & { value: string | false | null | undefined };

function stated(facts: PossibleFact[]): Fact[] {
  return facts.filter((fact): fact is Fact => Boolean(fact.value));
}

/** Marks a value that the import worked out. */
export function inferredNote(
  { inferred }: FeatureProperties,
  field: InferableField,
): string | undefined {
  return inferred?.includes(field) ? 'Inferred, not stated in the official record' : undefined;
}

/** What people first want to know about this kind of feature. */
export function leadingFacts(feature: FeatureProperties, units: Units): Fact[] {
  const { event, lengthM, elevationM, businessServices } = feature;
  return stated([
    { icon: 'account-group-outline', label: 'Organizer', value: event?.organizer },
    {
      icon: 'map-marker-distance',
      label: 'Length',
      value: lengthM !== undefined && formatDistance(lengthM, units),
    },
    {
      icon: 'image-filter-hdr',
      label: 'Elevation',
      value: elevationM !== undefined && formatHeight(elevationM, units),
    },
    {
      icon: 'storefront-outline',
      label: 'Services',
      value: listLabels(businessServices, BUSINESS_SERVICE_LABELS),
    },
  ]);
}

/** What may be done there, and when. */
export function visitFacts(feature: FeatureProperties): Fact[] {
  const hasOpeningDays = feature.kind !== 'station' && feature.kind !== 'event';
  return stated([
    activitiesFact(feature),
    groomingFact(feature),
    amenitiesFact(feature),
    { icon: 'sign-text', label: 'Snowmobile rules', value: feature.rulesText },
    {
      icon: 'calendar-week-outline',
      label: 'Days open',
      value: hasOpeningDays && describeDaysOpen(feature.daysOpen),
    },
  ]);
}

/** Whom to ask about it. */
export function agencyFacts({ owner, manager }: FeatureProperties): Fact[] {
  if (owner === manager)
    return stated([{ icon: 'bank-outline', label: 'Owner and manager', value: owner }]);
  return stated([
    { icon: 'bank-outline', label: 'Owner', value: owner },
    { icon: 'shield-account-outline', label: 'Manager', value: manager },
  ]);
}

function isWinterTrail({ kind, seasonLayer }: FeatureProperties): boolean {
  return kind === 'trail' && seasonLayer === 'winter';
}

function activitiesFact(feature: FeatureProperties): PossibleFact {
  const { activities } = feature;
  const isExpected = isWinterTrail(feature) || isAccessKind(feature.kind);
  return {
    icon: activities.length > 0 ? ACTIVITY_ICONS[activities[0]] : 'snowflake',
    label: 'Allowed activities',
    value: listLabels(activities, ACTIVITY_LABELS) || (isExpected && 'Not listed'),
    note: inferredNote(feature, 'activities'),
  };
}

function groomingFact(feature: FeatureProperties): PossibleFact {
  const { groomingType } = feature;
  const row = { icon: 'waves', label: 'Grooming' } as const;
  if (groomingType === null) return { ...row, value: isWinterTrail(feature) && 'Not stated' };
  return {
    ...row,
    value: GROOMING_LABELS[groomingType],
    note: joinFacts([
      'The usual type, not today’s condition',
      inferredNote(feature, 'groomingType'),
    ]),
  };
}

function amenitiesFact(feature: FeatureProperties): PossibleFact {
  const { facilities } = feature;
  const row = { icon: 'home-roof', label: 'Amenities' } as const;
  const isExpected = isAccessKind(feature.kind);
  if (facilities.length === 0) return { ...row, value: isExpected && 'None listed' };
  const lacksBathroom = isExpected && !facilities.includes('bathroom');
  return {
    ...row,
    value: listLabels(facilities, FACILITY_LABELS),
    note: joinFacts([lacksBathroom && 'Bathroom not listed', inferredNote(feature, 'facilities')]),
  };
}
