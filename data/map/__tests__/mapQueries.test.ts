import { bboxPolygon } from '@turf/bbox-polygon';
import fc from 'fast-check';
import { ACTIVITIES, BUSINESS_SERVICES, FACILITIES, FEATURE_KINDS } from '@/common/vocabulary';
import { aClosure, aFeature, anEvent, aTrail } from '@/test/builders/feed';
import { aFilter } from '@/test/builders/filter';
import { drawnMap } from '@/test/support/drawnMap';
import { imageOf, markerOf } from '@/utils/map/markers';

const SQUARE = bboxPolygon([-121.6, 43.9, -121.5, 44]).geometry;

describe('trails and areas', () => {
  it('keep their geometry and any name', async () => {
    const trail = aTrail({ name: 'The "Bear’s" \\ Loop, }]' });
    const map = await drawnMap({ features: [trail] });

    expect(await map.featuresOf('winter-lines')).toMatchObject([
      { geometry: trail.geometry, properties: { featureId: trail.id, name: trail.name } },
    ]);
  });

  it('are joined up again at their junctions, but not across a gap', async () => {
    const [a, b, c, d, e] = [44.1, 44.2, 44.3, 44.35, 44.4].map((lat) => [-121.5, lat]);
    const geometry = {
      type: 'MultiLineString',
      coordinates: [
        [a, b],
        [b, c],
        [d, e],
      ],
    };
    const map = await drawnMap({ features: [aTrail({ geometry })] });

    const [trail] = await map.featuresOf('winter-lines');

    expect(trail.geometry.coordinates).toEqual([
      [a, b, c],
      [d, e],
    ]);
  });

  it.each([1000, 2001])('all arrive when there are %d, more than fit a page', async (count) => {
    const features = Array.from({ length: count }, (_, index) => aTrail({ id: `t${index}` }));
    const map = await drawnMap({ features });

    expect(await map.featuresOf('winter-lines')).toHaveLength(count);
  });

  it('are marked for snowmobiles where skiers share the trail', async () => {
    const map = await drawnMap({
      features: [aTrail({ activities: ['nordic_ski', 'snowmobile'] })],
    });

    expect(await map.propertiesOf('winter-lines')).toMatchObject([{ sport: 'snowmobile' }]);
  });

  it('are bright only where they match the filter', async () => {
    const map = await drawnMap({
      features: [aTrail({ id: 'a', activities: ['snowshoe'] }), aTrail({ id: 'b' })],
    });

    map.stores.filter.getState().apply(aFilter({ activities: ['snowshoe'] }));

    expect(await map.propertiesOf('winter-lines')).toMatchObject([
      { featureId: 'a', bright: 1 },
      { featureId: 'b', bright: 0 },
    ]);
  });

  it('include a ski area both as an outline and as a marker', async () => {
    const skiArea = aFeature({ kind: 'area', subkind: 'ski_area', geometry: SQUARE });
    const map = await drawnMap({ features: [skiArea] });

    expect(await map.featuresOf('areas')).toHaveLength(1);
    expect(await map.featuresOf('destinations')).toMatchObject([{ geometry: { type: 'Point' } }]);
  });
});

describe('places', () => {
  it('keep businesses out of the sno-parks’ clusters', async () => {
    const map = await drawnMap({ features: [aFeature({ kind: 'business' })] });

    expect(await map.featuresOf('destinations')).toEqual([]);
  });

  it('leave out a past event', async () => {
    const past = anEvent({ startsAt: '2027-01-02T17:00:00Z', endsAt: '2027-01-02T21:00:00Z' });
    const map = await drawnMap({ features: [past] });

    expect(await map.featuresOf('destinations')).toEqual([]);
  });

  it('have the same marker as in lists', async () => {
    const anyPlace = fc.record({
      id: fc.uuid(),
      kind: fc.constantFrom(...FEATURE_KINDS.filter((kind) => kind !== 'trail')),
      seasonLayer: fc.constantFrom('winter', 'summer'),
      activities: fc.subarray([...ACTIVITIES]),
      facilities: fc.subarray([...FACILITIES]),
      businessServices: fc.subarray([...BUSINESS_SERVICES]),
    });
    const places = fc.sample(anyPlace, { seed: 1, numRuns: 200 });
    const map = await drawnMap({ features: places.map(aFeature) });
    map.stores.mapLayers.getState().show('summer', true);

    const drawn = await Promise.all(
      ['destinations', 'amenities', 'businesses'].map(map.propertiesOf),
    );

    expect(new Map(drawn.flat().map((it) => [it.featureId, it.marker]))).toEqual(
      new Map(places.map((place) => [place.id, imageOf(markerOf(place))])),
    );
  });
});

describe('an emergency closure', () => {
  const typesOf = (features: GeoJSON.Feature[]) => features.map(({ geometry }) => geometry.type);
  const ofTrail = aClosure({ geometry: aTrail().geometry });
  const ofPlace = aClosure({ featureId: aFeature().id, geometry: aFeature().geometry });

  it('is drawn with its badge though its layer is off and the filter leaves it out', async () => {
    const map = await drawnMap({ features: [aTrail()], closures: [ofTrail] });

    map.stores.mapLayers.getState().show('winterTrails', false);
    map.stores.filter.getState().apply(aFilter({ kinds: ['business'] }));

    expect(typesOf(await map.featuresOf('emergency-closures'))).toEqual(['LineString', 'Point']);
  });

  it('is not drawn once it has ended', async () => {
    const map = await drawnMap({ closures: [{ ...ofTrail, endsAt: '2027-01-06T08:00:00Z' }] });

    expect(await map.featuresOf('emergency-closures')).toEqual([]);
  });

  it('of an area can be tapped by its order’s id', async () => {
    const order = aClosure({ id: 'order-1', featureId: 'order-1', geometry: SQUARE });
    const map = await drawnMap({ closures: [order] });

    const [area] = await map.featuresOf('emergency-closures');

    expect(area).toMatchObject({ geometry: SQUARE, properties: { featureId: 'order-1' } });
  });

  it('of a place keeps that place on the map when its layer is off', async () => {
    const map = await drawnMap({
      features: [aFeature(), aFeature({ id: 'open' })],
      closures: [ofPlace],
    });

    map.stores.mapLayers.getState().show('access', false);

    expect(await map.propertiesOf('destinations')).toMatchObject([{ emergency: 1 }]);
  });

  it('of a place that is not on the phone has a badge of its own', async () => {
    const map = await drawnMap({ closures: [ofPlace] });

    expect(typesOf(await map.featuresOf('emergency-closures'))).toEqual(['Point']);
  });

  it('that brings no shape is drawn on its feature’s', async () => {
    const map = await drawnMap({ features: [aTrail()], closures: [aClosure()] });

    expect(typesOf(await map.featuresOf('emergency-closures'))).toEqual(['LineString', 'Point']);
  });
});

it.each([
  ['Alder Sno-Park', 'Alder'],
  ['Alder Sno-Parks', 'Alder'],
  ['Alder Sno-Park (East)', 'Alder (East)'],
])('labels %s as %s', async (name, label) => {
  const map = await drawnMap({ features: [aFeature({ name })] });

  expect(await map.featuresOf('destinations')).toMatchObject([{ properties: { name: label } }]);
});

it('gives an open area’s name no id, so that a tap on it goes to what lies under it', async () => {
  const forest = aFeature({ kind: 'area', subkind: 'forest', geometry: SQUARE });
  const map = await drawnMap({ features: [forest] });

  expect(await map.propertiesOf('area-labels')).toMatchObject([{ featureId: null }]);
});
