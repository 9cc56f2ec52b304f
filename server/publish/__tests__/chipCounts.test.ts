import { aFeature, aTrail } from '@/test/builders/feed';
import { chipCounts } from '../chipCounts';

const count = (...features) => chipCounts(features, new Date('2027-01-07T20:00:00Z'));

it('counts a feature under each of its sports', () => {
  const { Activity } = count(aTrail({ activities: ['nordic_ski', 'snowshoe'] }));

  expect(Activity).toMatchObject({ 'Nordic ski': 1, Snowshoe: 1, Snowmobile: 0 });
});

it('counts a trail groomed for both as classic and as skate', () => {
  const { Grooming } = count(aTrail({ groomingType: 'multi' }));

  expect(Grooming).toMatchObject({ 'Groomed classic': 1, 'Groomed skate': 1 });
});

it('does not count a summer trail', () => {
  expect(count(aTrail({ seasonLayer: 'summer' })).Kind.Trail).toBe(0);
});

it('does not count an event that is over', () => {
  const race = aFeature({ kind: 'event', event: { endsAt: '2027-01-06T00:00:00Z' } });

  expect(count(race).Kind.Event).toBe(0);
});
