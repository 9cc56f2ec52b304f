import { aTrail } from '@/test/builders/feed';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { featuresNamed } from '../features';

const feed = feedForEachTest();

const idsNamed = async (...words) => (await featuresNamed(feed.db, words, 10)).map(({ id }) => id);

it('finds a named road by its number', async () => {
  await feed.publishFeatures([aTrail({ id: 'road', name: 'Elk Creek Road', roadNumber: '4601' })]);

  expect(await idsNamed('forest', 'road', '4601')).toEqual(['road']);
});

it('puts a winter trail before the summer one of the same name', async () => {
  await feed.publishFeatures([
    aTrail({ id: 'hike', seasonLayer: 'summer' }),
    aTrail({ id: 'ski' }),
  ]);

  expect(await idsNamed('trail')).toEqual(['ski', 'hike']);
});

it('takes a percent sign as text', async () => {
  await feed.publishFeatures([aTrail()]);

  expect(await idsNamed('%')).toEqual([]);
});
