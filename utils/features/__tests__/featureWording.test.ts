import { aFeature, aTrail } from '@/test/builders/feed';
import { describeKind, describePass } from '../featureWording';

it('says that a missing pass is not listed', () => {
  expect(describePass(aFeature({ passRequired: null }))).toBe('No pass listed');
});

it('says that no pass is needed only where a record says so', () => {
  expect(describePass(aFeature({ noPassNeeded: true }))).toBe('No pass needed');
});

it('does not speak of a pass at a business that has none', () => {
  expect(describePass(aFeature({ kind: 'business' }))).toBeNull();
});

it.each([
  ['Snowshoe trail', aTrail({ activities: ['snowshoe'] })],
  ['Winter trail', aTrail({ activities: ['snowshoe', 'nordic_ski'] })],
  ['Summer trail', aTrail({ seasonLayer: 'summer' })],
  ['Forest Road 4601', aTrail({ subkind: 'road', roadNumber: '4601' })],
  ['Wilderness', aFeature({ kind: 'area', subkind: 'wilderness' })],
  ['Shelter', aFeature({ kind: 'facility', facilities: ['shelter'] })],
  ['Dining, Fuel', aFeature({ kind: 'business', businessServices: ['dining', 'fuel'] })],
])('describes a feature as closely as "%s"', (words, feature) => {
  expect(describeKind(feature)).toBe(words);
});
