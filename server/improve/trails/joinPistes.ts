import { connectedGroups } from '@/server/improve/connectedGroups';
import { neighboursWithin } from '@/server/improve/geometry/neighboursWithin';
import type { WayRow } from '@/server/sources/wayRow';

/** A piste may break off for a lift station or a shared stretch, and go on under the same name. */
const LONGEST_BREAK_M = 300;

/** OpenStreetMap has a way for each stretch of a piste. This gives them one key: their lowest id. */
export function joinPistes(rows: WayRow[]): WayRow[] {
  const neighboursOf = neighboursWithin(LONGEST_BREAK_M, rows);
  const namesakesNear = (row: WayRow): WayRow[] =>
    neighboursOf(row).filter(
      ({ name, type }) => name !== null && name === row.name && type === row.type,
    );

  return connectedGroups(rows, namesakesNear).flatMap((piste) => {
    const keys = piste.map((row) => row.key);
    const [key] = keys.sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
    return piste.map((row) => ({ ...row, key }));
  });
}
