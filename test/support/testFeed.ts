import { mkdtemp, rm } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Express } from 'express';
import { pino } from 'pino';
import { createFeedApp } from '@/server/api/createFeedApp';
import type { Database } from '@/server/db/database';
import type { RegionDefinition } from '@/server/regions';
import { aRegion } from '@/test/builders/feed';
import { listen } from './listen';
import { createTestDatabase } from './testDatabase';
import { createTestPublisher } from './testPublisher';

export type TestFeedOptions = {
  /** `aRegion()` alone, unless given. They are listed once features have been published. */
  regions?: RegionDefinition[];
  /** Puts something in front of the feed, such as a fault switch. */
  wrap?: (app: Express) => RequestListener;
};

export type TestFeed = Awaited<ReturnType<typeof startTestFeed>>;

export function quietFeedApp(db: Database, packsDir: string): Express {
  return createFeedApp({ db, packsDir, logger: pino({ level: 'silent' }) });
}

/** The real feed on a free loopback port, over a database and a packs folder of its own. */
export async function startTestFeed({ regions = [aRegion()], wrap }: TestFeedOptions = {}) {
  const database = await createTestDatabase();
  const { db } = database;
  const packsDir = await mkdtemp(path.join(tmpdir(), 'snowblaze-packs-'));
  const app = quietFeedApp(db, packsDir);
  const server = await listen(wrap?.(app) ?? app);
  const removePacks = () => rm(packsDir, { recursive: true, force: true });
  const get = (route: string, headers = {}) => fetch(`${server.url}${route}`, { headers });

  return {
    url: server.url,
    db,
    databaseUrl: database.url,
    packsDir,
    ...createTestPublisher(db, packsDir, regions),
    get,
    getJson: async (route: string) => JSON.parse(await (await get(route)).text()),

    /** Forgets all that was published, so that versions start again. */
    async reset() {
      await Promise.all([database.empty(), removePacks()]);
    },

    async stop() {
      await server.close();
      await Promise.all([database.drop(), removePacks()]);
    },
  };
}
