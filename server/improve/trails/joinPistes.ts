import { partsOf } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { endsOf } from '@/common/lines/parts';
import { connectedGroups } from '@/server/improve/connectedGroups';
import type { WayRow } from '@/server/sources/wayRow';

/** A piste may break off for a lift station or a shared stretch, and go on under the same name. */
const LONGEST_BREAK_M = 300;

/** OpenStreetMap has a way for each stretch of a piste. This gives them one key: their lowest id. */
export function joinPistes(rows: WayRow[]): WayRow[] {
  const index = new LineIndex(rows);
  const namesakesNear = (row: WayRow): WayRow[] =>
    partsOf(row.geometry)
      .flatMap(endsOf)
      .flatMap((end) => index.near(end, LONGEST_BREAK_M).map(({ line }) => line))
      .filter((other) => row.name !== null && other.name === row.name && other.type === row.type);

  return connectedGroups(rows, namesakesNear).flatMap((piste) => {
    const keys = piste.map((row) => row.key);
    const [key] = keys.sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
    return piste.map((row) => ({ ...row, key }));
  });
}
