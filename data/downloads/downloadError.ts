import { FeedError, isConnectionFailure } from '@/data/feed/feedError';

export type DownloadFailure =
  | 'connection'
  | 'refused'
  /** Something else answered, such as a Wi-Fi login page. */
  | 'unreadable'
  /** The feed has no pack for the region. */
  | 'unavailable'
  /** The pack fails its checksum, or does not hold what it declares. */
  | 'damaged'
  | 'storage'
  | 'unsaved';

export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    cause?: unknown,
  ) {
    super(`A download failed: ${failure}.`, { cause });
  }
}

export function downloadFailureOf(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  if (isConnectionFailure(error)) return 'connection';
  if (error instanceof FeedError) return error.failure === 'refused' ? 'refused' : 'unreadable';
  return 'unsaved';
}

/** React Native's signals have no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The download was cancelled.');
}
