import type { Closure } from '@/common/closure';
import type { Feature, FeatureEvent } from '@/common/feature';
import type { Region } from '@/common/region';
import { EVERY_DAY } from '@/common/vocabulary';

/** A sno-park near Bend with nothing listed. */
export function aFeature(values: Partial<Feature> = {}): Feature {
  return {
    id: 'place-1',
    kind: 'snopark',
    name: 'Test Sno-Park',
    geometry: { type: 'Point', coordinates: [-121.57, 43.99] },
    regionId: 'central-oregon',
    activities: [],
    groomingType: null,
    seasonLayer: 'winter',
    passRequired: null,
    facilities: [],
    businessServices: [],
    daysOpen: [...EVERY_DAY],
    owner: 'US Forest Service',
    manager: 'Deschutes National Forest',
    rulesText: null,
    links: [],
    updatedAt: '2027-01-01T00:00:00.000Z',
    timeZone: 'America/Los_Angeles',
    ...values,
  };
}

/** A winter trail that runs about a kilometre north from `aFeature`. */
export function aTrail(values: Partial<Feature> = {}): Feature {
  return aFeature({
    id: 'trail-1',
    kind: 'trail',
    name: 'Test Trail',
    geometry: {
      type: 'LineString',
      coordinates: [
        [-121.57, 43.99],
        [-121.57, 44],
      ],
    },
    ...values,
  });
}

/** An emergency closure of `aTrail`, from January 5, 2027 until further notice. */
export function aClosure(values: Partial<Closure> = {}): Closure {
  return {
    id: 'closure-1',
    featureId: 'trail-1',
    type: 'emergency',
    reason: 'Fire closure',
    startsAt: '2027-01-05T08:00:00.000Z',
    endsAt: null,
    publishedAt: '2027-01-05T08:00:00.000Z',
    closedTo: 'everyone',
    ...values,
  };
}

export function aRegion(values: Partial<Region> = {}): Region {
  return {
    id: 'central-oregon',
    name: 'Central Oregon',
    state: 'OR',
    bbox: [-122.5, 43.3, -120, 44.9],
    knownPlaces: ['Bend', 'Mt Bachelor'],
    dataVersion: 1,
    dataChecksum: 'data-1',
    dataSizeMb: 1,
    tileSizeMb: 0,
    tileBytes: 0,
    tileUnpackedBytes: 0,
    tileChecksum: null,
    ...values,
  };
}

/** An event from 9 am to 1 pm Pacific time on Saturday, January 16, 2027. */
export function anEvent({
  startsAt = '2027-01-16T17:00:00Z',
  endsAt = '2027-01-16T21:00:00Z',
  organizer = 'Test Nordic Club',
  ...values
}: Partial<Feature & FeatureEvent> = {}): Feature {
  const id = values.id ?? `event-${startsAt}`;
  return aFeature({
    id,
    kind: 'event',
    name: 'Test Loppet',
    event: { featureId: id, startsAt, endsAt, organizer },
    ...values,
  });
}
