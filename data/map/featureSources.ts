import type { FilterState } from '@/utils/filter/filterState';
import { AREA_NAMES, AREAS } from '@/utils/map/features/areas';
import { EMERGENCY_CLOSURES } from '@/utils/map/features/emergencyClosures';
import { AMENITIES, BUSINESSES, DESTINATIONS } from '@/utils/map/features/places';
import { SUMMER_LINES } from '@/utils/map/features/summerLines';
import { WINTER_LINES } from '@/utils/map/features/winterLines';
import { type ShownLayers, SWITCH_OF_KIND } from '@/utils/map/layerSwitches';
import type { MarkedKind } from '@/utils/map/markers';
import type { MapOverlay } from '@/utils/map/overlay';
import type { GeoJsonQuery } from './geoJsonQuery';
import {
  areaNames,
  areaShapes,
  emergencyClosures,
  places,
  summerLines,
  winterLines,
} from './mapQueries';

/** All that the map's data depends on. The time is not among it: a turn raises `closures`. */
export type MapInputs = {
  revisions: { winter: number; summer: number; closures: number };
  filter: FilterState;
  layers: ShownLayers;
  /** The regions in view, or none when the map is too far out for summer roads. */
  summerRegionIds: string[];
};

/** One of the map's sources that is filled from the feed's database. */
export type FeatureSource = {
  overlay: MapOverlay;
  /** Lines and areas run to megabytes, and the map parses a file off the main thread. */
  travelsAs: 'text' | 'file';
  isShown(inputs: MapInputs): boolean;
  /** It is read again when any of these changes. */
  dependsOn(inputs: MapInputs): unknown[];
  queries(inputs: MapInputs, now: Date): GeoJsonQuery[];
};

function winterFlags({ revisions, filter }: MapInputs): unknown[] {
  return [revisions.winter, revisions.closures, filter];
}

function placesSource(overlay: MapOverlay, all: MarkedKind[]): FeatureSource {
  const shownKinds = ({ layers }: MapInputs): MarkedKind[] =>
    all.filter((kind) => layers[SWITCH_OF_KIND[kind]]);
  return {
    overlay,
    travelsAs: 'text',
    isShown: () => true,
    dependsOn: (inputs) => [...winterFlags(inputs), shownKinds(inputs)],
    queries: (inputs, now) => [
      places({ filter: inputs.filter, now }, { all, shown: shownKinds(inputs) }),
    ],
  };
}

/** In the order in which they are read: what matters most comes first. */
export const FEATURE_SOURCES: FeatureSource[] = [
  {
    overlay: EMERGENCY_CLOSURES,
    travelsAs: 'text',
    isShown: () => true,
    dependsOn: ({ revisions }) => [revisions.closures, revisions.winter],
    queries: (_, now) => emergencyClosures(now),
  },
  placesSource(DESTINATIONS, ['snopark', 'trailhead', 'area', 'event']),
  {
    overlay: WINTER_LINES,
    travelsAs: 'file',
    isShown: ({ layers }) => layers.winterTrails,
    dependsOn: winterFlags,
    queries: ({ filter }, now) => [winterLines({ filter, now })],
  },
  placesSource(AMENITIES, ['facility', 'station']),
  placesSource(BUSINESSES, ['business']),
  {
    overlay: AREAS,
    travelsAs: 'file',
    isShown: ({ layers }) => layers.areas,
    dependsOn: winterFlags,
    queries: ({ filter }, now) => [areaShapes({ filter, now })],
  },
  {
    overlay: AREA_NAMES,
    travelsAs: 'text',
    isShown: ({ layers }) => layers.areas,
    dependsOn: winterFlags,
    queries: ({ filter }, now) => [areaNames({ filter, now })],
  },
  {
    overlay: SUMMER_LINES,
    travelsAs: 'file',
    isShown: ({ layers, summerRegionIds }) => layers.summer && summerRegionIds.length > 0,
    dependsOn: ({ revisions, filter, summerRegionIds }) => [
      revisions.summer,
      revisions.closures,
      filter,
      summerRegionIds,
    ],
    queries: ({ filter, summerRegionIds }, now) => [summerLines({ filter, now }, summerRegionIds)],
  },
];
