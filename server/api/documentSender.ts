import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';
import { PAGE_COUNT_HEADER } from '@/common/recordLines';
import { type Document, toListDocument } from '@/server/document';
import { pageOf, parsePage } from './pages';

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
type Answer = { etag: string; body: Buffer; pageCount?: number };

async function loadAnswer(source: DocumentSource, encoding: Encoding): Promise<Answer> {
  const { checksum, gzipped } = await source.load();
  const body = encoding === 'gzip' ? gzipped : await promisify(gunzip)(gzipped);
  // Weak, because both encodings share it.
  return { etag: `W/"${checksum}"`, body };
}

/** A page has the whole answer's ETag, by which a client knows that its pages belong together. */
async function cutAnswer(
  { etag, body }: Answer,
  encoding: Encoding,
  page: number,
): Promise<Answer> {
  const { json, pageCount } = pageOf(body, page);
  return {
    etag,
    pageCount,
    body: encoding === 'gzip' ? await promisify(gzip)(json) : Buffer.from(json),
  };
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

  function whole(source: DocumentSource, encoding: Encoding): Promise<Answer> {
    return answers.forceFetch(`${source.key} ${encoding}`, {
      context: () => loadAnswer(source, encoding),
    });
  }

  function part(source: DocumentSource, encoding: Encoding, page: number): Promise<Answer> {
    return answers.forceFetch(`${source.key} ${encoding} ${page}`, {
      context: async () => cutAnswer(await whole(source, 'identity'), encoding, page),
    });
  }

  return async (response, source) => {
    const encoding = response.req.acceptsEncodings('gzip') ? 'gzip' : 'identity';
    const page = parsePage(response.req.query.page);
    const { etag, body, pageCount } = await (page
      ? part(source, encoding, page)
      : whole(source, encoding));
    if (pageCount) response.set(PAGE_COUNT_HEADER, String(pageCount));
    response.type('json').vary('Accept-Encoding').set('ETag', etag);
    // A 304 must name no encoding: React Native on Android would unzip its empty body, and fail.
    if (encoding === 'gzip' && !response.req.fresh) response.set('Content-Encoding', 'gzip');
    response.send(body);
  };
}
