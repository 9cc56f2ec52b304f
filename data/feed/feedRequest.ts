import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { SECOND_MS } from '@/common/time';
import type { Services } from '@/services/services';
import { FeedError } from './feedError';

/** Not axios's own `timeout`, which on Android also ends a long download that is going well. */
const SILENCE_LIMIT_MS = 15 * SECOND_MS;

export type FeedAccess = Pick<Services, 'feedUrl' | 'clock'>;

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'headers' | 'responseType'> & {
  signal?: AbortSignal;
};

/** Gets a route of the feed, as text unless told otherwise. Every failure is a `FeedError`. */
export async function requestFeed<Body = string>(
  { feedUrl, clock }: FeedAccess,
  route: string,
  { signal, ...options }: RequestOptions = {},
): Promise<AxiosResponse<Body>> {
  const request = new AbortController();
  const giveUp = (): void => request.abort();
  let stopWaiting = clock.after(SILENCE_LIMIT_MS, giveUp);
  signal?.addEventListener('abort', giveUp);

  function waitAfresh(): void {
    stopWaiting();
    stopWaiting = clock.after(SILENCE_LIMIT_MS, giveUp);
  }

  try {
    return await axios.get<Body>(route, {
      baseURL: feedUrl,
      responseType: 'text',
      signal: request.signal,
      onDownloadProgress: waitAfresh,
      validateStatus: (status) => !isRefusal(status),
      ...options,
    });
  } catch (error) {
    if (request.signal.aborted) throw new FeedError('slow', error);
    const status = axios.isAxiosError(error) ? error.response?.status : undefined;
    throw new FeedError(status && isRefusal(status) ? 'refused' : 'unreachable', error);
  } finally {
    stopWaiting();
    signal?.removeEventListener('abort', giveUp);
  }
}

function isRefusal(status: number): boolean {
  return status >= 400;
}
