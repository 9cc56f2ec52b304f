import type { Region } from '@/common/region';
import { FeedError } from './feedError';
import { type FeedAccess, requestFeed } from './feedRequest';

/** On the phone an answer crosses into JavaScript as base64, and decoding more holds the screen. */
export const RANGE_BYTES = 500_000;

const PARTIAL_CONTENT = 206;

/**
 * An iPhone's HTTP cache can answer every range of a file with the first one. React Native goes
 * past that cache only for a request with `If-None-Match`, and no pack has this tag.
 */
const PAST_THE_CACHE = { 'If-None-Match': '"none"' };

/** A region whose pack has been built. */
export type PackedRegion = Region & { tileChecksum: string };

/** The next bytes of a pack, from an offset on. It gives nothing that it cannot place exactly. */
export async function fetchPackRange(
  feed: FeedAccess,
  { id, tileBytes, tileChecksum }: PackedRegion,
  offset: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const length = Math.min(RANGE_BYTES, tileBytes - offset);
  const range = `${offset}-${offset + length - 1}`;
  const { status, headers, data } = await requestFeed<ArrayBuffer>(feed, `/regions/${id}/tiles`, {
    headers: { Range: `bytes=${range}`, 'If-Range': `"${tileChecksum}"`, ...PAST_THE_CACHE },
    responseType: 'arraybuffer',
    signal,
  });
  const bytes = new Uint8Array(data);

  if (status === PARTIAL_CONTENT) {
    const isRangeAskedFor = headers['content-range'] === `bytes ${range}/${tileBytes}`;
    if (isRangeAskedFor && bytes.length === length) return bytes;
  } else if (bytes.length === tileBytes) {
    // A server that ignores Range sends the whole pack.
    return bytes.subarray(offset);
  }
  throw new FeedError('unreadable');
}
