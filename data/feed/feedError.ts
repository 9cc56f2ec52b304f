/**
 * `slow`: the feed fell silent. `unreachable`: there is no way to it, or the connection dropped.
 * `refused`: it answered with an error. `unreadable`: what came is not what was asked for.
 */
export type FeedFailure = 'slow' | 'unreachable' | 'refused' | 'unreadable';

export class FeedError extends Error {
  constructor(
    readonly failure: FeedFailure,
    cause?: unknown,
  ) {
    super(`A call to the feed failed: ${failure}.`, { cause });
  }
}

/** A failure that better signal would mend. */
export function isConnectionFailure(error: unknown): boolean {
  return error instanceof FeedError && ['slow', 'unreachable'].includes(error.failure);
}
