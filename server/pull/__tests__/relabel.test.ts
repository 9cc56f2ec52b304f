import { feature } from '@turf/helpers';
import { asHighway, asRiver, asTown, asWater } from '../relabel';

it.each([
  ['I- 90', { highway: 'motorway', ref: 'I 90' }],
  ['N US Hwy 97', { highway: 'trunk', ref: 'US 97' }],
  ['State Rte 20', { highway: 'primary', ref: 'SR 20' }],
  ['Ridge Pkwy', { highway: 'primary', name: 'Ridge Pkwy' }],
])('tags the road "%s"', (NAME, tags) => {
  expect(asHighway(feature(null, { NAME })).properties).toEqual(tags);
});

it('tags a sound as sea', () => {
  expect(asWater(feature(null, { MTFCC: 'H2051', NAME: null })).properties).toEqual({
    place: 'sea',
  });
});

it('spells out the name of a river', () => {
  expect(asRiver(feature(null, { NAME: 'Middle Frk Elk Riv' })).properties.name).toBe(
    'Middle Fork Elk River',
  );
});

it('leaves out a town with no position', () => {
  expect(asTown(feature(null, { BASENAME: 'Lost', INTPTLON: null, INTPTLAT: null }))).toBeNull();
});
