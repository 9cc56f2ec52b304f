import { openMigrated } from '@/data/database/migrate';
import { DiskDatabases } from '@/test/fakes/diskDatabases';
import { temporaryFolder } from '@/test/support/temporaryFolder';

const CREATE = `CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');`;
const ADD = `INSERT INTO notes VALUES ('second');`;

let databases: DiskDatabases;

beforeEach(() => {
  databases = new DiskDatabases(temporaryFolder());
});

async function notesAfter(migrations: string[]) {
  const connection = await openMigrated(databases, 'user', migrations);
  const rows = await connection.all<{ text: string }>('SELECT text FROM notes', []);
  await connection.close();
  return rows.map(({ text }) => text);
}

it('applies every migration to a new database, in order', async () => {
  expect(await notesAfter([CREATE, ADD])).toEqual(['first', 'second']);
});

it('applies only the migrations that a database has not had', async () => {
  await notesAfter([CREATE]);

  expect(await notesAfter([CREATE, ADD])).toEqual(['first', 'second']);
});

it('leaves no trace of a migration that fails, so that a mended one can run', async () => {
  await expect(notesAfter([CREATE, `${ADD} NOT SQL;`])).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });

  expect(await notesAfter([CREATE, ADD])).toEqual(['first', 'second']);
});

it('leaves a database alone that a newer version of the app has migrated', async () => {
  await notesAfter([CREATE, ADD]);

  expect(await notesAfter([CREATE])).toEqual(['first', 'second']);
});
