import { bboxOf } from '@/common/bbox';
import { checksumOf } from '@/server/checksum';
import { tidyLine } from '@/server/improve/geometry/tidyLine';
import type { Tally } from '@/server/sources/tally';
import type { WayRow } from '@/server/sources/wayRow';

/**
 * A source's rows, each once and in an order that does not depend on the files. Lines are
 * simplified as they arrive, because the agencies' own have several times the vertices.
 */
export async function collectRows(rows: AsyncIterable<WayRow>, tally: Tally): Promise<WayRow[]> {
  const rowsByContent = new Map<string, WayRow>();
  for await (const row of rows) {
    const geometry = tidyLine(row.geometry);
    if (!geometry) {
      tally.drop(row.source, 'no length');
      continue;
    }
    const tidyRow = { ...row, geometry };
    // The box leads, so that an edit to a row's fields leaves the row in its place.
    const content = `${bboxOf(geometry)} ${checksumOf(JSON.stringify(tidyRow))}`;
    if (rowsByContent.has(content)) tally.drop(row.source, 'same as another row');
    rowsByContent.set(content, tidyRow);
  }
  return [...rowsByContent].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, row]) => row);
}
