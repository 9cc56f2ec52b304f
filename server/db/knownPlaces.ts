import type { KnownPlace } from '@/server/improve/draft';
import type { Queryable, Transaction } from './database';
import { inBatches, toJsonRows } from './jsonRows';

export async function knownPlaces(db: Queryable): Promise<KnownPlace[]> {
  const { rows } = await db.query<KnownPlace>(
    'SELECT id, kind, name, geometry FROM known_places ORDER BY id',
  );
  return rows;
}

/** Forgets none, so that a place which its publisher drops for a month returns with its id. */
export async function rememberPlaces(tx: Transaction, places: KnownPlace[]): Promise<void> {
  for (const batch of inBatches(places)) {
    await tx.query(
      `INSERT INTO known_places AS stored
       SELECT * FROM json_populate_recordset(NULL::known_places, $1)
       ON CONFLICT (id) DO UPDATE SET
         kind = excluded.kind, name = excluded.name, geometry = excluded.geometry
       WHERE stored <> excluded`,
      [toJsonRows(batch)],
    );
  }
}
