import { AREA_NAMES, AREAS } from '@/utils/map/features/areas';
import { EMERGENCY_CLOSURES } from '@/utils/map/features/emergencyClosures';
import { AMENITIES, BUSINESSES, DESTINATIONS } from '@/utils/map/features/places';
import { SUMMER_LINES } from '@/utils/map/features/summerLines';
import { WINTER_LINES } from '@/utils/map/features/winterLines';
import type { MapOverlay } from '@/utils/map/overlay';
import type { FeedStamp } from './feedStamp';
import type { GeoJsonQuery } from './geoJsonQuery';
import {
  areaNames,
  areaShapes,
  emergencyClosures,
  type MapInputs,
  places,
  summerLines,
  winterLines,
} from './mapQueries';

/** One of the map's sources that is filled from the feed's database. */
export type FeatureSource = {
  overlay: MapOverlay;
  /** The map parses a file off the main thread. Text is for what must show even on a full phone. */
  travelsAs: 'text' | 'file';
  /** What can change it, beside its queries. */
  dependsOn: (keyof FeedStamp)[];
  /** None while it is hidden. */
  queries(inputs: MapInputs): GeoJsonQuery[];
};

const ANY_CHANGE: (keyof FeedStamp)[] = ['winter', 'summer', 'closures', 'lastTurns'];

/** In the order in which they are read: what matters most comes first. */
export const FEATURE_SOURCES: FeatureSource[] = [
  {
    overlay: EMERGENCY_CLOSURES,
    travelsAs: 'text',
    dependsOn: ANY_CHANGE,
    queries: emergencyClosures,
  },
  {
    overlay: DESTINATIONS,
    travelsAs: 'text',
    dependsOn: ANY_CHANGE,
    queries: (inputs) => [places(inputs, 'destinations')],
  },
  {
    overlay: WINTER_LINES,
    travelsAs: 'file',
    dependsOn: ['winter', 'winterOutOfSeason'],
    queries: (inputs) => (inputs.layers.winterTrails ? [winterLines(inputs)] : []),
  },
  {
    overlay: AMENITIES,
    travelsAs: 'file',
    dependsOn: ANY_CHANGE,
    queries: (inputs) => [places(inputs, 'amenities')],
  },
  {
    overlay: BUSINESSES,
    travelsAs: 'file',
    dependsOn: ANY_CHANGE,
    queries: (inputs) => [places(inputs, 'businesses')],
  },
  {
    overlay: AREAS,
    travelsAs: 'file',
    dependsOn: ['winter', 'winterOutOfSeason'],
    queries: (inputs) => (inputs.layers.areas ? [areaShapes(inputs)] : []),
  },
  {
    overlay: AREA_NAMES,
    travelsAs: 'file',
    dependsOn: ['winter', 'winterOutOfSeason'],
    queries: (inputs) => (inputs.layers.areas ? [areaNames(inputs)] : []),
  },
  {
    overlay: SUMMER_LINES,
    travelsAs: 'file',
    dependsOn: ['summer', 'closures', 'lastTurns'],
    queries: (inputs) => (inputs.summerRegionIds.length > 0 ? [summerLines(inputs)] : []),
  },
];

/** Two readings of a source that have the same version give the same GeoJSON. */
export function versionOf(source: FeatureSource, inputs: MapInputs, stamp: FeedStamp): string {
  // The time matters only for which starts and ends have passed, and the stamp holds that.
  const timelessQueries = source.queries({ ...inputs, now: new Date(0) });
  return JSON.stringify([timelessQueries, source.dependsOn.map((part) => stamp[part])]);
}
