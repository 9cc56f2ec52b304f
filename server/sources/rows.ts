import { createReadStream, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import type { Feature as GeoJsonFeature } from 'geojson';
import type { Geometry } from '@/common/geometry';
import { InputError } from '@/server/inputError';
import type { SourceId } from './catalog';
import { rowGeometry } from './rowGeometry';
import type { Tally } from './tally';

/** `SOURCES_DIR`, and the count of what has been read from it. */
export type SourceFolder = { dir: string; tally: Tally };

export type SourceRow = {
  id: string | null;
  /** Null when the row has none, or one that is no point, line or area. */
  geometry: Geometry | null;
  /** By lower-case name: publishers use either case. */
  fields: Record<string, unknown>;
};

/** One GeoJSON feature a line, gzipped or not. */
export const ROWS_FILE = /\.geojsonl(\.gz)?$/i;
/** Some tools, such as `osmium export`, start each of those lines with this. */
export const RECORD_SEPARATOR = '\u001e';

/** A source's files whose names match, in a fixed order. An absent source has none. */
export function filesOf(sourcesDir: string, source: SourceId, name: RegExp): string[] {
  const dir = path.join(sourcesDir, source);
  if (!existsSync(dir)) return [];
  const names = readdirSync(dir).filter((file) => name.test(file) && !file.startsWith('.'));
  return names.sort().map((file) => path.join(dir, file));
}

export async function* readRows(folder: SourceFolder, source: SourceId): AsyncGenerator<SourceRow> {
  const files = filesOf(folder.dir, source, ROWS_FILE);
  let count = 0;
  for (const file of files) {
    for await (const row of readFileRows(file)) {
      count++;
      yield row;
    }
  }
  if (files.length > 0) folder.tally.countRows(source, count);
}

export async function* readFileRows(file: string): AsyncGenerator<SourceRow> {
  const bytes = createReadStream(file);
  const input = /\.gz$/i.test(file) ? bytes.pipe(createGunzip()) : bytes;
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber++;
      const json = line.replace(RECORD_SEPARATOR, '').trim();
      if (json !== '') yield toRow(JSON.parse(json));
    }
  } catch (cause) {
    throw new InputError(`${file}, line ${lineNumber}: ${(cause as Error).message}`, { cause });
  }
}

function toRow({ id, geometry, properties }: GeoJsonFeature): SourceRow {
  const fields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(properties ?? {})) fields[name.toLowerCase()] = value;
  return {
    id: id?.toString() ?? null,
    geometry: rowGeometry(geometry),
    fields,
  };
}

const NOT_PUBLISHED = /^(|n\/?a|no data|<?null>?)$/i;

/** A field as text, or null when it is empty or holds a publisher's word for nothing. */
export function textField(row: SourceRow, name: string): string | null {
  const text = String(row.fields[name] ?? '').trim();
  return NOT_PUBLISHED.test(text) ? null : text;
}
