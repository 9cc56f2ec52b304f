import { deleteFeatureSet, replaceFeatureSet } from '@/data/database/featureSets';
import { aTrail } from '@/test/builders/feed';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';

const SET = { regionId: 'central-oregon', season: 'winter', dataVersion: 2, dataChecksum: 'new' };

const sliceOf = (id) => ({ items: [aTrail({ id })], unreadableIds: [] });
const idsIn = async (db) =>
  (await db.all('SELECT id FROM features ORDER BY id')).map(({ id }) => id);

it('answers with the old features while the new ones are still being read', async () => {
  const db = await feedDatabaseWith({ features: [aTrail({ id: 'old' })] });
  let seenMeanwhile;
  function* slices() {
    yield sliceOf('new-1');
    seenMeanwhile = idsIn(db);
    yield sliceOf('new-2');
  }

  await replaceFeatureSet(db, SET, slices());

  expect(await seenMeanwhile).toEqual(['old']);
  expect(await idsIn(db)).toEqual(['new-1', 'new-2']);
});

it('takes nothing over from an answer that was never finished', async () => {
  const db = await feedDatabaseWith({});
  function* cutShort() {
    yield sliceOf('unfinished');
    throw new Error('Cut short');
  }
  await expect(replaceFeatureSet(db, SET, cutShort())).rejects.toThrow('Cut short');

  await replaceFeatureSet(db, SET, [sliceOf('whole')]);

  expect(await idsIn(db)).toEqual(['whole']);
});

it('gives the space of a deleted set back to the phone', async () => {
  const db = await feedDatabaseWith({ features: [aTrail({ description: 'x'.repeat(5_000_000) })] });
  const pages = async () => (await db.first('PRAGMA page_count')).page_count;
  const pagesBefore = await pages();

  await deleteFeatureSet(db, SET);

  expect(await pages()).toBeLessThan(pagesBefore / 2);
});
