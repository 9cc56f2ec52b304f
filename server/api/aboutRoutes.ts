import { Router } from 'express';
import type { About, SourceCredit } from '@/common/about';
import { checksumOf } from '@/server/checksum';
import type { Database } from '@/server/db/database';
import { publishedOutlines } from '@/server/db/outlines';
import { publishedSources, type SourceCopy } from '@/server/db/sources';
import { toDocument } from '@/server/document';
import { PASSES } from '@/server/passes';
import { SOURCES } from '@/server/sources/catalog';
import { readBuiltTiles } from '@/server/tiles/builtTiles';
import type { DocumentSender } from './documentSender';
import { sharedRead } from './sharedRead';

function toCredit({ id, date, ownCredit }: SourceCopy): SourceCredit {
  return { id, date, givesClosures: false, ...SOURCES[id], ...ownCredit };
}

async function describeFeed(db: Database, packsDir: string): Promise<About> {
  const [outlines, sources, tiles] = await Promise.all([
    publishedOutlines(db),
    publishedSources(db),
    readBuiltTiles(packsDir),
  ]);
  return {
    ...outlines,
    sources: sources.map(toCredit),
    passes: PASSES,
    tileVersion: tiles?.version ?? null,
  };
}

export function aboutRoutes(db: Database, packsDir: string, send: DocumentSender): Router {
  const readAbout = sharedRead(async () => {
    const json = JSON.stringify(await describeFeed(db, packsDir));
    return { key: `about ${checksumOf(json)}`, load: () => toDocument(json) };
  });

  return Router().get('/about', async (_request, response) => {
    await send(response, await readAbout());
  });
}
