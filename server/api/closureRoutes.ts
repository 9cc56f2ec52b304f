import { Router } from 'express';
import { instantSchema } from '@/common/fields';
import type { Database } from '@/server/db/database';
import {
  closuresAPhoneNeeds,
  closuresPublishedAfter,
  newestClosureStamp,
} from '@/server/db/readClosures';
import { toListDocument } from '@/server/document';
import { type DocumentSender, EMPTY_LIST } from './documentSender';
import { HttpError } from './httpError';
import { sharedRead } from './sharedRead';

function parseSince(since: unknown): Date | null {
  if (since === undefined) return null;
  // The plus sign of an offset arrives as a space unless the client escaped it.
  const instant = instantSchema.safeParse(String(since).replace(' ', '+'));
  if (!instant.success) {
    throw new HttpError(400, '"since" must be an ISO instant, such as 2027-01-05T08:00:00Z.');
  }
  return new Date(instant.data);
}

export function closureRoutes(db: Database, send: DocumentSender): Router {
  const readNewestStamp = sharedRead(() => newestClosureStamp(db));

  return Router().get('/closures', async (request, response) => {
    const since = parseSince(request.query.since);
    const newest = await readNewestStamp();
    const hasNews = newest !== null && (since === null || since < newest);
    if (!hasNews) return send(response, EMPTY_LIST);

    await send(response, {
      key: `closures ${since?.getTime() ?? 'all'} ${newest.getTime()}`,
      load: async () => {
        const closures = since ? closuresPublishedAfter(db, since) : closuresAPhoneNeeds(db);
        return toListDocument(await closures);
      },
    });
  });
}
