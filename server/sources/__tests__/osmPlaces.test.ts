import { eastward, point, square } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { readOsmPlaces } from '../osmPlaces';

const placesFor = (tags: object) =>
  readOsmPlaces(sourceFolder({ osm: [{ name: 'Otter', geometry: point(0, 0), ...tags }] }));

describe('readOsmPlaces', () => {
  it.each([
    [
      { tourism: 'motel', amenity: 'restaurant' },
      { kind: 'business', businessServices: ['lodging', 'dining'] },
    ],
    [{ shop: 'outdoor', rental: 'bicycle;ski' }, { businessServices: ['shopping', 'rentals'] }],
    [
      { amenity: 'toilets', name: null },
      { kind: 'facility', name: 'Bathroom', facilities: ['bathroom'] },
    ],
    [{ tourism: 'wilderness_hut' }, { kind: 'facility', facilities: ['shelter'] }],
    [{ 'piste:type': 'sled' }, { kind: 'area', activities: ['sledding'] }],
    [{ leisure: 'ice_rink' }, { kind: 'area', activities: ['ice_skate'] }],
  ])('reads %j as %j', async (tags, place) => {
    expect(await placesFor(tags)).toMatchObject([place]);
  });

  it('puts a building at its centre', async () => {
    const places = await placesFor({ tourism: 'hotel', geometry: square([-20, -20], 40) });

    expect(places).toMatchObject([{ geometry: point(0, 0) }]);
  });

  it.each([
    ['a bus shelter', { amenity: 'shelter', shelter_type: 'public_transport' }],
    ['a private pump', { amenity: 'fuel', access: 'private' }],
    ['a sled run, which is a trail', { 'piste:type': 'sled', geometry: eastward(0, 200) }],
  ])('leaves out %s', async (_, tags) => {
    expect(await placesFor(tags)).toEqual([]);
  });

  it.each([
    ['24/7', [0, 1, 2, 3, 4, 5, 6]],
    ['Mo-Fr 08:00-17:00; PH off', [1, 2, 3, 4, 5]],
    ['Fr,Sa 18:00-02:00', [5, 6]],
    ['Sa,Su sunrise-sunset', [0, 6]],
    ['Nov-Mar Sa 09:00-16:00; Apr-Oct Mo-Su 09:00-16:00', [6]],
    ['when the flag is out', []],
  ])('opens on the winter days of "%s"', async (hours, daysOpen) => {
    expect(await placesFor({ amenity: 'cafe', opening_hours: hours })).toMatchObject([
      { daysOpen },
    ]);
  });
});
