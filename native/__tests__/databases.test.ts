import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { databases } from '../databases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openingOf(name) {
  await databases.open(name);
  const [, options, folder] = openDatabaseAsync.mock.lastCall;
  return { options, folder };
}

it('keeps the feed in the folder that backups leave out', async () => {
  expect((await openingOf('feed')).folder).toContain('/offline/');
});

it('keeps tours and saved places where backups reach', async () => {
  expect((await openingOf('user')).folder).not.toContain('/offline/');
});

it('turns off the clean-up that crashes after a full-text search', async () => {
  expect((await openingOf('feed')).options).toEqual({
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

it('removes the journal with the database', async () => {
  const journal = new File(Paths.document, 'offline/feed/feed.db-wal');
  journal.create({ intermediates: true });

  await databases.remove('feed');

  expect(journal.exists).toBe(false);
});
