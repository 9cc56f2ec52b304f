import { bboxOf } from '@/common/bbox';
import { groupBy } from '@/common/groupBy';
import { checksumOf } from '@/server/checksum';
import { PackedLine, unpacked } from '@/server/improve/geometry/PackedLine';
import { tidyLine } from '@/server/improve/geometry/tidyLine';
import type { Tally } from '@/server/sources/tally';
import type { WayRow } from '@/server/sources/wayRow';

/**
 * A source's rows, each once and in an order that does not depend on the files. Lines are
 * simplified as they arrive, because the agencies' own have several times the vertices.
 */
export async function collectRows(rows: AsyncIterable<WayRow>, tally: Tally): Promise<WayRow[]> {
  const tidyRows: WayRow[] = [];
  for await (const row of rows) {
    const geometry = tidyLine(row.geometry);
    if (geometry) tidyRows.push({ ...row, geometry: new PackedLine(geometry) });
    else tally.drop(row.source, 'no length');
  }
  // The box leads, so that an edit to a row's fields leaves the row in its place.
  const byBox = sortedGroups(tidyRows, (row) => bboxOf(row.geometry).join());
  return byBox.flatMap((inBox) => (inBox.length === 1 ? inBox : eachOnce(inBox, tally)));
}

function eachOnce(rows: WayRow[], tally: Tally): WayRow[] {
  return sortedGroups(rows, contentOf).map(([row, ...copies]) => {
    for (const copy of copies) tally.drop(copy.source, 'same as another row');
    return row;
  });
}

function contentOf(row: WayRow): string {
  return checksumOf(JSON.stringify({ ...row, geometry: unpacked(row.geometry) }));
}

function sortedGroups(rows: WayRow[], keyOf: (row: WayRow) => string): WayRow[][] {
  return [...groupBy(rows, keyOf)].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group);
}
