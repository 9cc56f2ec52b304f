import fc from 'fast-check';
import type { Feature } from '@/common/feature';
import {
  ACTIVITIES,
  BUSINESS_SERVICES,
  EVERY_DAY,
  FACILITIES,
  FEATURE_KINDS,
  GROOMING_TYPES,
} from '@/common/vocabulary';
import type { Queryable } from '@/data/database/database';
import { FEATURE_SOURCES } from '@/data/map/featureSources';
import { readGeoJsonText } from '@/data/map/geoJsonQuery';
import { aFeature } from '@/test/builders/feed';
import { at, eastward, point, square } from '@/test/builders/shapes';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import { anyFilter, matchesFilter } from '@/test/support/filterRule';
import type { FilterState } from '@/utils/filter/filterState';
import { LAYER_LABELS, type ShownLayers } from '@/utils/map/layerSwitches';
import { countMatches, rankMatches } from '../matches';

const NOW = new Date('2027-01-07T20:00:00Z');
const SEED = 20270107;

const ALL_LAYERS_SHOWN = Object.fromEntries(
  Object.keys(LAYER_LABELS).map((layer) => [layer, true]),
) as ShownLayers;
const SHAPES = { trail: eastward(0, 500), area: square([0, 0], 500) };

const anyTraits = fc.record({
  kind: fc.constantFrom(...FEATURE_KINDS),
  seasonLayer: fc.constantFrom('winter', 'winter', 'winter', 'summer'),
  activities: fc.subarray([...ACTIVITIES]),
  facilities: fc.subarray([...FACILITIES]),
  businessServices: fc.subarray([...BUSINESS_SERVICES]),
  daysOpen: fc.subarray<number>([...EVERY_DAY]),
  groomingType: fc.constantFrom(null, ...GROOMING_TYPES),
  passRequired: fc.constantFrom(null, 'Sno-Park permit'),
  eventEndsAt: fc.constantFrom('2027-01-06T00:00:00Z', '2027-01-09T00:00:00Z'),
});

const FEATURES = fc
  .sample(anyTraits, { seed: SEED, numRuns: 200 })
  .map(({ eventEndsAt, ...traits }, index): Feature => {
    const id = `feature-${index}`;
    const event = {
      featureId: id,
      startsAt: '2027-01-05T00:00:00Z',
      endsAt: eventEndsAt,
      organizer: '',
    };
    const { kind } = traits;
    return aFeature({
      ...traits,
      id,
      geometry: kind === 'trail' || kind === 'area' ? SHAPES[kind] : point(index, 0),
      event: kind === 'event' ? event : undefined,
    });
  });

async function brightOnMap(db: Queryable, filter: FilterState) {
  const inputs = {
    filter,
    layers: ALL_LAYERS_SHOWN,
    summerRegionIds: ['central-oregon'],
    now: NOW,
  };
  const text = await readGeoJsonText(
    db,
    FEATURE_SOURCES.flatMap((source) => source.queries(inputs)),
  );
  const drawn: { featureId?: string; bright: number }[] = JSON.parse(text).features.map(
    (feature: GeoJSON.Feature) => feature.properties,
  );
  return drawn
    .filter(({ featureId, bright }) => featureId && bright === 1)
    .map(({ featureId }) => featureId);
}

it('counts, lists and highlights exactly what the filter rule matches, whatever the filter', async () => {
  const db = await feedDatabaseWith({ features: FEATURES });

  await fc.assert(
    fc.asyncProperty(anyFilter, async (filter) => {
      const expected = FEATURES.filter((feature) => matchesFilter(feature, filter, NOW)).map(
        ({ id }) => id,
      );

      const { total } = await countMatches(db, filter, NOW);
      const list = await rankMatches(db, filter, NOW, { from: at(0, 0), limit: FEATURES.length });

      expect(total).toBe(expected.length);
      expect(list.map(({ summary }) => summary.id).sort()).toEqual(expected.sort());
      expect((await brightOnMap(db, filter)).sort()).toEqual(expected.sort());
    }),
    { seed: SEED, numRuns: 150 },
  );
});
