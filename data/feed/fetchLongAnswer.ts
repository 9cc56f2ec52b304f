import type { AxiosResponse } from 'axios';
import type { z } from 'zod';
import { PAGE_COUNT_HEADER } from '@/common/recordLines';
import type { Slice } from '@/data/database/incoming';
import { FeedError } from './feedError';
import { type FeedAccess, requestFeed } from './feedRequest';
import { readPage } from './readAnswer';

const NOT_MODIFIED = 304;

/** Hears what share of an answer's pages has been read, from 0 to 1. */
export type PageProgress = (share: number) => void;

type LongRequest<Envelope, Item> = {
  route: string;
  params?: Record<string, string>;
  envelopeSchema: z.ZodType<Envelope>;
  itemSchema: z.ZodType<Item>;
  onProgress?: PageProgress;
};

export type LongAnswer<Envelope, Item> = {
  envelope: Envelope;
  etag: string | null;
  isEmpty: boolean;
  /** Each page is fetched, and each slice parsed, only when it is asked for. */
  slices: AsyncIterable<Slice<Item>>;
};

/** Something was published between two pages of an answer, so they do not belong together. */
class AnswerChangedError extends FeedError {
  constructor() {
    super('unreadable');
  }
}

/** Runs work that reads a long answer, and starts it over if the answer changed under it. */
export async function onceMoreIfChanged(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof AnswerChangedError)) throw error;
    await work();
  }
}

export async function fetchLongAnswer<Envelope, Item>(
  feed: FeedAccess,
  request: LongRequest<Envelope, Item>,
): Promise<LongAnswer<Envelope, Item>> {
  return answerFrom(await requestPage(feed, request, 1), feed, request);
}

export async function fetchIfChanged<Envelope, Item>(
  feed: FeedAccess,
  request: LongRequest<Envelope, Item>,
  knownEtag: string | null,
): Promise<LongAnswer<Envelope, Item> | 'unchanged'> {
  const firstPage = await requestPage(feed, request, 1, knownEtag);
  return firstPage.status === NOT_MODIFIED ? 'unchanged' : answerFrom(firstPage, feed, request);
}

function requestPage(
  feed: FeedAccess,
  { route, params }: LongRequest<unknown, unknown>,
  page: number,
  knownEtag: string | null = null,
): Promise<AxiosResponse<string>> {
  return requestFeed(feed, route, {
    params: { ...params, page },
    headers: { 'If-None-Match': knownEtag },
  });
}

function answerFrom<Envelope, Item>(
  { data, headers }: AxiosResponse<string>,
  feed: FeedAccess,
  request: LongRequest<Envelope, Item>,
): LongAnswer<Envelope, Item> {
  const { envelopeSchema, itemSchema } = request;
  const firstPage = readPage(data, envelopeSchema, itemSchema);
  const pageCount = Number(headers[PAGE_COUNT_HEADER] ?? 1);

  async function* slicesOfEveryPage(): AsyncIterable<Slice<Item>> {
    yield* firstPage.slices;
    for (let page = 2; page <= pageCount; page++) {
      request.onProgress?.((page - 1) / pageCount);
      const next = await requestPage(feed, request, page);
      if (next.headers.etag !== headers.etag) throw new AnswerChangedError();
      yield* readPage(next.data, envelopeSchema, itemSchema).slices;
    }
  }

  return { ...firstPage, etag: headers.etag ?? null, slices: slicesOfEveryPage() };
}
