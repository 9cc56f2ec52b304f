import { setImmediate } from 'node:timers/promises';

/**
 * Lets the requests that arrive in one turn of the event loop share one query. Nobody joins a query
 * that has already begun, so no answer is older than the request that asked for it.
 */
export function sharedRead<Value>(read: () => Promise<Value>): () => Promise<Value> {
  let upcoming: Promise<Value> | null = null;

  async function readShortly(): Promise<Value> {
    await setImmediate();
    upcoming = null;
    return read();
  }

  return () => (upcoming ??= readShortly());
}
