import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { joinRecordLines } from '@/common/recordLines';
import type { SeasonLayer } from '@/common/vocabulary';
import { startChecksum } from './checksum';

/** A JSON answer, ready to send. */
export type Document = { checksum: string; gzipped: Buffer };

/** Each chunk is a trip to another thread and back, and zlib's own are 16 times smaller. */
const GZIP_CHUNK_BYTES = 256 * 1024;

export const LANDMARKS_DOCUMENT = 'landmarks';

export function featuresDocumentName(regionId: string, season?: SeasonLayer): string {
  return `features/${regionId}/${season ?? 'all'}`;
}

export async function documentFromPieces(pieces: Iterable<string>): Promise<Document> {
  const checksum = startChecksum();
  function* chunks(): Generator<Buffer> {
    for (const piece of pieces) {
      const chunk = Buffer.from(piece);
      checksum.update(chunk);
      yield chunk;
    }
  }
  const gzipped = await pipeline(chunks, createGzip({ chunkSize: GZIP_CHUNK_BYTES }), buffer);
  return { checksum: checksum.digest('hex'), gzipped };
}

export function toDocument(json: string): Promise<Document> {
  return documentFromPieces([json]);
}

/** A JSON array with one record a line. */
export function toListDocument(records: object[]): Promise<Document> {
  const lines = records.map((record) => JSON.stringify(record));
  return toDocument(joinRecordLines('[', lines, ']'));
}
