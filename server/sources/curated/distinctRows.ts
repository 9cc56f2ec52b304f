import { isDeepStrictEqual } from 'node:util';
import type { Tally } from '@/server/sources/tally';
import type { SheetRow } from './SheetRow';
import { parseId } from './cells';

/** The rows in the order of their ids. One pasted twice counts once; two that differ are refused. */
export function distinctRows(rows: SheetRow[], tally: Tally): SheetRow[] {
  const byId = new Map<string, SheetRow>();
  for (const row of rows) {
    const id = row.required('id', parseId);
    const earlier = byId.get(id);
    if (!earlier) byId.set(id, row);
    else if (isDeepStrictEqual(earlier.cells, row.cells)) tally.drop('curated', 'listed twice');
    else throw row.fault('id', `"${id}" is already used in ${earlier.where}`);
  }
  return [...byId].sort(([a], [b]) => a.localeCompare(b, 'en')).map(([, row]) => row);
}
