import { createDatabase, type Database } from '@/data/database/database';
import { openMigrated } from '@/data/database/migrate';
import { DiskDatabases } from '@/test/fakes/diskDatabases';
import { temporaryFolder } from '@/test/support/temporaryFolder';

let db: Database;

beforeEach(async () => {
  const databases = new DiskDatabases(temporaryFolder());
  const connection = await openMigrated(databases, 'user', ['CREATE TABLE notes (text TEXT)']);
  db = createDatabase((work) => work(connection));
});

const addNote = (target, text) => target.run('INSERT INTO notes VALUES (?)', [text]);
const notes = async () => (await db.all('SELECT text FROM notes')).map(({ text }) => text);

const failingTransaction = () =>
  db.transaction(async (tx) => {
    await addNote(tx, 'undone');
    throw new Error('Changed my mind');
  });

it('undoes a transaction that fails, and passes its error on', async () => {
  await expect(failingTransaction()).rejects.toThrow('Changed my mind');

  expect(await notes()).toEqual([]);
});

it('keeps a write that was made while another transaction was failing', async () => {
  await Promise.allSettled([failingTransaction(), addNote(db, 'kept')]);

  expect(await notes()).toEqual(['kept']);
});

it('never shows a reader half of a transaction', async () => {
  void db.transaction(async (tx) => {
    await addNote(tx, 'one');
    await addNote(tx, 'two');
  });

  expect(await notes()).toEqual(['one', 'two']);
});

it('reports a full disk as such, and works on afterwards', async () => {
  await db.all('PRAGMA max_page_count = 10');

  const filling = db.transaction((tx) => addNote(tx, 'x'.repeat(100_000)));

  await expect(filling).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  await db.transaction((tx) => addNote(tx, 'small'));
  expect(await notes()).toEqual(['small']);
});
