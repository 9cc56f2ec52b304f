import express, { type Express, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Database } from '@/server/db/database';
import { aboutRoutes } from './aboutRoutes';
import { closureRoutes } from './closureRoutes';
import { documentRoutes } from './documentRoutes';
import { createDocumentSender } from './documentSender';
import { answerErrors, refuseUnknownRoute, refuseWrites } from './errors';
import { healthRoutes } from './healthRoutes';
import { regionRoutes } from './regionRoutes';
import { tileRoutes } from './tileRoutes';

type FeedAppOptions = { db: Database; packsDir: string; logger: Logger };

/** A cache may keep an answer but must check its ETag each time: a closure is never served late. */
const revalidateByDefault: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'public, no-cache');
  next();
};

export function createFeedApp({ db, packsDir, logger }: FeedAppOptions): Express {
  const send = createDocumentSender();
  const app = express();
  app.disable('x-powered-by');
  app.use(refuseWrites, revalidateByDefault);
  app.use(documentRoutes(db, send));
  app.use(closureRoutes(db, send));
  app.use(tileRoutes(db, packsDir));
  app.use(regionRoutes(db, packsDir));
  app.use(aboutRoutes(db, packsDir, send));
  app.use(healthRoutes(db, logger));
  app.use(refuseUnknownRoute);
  app.use(answerErrors(logger));
  return app;
}
