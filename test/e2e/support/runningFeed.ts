import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import express from 'express';
import { pino } from 'pino';
import { copyDatabase, dropDatabase, withNameSuffix } from '@/dev/database';
import { withFaultSwitch } from '@/dev/feed/faultSwitch';
import type { DataName } from '@/dev/loadData';
import { createFeedApp } from '@/server/api/createFeedApp';
import { openDatabase } from '@/server/db/database';
import { listen } from '@/test/support/listen';
import { PREVIEW_DIR, preparedData } from './preparedData';

export type RunningFeed = Awaited<ReturnType<typeof startFeed>>;

/** The real server on a copy of the imported data, so that a check may publish what it likes. */
export async function startFeed(data: DataName) {
  const prepared = preparedData(data);
  const { packsDir } = prepared;
  const databaseUrl = withNameSuffix(prepared.databaseUrl, randomBytes(4).toString('hex'));
  await copyDatabase(prepared.databaseUrl, databaseUrl);

  const db = openDatabase(databaseUrl);
  const feedApp = createFeedApp({ db, packsDir, logger: pino({ level: 'silent' }) });
  const { url, close } = await listen(
    express().use(express.static(PREVIEW_DIR), withFaultSwitch(feedApp)),
  );

  return {
    url,
    db,

    /** Runs `npm run feed -- …` as an operator would, and gives what it printed. */
    async command(args: string[], settings: Record<string, string> = {}) {
      const env = { ...process.env, DATABASE_URL: databaseUrl, PACKS_DIR: packsDir, ...settings };
      const { stdout } = await promisify(execFile)(
        'npm',
        ['run', '--silent', 'feed', '--', ...args],
        { env },
      );
      return stdout.trim();
    },

    async stop() {
      await close();
      await db.end();
      await dropDatabase(databaseUrl);
    },
  };
}
