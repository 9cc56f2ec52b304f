import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { SourceId } from '@/server/sources/catalog';
import type { SourceFolder } from '@/server/sources/rows';
import { Tally } from '@/server/sources/tally';
import { temporaryFolder } from './temporaryFolder';

/** A record's fields, with its geometry among them. */
type Row = { geometry?: object | null; [field: string]: unknown };

/** A `SOURCES_DIR` that holds these rows and nothing else. */
export function sourceFolder(sources: Partial<Record<SourceId, Row[]>>): SourceFolder {
  const dir = temporaryFolder();
  for (const [source, rows] of Object.entries(sources)) {
    const lines = rows.map(({ geometry = null, ...properties }) =>
      JSON.stringify({ type: 'Feature', geometry, properties }),
    );
    mkdirSync(path.join(dir, source));
    writeFileSync(path.join(dir, source, 'all.geojsonl'), lines.join('\n'));
  }
  return { dir, tally: new Tally() };
}

/** Everything that a reader yields. */
export async function readAll<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  const all: Item[] = [];
  for await (const item of items) all.push(item);
  return all;
}
