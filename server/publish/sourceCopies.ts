import { statSync } from 'node:fs';
import type { SourceCopy } from '@/server/db/sources';
import type { SourceId } from '@/server/sources/catalog';
import { ownCreditOf } from '@/server/sources/ownCredit';
import { filesOf, type SourceFolder } from '@/server/sources/rows';

const DATA_FILE = /\.(geojsonl(\.gz)?|csv|tiff?)$/i;
const ANY_FILE = /./;

/** What was read from each of the sources that has files, dated by its newest file. */
export function sourceCopies({ dir, tally }: SourceFolder, sourceIds: SourceId[]): SourceCopy[] {
  return sourceIds.flatMap((id) => {
    // A source with only files that cannot be read is not absent: its problem must reach the report.
    const names = tally.sources[id]?.problems.length ? ANY_FILE : DATA_FILE;
    const modifiedTimes = filesOf(dir, id, names).map((file) => statSync(file).mtimeMs);
    if (modifiedTimes.length === 0) return [];
    const [date] = new Date(Math.max(...modifiedTimes)).toISOString().split('T');
    const ownCredit = ownCreditOf(dir, id);
    return { id, date, ownCredit, read: 0, dropped: {}, problems: [], ...tally.sources[id] };
  });
}
