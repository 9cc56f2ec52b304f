import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Feature, Geometry } from 'geojson';
import { replaceFile } from '@/server/replaceFile';

/** A line of a source file. */
export type GeoJsonRow = Feature<Geometry | null>;
type Rows = Iterable<GeoJsonRow> | AsyncIterable<GeoJsonRow>;

/** Writes a `.geojsonl.gz` file and returns how many rows it holds. */
export async function writeRows(file: string, rows: Rows): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for await (const row of rows) {
      count++;
      yield `${JSON.stringify(row)}\n`;
    }
  }
  await replaceFile(file, (draft) => pipeline(lines, createGzip(), createWriteStream(draft)));
  return count;
}
