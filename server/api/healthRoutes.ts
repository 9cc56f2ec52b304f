import { Router } from 'express';
import type { Logger } from 'pino';
import type { Database } from '@/server/db/database';

export function healthRoutes(db: Database, logger: Logger): Router {
  return Router().get('/health', async (_request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      await db.query('SELECT 1');
      response.json({ ok: true });
    } catch (error) {
      logger.error({ err: error }, 'The database does not answer');
      response.status(503).json({ ok: false, error: 'The database does not answer.' });
    }
  });
}
