import path from 'node:path';
import { addEndedClosures } from '@/dev/sample/endedClosures';
import { showProgress } from '@/server/cli/progress';
import { filledSourcesDir } from '@/server/cli/settings';
import { type Database, openDatabase } from '@/server/db/database';
import { migrate } from '@/server/db/migrate';
import { importSources } from '@/server/publish/importSources';
import { publishPacks } from '@/server/publish/publishPacks';
import { buildTiles } from '@/server/tiles/buildTiles';
import { createDatabaseIfMissing } from './database';
import { fingerprintOf } from './fingerprint';
import { sampleSourcesDir } from './sampleSources';

/** `real` is whatever `SOURCES_DIR` holds. */
export type DataName = 'sample' | 'real';

export type DataLocation = { databaseUrl: string; packsDir: string };

const IMPORT_CODE = ['server', 'common'].map((folder) => path.join(__dirname, '..', folder));

async function importIfChanged(db: Database, sourcesDir: string): Promise<void> {
  await db.query(
    'CREATE TABLE IF NOT EXISTS dev_imports (fingerprint text, at timestamptz DEFAULT now())',
  );
  const { rows } = await db.query('SELECT fingerprint FROM dev_imports ORDER BY at DESC LIMIT 1');
  const fingerprint = await fingerprintOf([sourcesDir, ...IMPORT_CODE]);
  if (rows[0]?.fingerprint === fingerprint) return;

  // Going from real data back to the sample loses rows by design. A database that this command did
  // not fill may be someone's real feed, and there the import's guard must still stop it.
  const isLossConfirmed = rows.length > 0;
  await importSources(db, { sourcesDir, onProgress: showProgress, isLossConfirmed });
  await db.query('INSERT INTO dev_imports (fingerprint) VALUES ($1)', [fingerprint]);
}

/** Creates and migrates the database, and imports and cuts tiles if anything is new or changed. */
export async function loadData(
  name: DataName,
  { databaseUrl, packsDir }: DataLocation,
): Promise<void> {
  const today = new Date();
  const sourcesDir = name === 'real' ? filledSourcesDir() : await sampleSourcesDir(today);
  await createDatabaseIfMissing(databaseUrl);
  const db = openDatabase(databaseUrl);
  try {
    await migrate(db);
    await importIfChanged(db, sourcesDir);
    if (name === 'sample') await addEndedClosures(db, today);
    await buildTiles({ sourcesDir, packsDir, onProgress: showProgress });
    await publishPacks(db, packsDir);
  } finally {
    await db.end();
  }
}
