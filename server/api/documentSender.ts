import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';
import { type Document, toListDocument } from '@/server/document';

/** Holds every region's answers at ten times today's data. */
const CACHE_BYTES = 400_000_000;
const CACHE_ANSWERS = 1_000;

export type DocumentSource = {
  /** Must change whenever the document does. */
  key: string;
  load: () => Promise<Document>;
};

export const EMPTY_LIST: DocumentSource = { key: 'empty list', load: () => toListDocument([]) };

export type DocumentSender = (response: Response, source: DocumentSource) => Promise<void>;

type Encoding = 'gzip' | 'identity';
type Answer = { etag: string; body: Buffer };

async function loadAnswer(source: DocumentSource, encoding: Encoding): Promise<Answer> {
  const { checksum, gzipped } = await source.load();
  const body = encoding === 'gzip' ? gzipped : await promisify(gunzip)(gzipped);
  // Weak, because both encodings share it.
  return { etag: `W/"${checksum}"`, body };
}

/** Sends documents from memory. Each is loaded once, however many requests are waiting for it. */
export function createDocumentSender(): DocumentSender {
  const answers = new LRUCache<string, Answer, () => Promise<Answer>>({
    maxSize: CACHE_BYTES,
    max: CACHE_ANSWERS,
    sizeCalculation: ({ body }) => body.length,
    fetchMethod: (_key, _stale, { context: load }) => load(),
    // A load that is pushed out of the cache still answers the requests that wait for it.
    ignoreFetchAbort: true,
  });

  return async (response, source) => {
    const encoding = response.req.acceptsEncodings('gzip') ? 'gzip' : 'identity';
    const { etag, body } = await answers.forceFetch(`${source.key} ${encoding}`, {
      context: () => loadAnswer(source, encoding),
    });
    if (encoding === 'gzip') response.set('Content-Encoding', 'gzip');
    response.type('json').vary('Accept-Encoding').set('ETag', etag).send(body);
  };
}
