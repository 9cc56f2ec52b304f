import { closuresOfFeatures, newestClosureStamp } from '@/data/database/readClosures';
import { aClosure } from '@/test/builders/feed';
import { feedDatabaseWith } from '@/test/support/feedDatabaseWith';

it('gives the closures of the features asked for, as they were written', async () => {
  const closure = aClosure({ featureId: 'asked' });
  const other = aClosure({ id: 'other', featureId: 'not-asked' });
  const db = await feedDatabaseWith({ closures: [closure, other] });

  expect(await closuresOfFeatures(db, ['asked'])).toEqual([closure]);
});

it('takes the newest stamp by its instant and not by its spelling', async () => {
  const db = await feedDatabaseWith({
    closures: [
      aClosure({ id: 'earlier', publishedAt: '2027-01-05T10:00:00Z' }),
      aClosure({ id: 'later', publishedAt: '2027-01-05T04:00:00-08:00' }),
    ],
  });

  expect(await newestClosureStamp(db)).toEqual(new Date('2027-01-05T12:00:00Z'));
});
