import { waitFor } from '@testing-library/react-native';
import type { Closure } from '@/common/closure';
import type { Feature } from '@/common/feature';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import { aClosure, aFeature, anEvent, aTrail } from '@/test/builders/feed';
import { square } from '@/test/builders/shapes';
import { looksOf } from '@/test/support/drawLayer';
import { openMap } from '@/test/support/openMap';
import { tap } from '@/test/support/renderApp';

const PARK = aFeature({ kind: 'area', subkind: 'park', geometry: square([0, 0], 2000) });
const BADGE = expect.objectContaining({ 'icon-image': 'closure-badge-light' });

async function drawn(feature: Feature, ...closures: Partial<Closure>[]) {
  const { map } = await openMap({
    features: [feature],
    closures: closures.map((values) => aClosure({ featureId: feature.id, ...values })),
  });
  return looksOf(map, feature.id);
}

it.each([
  ['groomed_classic', LIGHT_THEME.map.sports.nordic_ski],
  ['groomed_skate', LIGHT_THEME.map.skate],
  ['groomed_snowmobile', LIGHT_THEME.map.sports.snowmobile],
])('colours a %s trail by its grooming, whoever else may use it', async (groomingType, color) => {
  const looks = await drawn(aTrail({ groomingType, activities: ['fat_bike'] }));

  expect(looks).toContainEqual(expect.objectContaining({ 'line-color': color }));
});

it('fills an area', async () => {
  const [fill] = await drawn(PARK);

  expect(fill['fill-opacity']).toBeGreaterThan(0);
});

it.each([
  aFeature({ kind: 'snopark' }),
  aFeature({ kind: 'trailhead' }),
  aFeature({ kind: 'facility' }),
  aFeature({ kind: 'station' }),
  aFeature({ kind: 'business' }),
  anEvent(),
])('marks a place of kind $kind', async (place) => {
  expect(await drawn(place)).toContainEqual(
    expect.objectContaining({ 'icon-image': expect.any(String), 'icon-opacity': 1 }),
  );
});

it.each(['destinations', 'amenities', 'businesses'])(
  'clusters the %s while a whole region is in view',
  async (sourceId) => {
    const { map } = await openMap();

    expect(map.sources.getState()[sourceId].clustering?.maxZoom).toBeGreaterThanOrEqual(8);
  },
);

it('draws a summer trail dashed once its layer is switched on', async () => {
  const { map } = await openMap({ features: [aTrail({ id: 'path', seasonLayer: 'summer' })] });
  expect(looksOf(map, 'path')).toEqual([]);

  await tap('Layers');
  await tap('Summer roads and trails', 'switch');

  const dashed = expect.objectContaining({ 'line-dasharray': expect.any(Array) });
  await waitFor(() => expect(looksOf(map, 'path')).toContainEqual(dashed));
});

describe.each(['emergency', 'seasonal'])('under a closure of type %s', (type) => {
  it('a trail is red, hatched and badged', async () => {
    expect(await drawn(aTrail(), { type })).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ 'line-color': LIGHT_THEME.closed.strong }),
        expect.objectContaining({ 'line-pattern': 'line-hatch-light' }),
        BADGE,
      ]),
    );
  });

  it('an area is hatched and badged', async () => {
    expect(await drawn(PARK, { type })).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ 'fill-pattern': 'area-hatch-light' }),
        BADGE,
      ]),
    );
  });

  it('a place wears a badge', async () => {
    expect(await drawn(aFeature(), { type })).toContainEqual(BADGE);
  });
});

it.each([
  ['wheeled_vehicles', 'no-wheels-badge-light'],
  ['everyone', 'closure-badge-light'],
])('badges a road that is out of season for %s with %s', async (closedTo, image) => {
  const road = aTrail({ seasonLayer: 'summer', subkind: 'road' });
  const closures = [aClosure({ featureId: road.id, type: 'seasonal', closedTo })];
  const { map } = await openMap({ features: [road], closures });

  await tap('Layers');
  await tap('Summer roads and trails', 'switch');

  const badge = expect.objectContaining({ 'icon-image': image });
  await waitFor(() => expect(looksOf(map, road.id)).toContainEqual(badge));
});

it('draws an emergency’s broad hatch on top of a season’s thin one', async () => {
  const looks = await drawn(
    aTrail(),
    { id: 'fire', type: 'emergency' },
    { id: 'gate', type: 'seasonal' },
  );

  const [lower, upper] = looks.filter((look) => 'line-pattern' in look);
  expect(upper['line-width']).toBeGreaterThan(lower['line-width']);
});

it('dims, and does not hide, a place that the applied filter leaves out', async () => {
  const { map } = await openMap({
    features: [aFeature({ id: 'match', activities: ['snowshoe'] }), aFeature({ id: 'other' })],
  });
  const opacityOf = (id: string) => looksOf(map, id).at(-1)?.['icon-opacity'];

  await tap('Filters');
  await tap('Snowshoe', 'checkbox');
  await tap('Apply');

  await waitFor(() => expect(['match', 'other'].map(opacityOf)).toEqual([1, 0.35]));
});
