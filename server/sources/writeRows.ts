import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Feature, Geometry } from 'geojson';

/** A line of a source file. */
export type GeoJsonRow = Feature<Geometry | null>;
type Rows = Iterable<GeoJsonRow> | AsyncIterable<GeoJsonRow>;

/** Lets `write` fill a draft, which takes the file's place only once it is whole. */
export async function replaceFile(
  file: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${file}.${process.pid}.part`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await write(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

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
