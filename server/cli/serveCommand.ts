import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Command } from 'commander';
import type { Express } from 'express';
import { pino } from 'pino';
import { createFeedApp } from '@/server/api/createFeedApp';
import { openDatabase } from '@/server/db/database';
import { InputError } from '@/server/inputError';
import { databaseUrl, packsDir, port } from './settings';
import { applyMigrations } from './withDatabase';

/** A query to a database that has vanished would otherwise hold its connection for many minutes. */
const QUERY_TIMEOUT_MS = 8_000;

/** Longer than a load balancer keeps an idle connection, so that it never reuses a closed one. */
const KEEP_ALIVE_MS = 75_000;

/** How long answers under way get to finish when the server is told to stop. */
const STOP_GRACE_MS = 3_000;

async function listen(app: Express): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port());
  await once(server, 'listening').catch((cause) => {
    throw new InputError(`Cannot use port ${port()} (${cause.code}). Set PORT to another.`);
  });
  return server;
}

async function closeWhenTold(server: Server): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  server.close();
  const grace = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  await once(server, 'close');
  clearTimeout(grace);
}

async function serve(): Promise<void> {
  await applyMigrations();
  const logger = pino();
  const db = openDatabase(databaseUrl(), {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: ({ message }) => logger.warn(`Lost a database connection: ${message}`),
  });
  const server = await listen(createFeedApp({ db, packsDir: packsDir(), logger }));
  logger.info(`The feed is listening on port ${(server.address() as AddressInfo).port}`);

  await closeWhenTold(server);
  await db.end();
}

export const serveCommand = new Command('serve')
  .description('serve the feed on PORT')
  .action(serve);
