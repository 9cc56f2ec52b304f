import { Router } from 'express';
import { z } from 'zod';
import { SEASON_LAYERS } from '@/common/vocabulary';
import type { Database } from '@/server/db/database';
import { documentFactsByName, documentNamed } from '@/server/db/documents';
import { featuresDocumentName, LANDMARKS_DOCUMENT } from '@/server/document';
import { type DocumentSender, type DocumentSource, EMPTY_LIST } from './documentSender';
import { HttpError, unknownRegion } from './httpError';
import { sharedRead } from './sharedRead';

const seasonSchema = z.enum(SEASON_LAYERS).optional();

/** The routes whose answers the import has already written. */
export function documentRoutes(db: Database, send: DocumentSender): Router {
  const readFacts = sharedRead(() => documentFactsByName(db));

  /** Asks the database every time, so that no server goes on sending what an import replaced. */
  async function findDocument(name: string): Promise<DocumentSource | undefined> {
    const facts = (await readFacts()).get(name);
    return facts && { key: `${name} ${facts.checksum}`, load: () => documentNamed(db, name) };
  }

  const router = Router();

  router.get('/regions/:id/features', async (request, response) => {
    const season = seasonSchema.safeParse(request.query.season);
    if (!season.success) throw new HttpError(400, '"season" must be winter or summer.');
    const document = await findDocument(featuresDocumentName(request.params.id, season.data));
    if (!document) throw unknownRegion(request.params.id);
    await send(response, document);
  });

  router.get('/landmarks', async (_request, response) => {
    await send(response, (await findDocument(LANDMARKS_DOCUMENT)) ?? EMPTY_LIST);
  });

  return router;
}
