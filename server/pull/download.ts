import type { Bbox } from '@/common/geometry';
import type { SourceId } from '@/server/sources/catalog';
import type { GeoJsonRow } from '@/server/sources/writeRows';
import type { Services } from './services';

/** What every download of one run works with. */
export type Pull = {
  services: Services;
  bbox: Bbox;
  /** The wait doubles with each further try. */
  firstRetryMs: number;
  onProgress: (line: string) => void;
};

/** A source, or a part of one that can fail by itself. */
export type Download = {
  source: SourceId;
  part?: string;
  /** Writes into the source's folder, and says what it did. */
  save: (dir: string, pull: Pull) => Promise<string>;
};

export type FetchRows = (pull: Pull) => AsyncIterable<GeoJsonRow>;

/** A publisher empties a layer while reloading it. That must not replace a good copy. */
export async function* atLeastOne(rows: AsyncIterable<GeoJsonRow>): AsyncGenerator<GeoJsonRow> {
  let isEmpty = true;
  for await (const row of rows) {
    isEmpty = false;
    yield row;
  }
  if (isEmpty) throw new Error('the service has no rows');
}
