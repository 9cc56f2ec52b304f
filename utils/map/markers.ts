import type { FeatureProperties } from '@/common/feature';
import {
  type Activity,
  BUSINESS_SERVICES,
  type Facility,
  type FeatureKind,
  type SeasonLayer,
} from '@/common/vocabulary';
import {
  ACTIVITY_ICONS,
  BUSINESS_SERVICE_ICONS,
  FACILITY_ICONS,
  type IconName,
  KIND_ICONS,
} from '@/constants/icons';

type DiscKind = 'area' | 'facility' | 'station' | 'business' | 'event';
export type MarkedKind = Exclude<FeatureKind, 'trail'>;

export type MarkerLook = {
  shape: 'diamond' | 'disc';
  /** A colour of the map's palette. */
  fill: 'blueBlaze' | 'orangeBlaze' | DiscKind;
  icon: IconName;
};

/** A value in one of a feature's lists. */
export type Trait = { list: 'activities' | 'facilities' | 'businessServices'; value: string };

type MarkerRule = MarkerLook & { kind: MarkedKind; season?: SeasonLayer; having?: Trait };

const SPORTS_OF_AREAS: Activity[] = ['alpine_ski', 'nordic_ski', 'sledding', 'ice_skate'];
/** A cabin with an outhouse is a cabin. */
const FACILITIES_BY_WEIGHT: Facility[] = [
  'cabin',
  'shelter',
  'overnight_camping',
  'bathroom',
  'parking',
];

function blazes(kind: 'snopark' | 'trailhead'): MarkerRule[] {
  const blue: MarkerRule = { kind, shape: 'diamond', fill: 'blueBlaze', icon: KIND_ICONS[kind] };
  const having: Trait = { list: 'activities', value: 'snowmobile' };
  return [{ ...blue, fill: 'orangeBlaze', having }, blue];
}

function disc(kind: DiscKind, icon = KIND_ICONS[kind], having?: Trait): MarkerRule {
  return { kind, shape: 'disc', fill: kind, icon, having };
}

/** The first rule that fits a place gives its marker. The map, the sprite and lists all use them. */
export const MARKER_RULES: MarkerRule[] = [
  ...blazes('snopark'),
  // A blaze would promise a plowed road.
  { ...disc('facility', KIND_ICONS.trailhead), kind: 'trailhead', season: 'summer' },
  ...blazes('trailhead'),
  ...SPORTS_OF_AREAS.map((value) =>
    disc('area', ACTIVITY_ICONS[value], { list: 'activities', value }),
  ),
  disc('area'),
  ...FACILITIES_BY_WEIGHT.map((value) =>
    disc('facility', FACILITY_ICONS[value], { list: 'facilities', value }),
  ),
  disc('facility'),
  ...BUSINESS_SERVICES.map((value) =>
    disc('business', BUSINESS_SERVICE_ICONS[value], { list: 'businessServices', value }),
  ),
  disc('business'),
  disc('station'),
  disc('event'),
];

export type MarkedPlace = { kind: MarkedKind } & Partial<
  Pick<FeatureProperties, 'seasonLayer' | Trait['list']>
>;

export function markerOf(place: MarkedPlace): MarkerLook {
  const has = ({ list, value }: Trait): boolean => (place[list] ?? []).some((it) => it === value);
  const fitting = MARKER_RULES.filter(
    ({ kind, season, having }) =>
      kind === place.kind && (!season || season === place.seasonLayer) && (!having || has(having)),
  );
  return fitting[0];
}

/** The marker's name in the sprite. */
export function imageOf({ fill, icon }: MarkerLook): string {
  return `${fill}-${icon}`;
}
