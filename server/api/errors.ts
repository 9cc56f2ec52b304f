import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from './httpError';

export const refuseWrites: RequestHandler = (request, response, next) => {
  if (request.method === 'GET' || request.method === 'HEAD') return next();
  response.set('Allow', 'GET, HEAD');
  throw new HttpError(405, `The feed is read-only, and does not take ${request.method}.`);
};

export const refuseUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, `The feed has nothing at ${request.path}.`);
};

/** Express's own errors, such as a range past the end of a pack, carry a status as ours do. */
function isClientsFault({ status }: { status?: number }): boolean {
  return status !== undefined && status >= 400 && status < 500;
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    response.type('json').set('Cache-Control', 'no-store');
    if (isClientsFault(error)) {
      response.status(error.status).json({ error: error.message });
    } else {
      logger.error({ err: error, url: request.originalUrl }, 'A request failed');
      response.status(503).json({ error: 'The feed cannot answer just now. Try again shortly.' });
    }
  };
}
