import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { joinRecordLines } from '@/common/recordLines';
import type { SeasonLayer } from '@/common/vocabulary';
import { checksumOf } from './checksum';

/** A JSON answer, ready to send. */
export type Document = { checksum: string; gzipped: Buffer };

export const LANDMARKS_DOCUMENT = 'landmarks';

export function featuresDocumentName(regionId: string, season?: SeasonLayer): string {
  return `features/${regionId}/${season ?? 'all'}`;
}

export async function toDocument(json: string): Promise<Document> {
  return { checksum: checksumOf(json), gzipped: await promisify(gzip)(json) };
}

/** A JSON array with one record a line. */
export function toListDocument(records: object[]): Promise<Document> {
  const lines = records.map((record) => JSON.stringify(record));
  return toDocument(joinRecordLines('[', lines, ']'));
}
