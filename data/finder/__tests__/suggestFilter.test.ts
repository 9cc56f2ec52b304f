import { aFeature } from '@/test/builders/feed';
import { aFilter } from '@/test/builders/filter';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';
import type { FilterState } from '@/utils/filter/filterState';
import { suggestFilter } from '../suggestFilter';

const SNO_PARKS = [
  aFeature({ id: 'a', activities: ['snowshoe'] }),
  aFeature({ id: 'b', activities: ['snowmobile'], facilities: ['cabin'] }),
  aFeature({ id: 'c', activities: ['snowmobile'], facilities: ['cabin'] }),
  aFeature({ id: 'd', activities: ['snowmobile'], passRequired: 'Sno-Park permit' }),
];

async function suggestionFor(choices: Partial<FilterState>) {
  const db = await feedDatabaseWith({ features: SNO_PARKS });
  return suggestFilter(db, aFilter(choices), new Date('2027-01-07T20:00:00Z'));
}

it('suggests nothing while there are matches', async () => {
  expect(await suggestionFor({ activities: ['snowshoe'] })).toBeNull();
});

it('names the choice whose dropping gives the most, and how many that is', async () => {
  expect(await suggestionFor({ facilities: ['cabin'], pass: 'required' })).toEqual({
    filter: aFilter({ facilities: ['cabin'] }),
    reason: 'No place has all of these. Without “Pass required” you get 2 matches.',
    action: 'Drop “Pass required”',
  });
});

it('keeps the sport when dropping something else helps', async () => {
  const suggestion = await suggestionFor({ activities: ['snowshoe'], facilities: ['cabin'] });

  expect(suggestion?.action).toBe('Drop “Cabin”');
});

it('drops the sport when nothing else helps', async () => {
  const suggestion = await suggestionFor({ activities: ['dog_sled'], facilities: ['cabin'] });

  expect(suggestion?.action).toBe('Drop “Dog sled”');
});

it('suggests nothing when no single change helps', async () => {
  expect(await suggestionFor({ activities: ['dog_sled'], facilities: ['shelter'] })).toBeNull();
});

it('says that a lone choice is not listed anywhere', async () => {
  const suggestion = await suggestionFor({ kinds: ['event'] });

  expect(suggestion?.reason).toBe('Nothing is listed under “Event”.');
});

it('offers the sno-parks that also match to someone who asks for trailheads', async () => {
  expect(await suggestionFor({ activities: ['snowmobile'], kinds: ['trailhead'] })).toMatchObject({
    filter: { kinds: ['trailhead', 'snopark'] },
    action: 'Add 3 matching sno-parks',
  });
});
