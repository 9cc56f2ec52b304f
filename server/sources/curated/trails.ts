import { bboxesOverlap, bboxOf } from '@/common/bbox';
import { isLine, type LineGeometry, partsOf, type Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { lineOf } from '@/common/lines/parts';
import { withTypedFields } from '@/server/improve/curated/withTypedFields';
import { type Draft, newDraft } from '@/server/improve/draft';
import { tidyLine } from '@/server/improve/geometry/tidyLine';
import { lastingId } from '@/server/improve/lastingId';
import { REGIONS } from '@/server/regions';
import { readFileRows, type SourceRow } from '@/server/sources/rows';
import type { Tally } from '@/server/sources/tally';
import { columnOf, SheetRow } from './SheetRow';
import { parseId, parseYesOrNo } from './cells';
import { checkColumns, refuseIfTooLarge, UNREADABLE_CHARACTER } from './readSheet';
import { FIELD_COLUMNS, typedFields } from './typedFields';

const TRAIL_COLUMNS = ['id', 'hidden', ...FIELD_COLUMNS];

type TrailRow = { id: string; cells: SheetRow; parts: Position[][] };

export async function readTrailRows(file: string, tally: Tally): Promise<TrailRow[]> {
  refuseIfTooLarge(file);
  const rows: TrailRow[] = [];
  for await (const row of readFileRows(file))
    rows.push(toTrailRow(row, `${file}, row ${rows.length + 1}`));
  const columns = new Set(rows.flatMap((row) => [...row.cells.cells.keys()]));
  checkColumns(file, [...columns], TRAIL_COLUMNS, tally);
  return rows;
}

/** Rows that share an id, or a name where they have no id, are one trail. The first describes it. */
export function toTrails(rows: TrailRow[]): Draft<LineGeometry>[] {
  const shown = rows.filter(({ cells }) => !cells.optional('hidden', parseYesOrNo));
  return [...groupBy(shown, (row) => row.id)].map(([id, stretches]) => {
    const [{ cells }] = stretches;
    const trail = newDraft({
      id,
      kind: 'trail',
      name: cells.required('name', String),
      geometry: lineOf(stretches.flatMap((stretch) => stretch.parts)),
      source: 'curated',
    });
    return withTypedFields(trail, typedFields(cells));
  });
}

function toTrailRow(row: SourceRow, where: string): TrailRow {
  const properties = Object.entries({ id: row.id, ...row.fields });
  const cells = new SheetRow(
    where,
    properties.map(([name, value]) => [columnOf(name), String(value ?? '')]),
  );
  for (const [column, text] of cells.cells) {
    if (text.includes(UNREADABLE_CHARACTER)) throw cells.fault(column, 'is not UTF-8 text');
  }
  const line = row.geometry && isLine(row.geometry) ? tidyLine(row.geometry) : null;
  if (!line || !REGIONS.some(({ bbox }) => bboxesOverlap(bboxOf(line), bbox))) {
    throw cells.fault('geometry', 'must be a line in the three states, in longitude and latitude');
  }
  const id =
    cells.optional('id', parseId) ?? lastingId('trail', 'curated', cells.required('name', String));
  return { id, cells, parts: partsOf(line) };
}
