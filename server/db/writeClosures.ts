import type { Closure } from '@/common/closure';
import type { Order } from '@/server/closures/order';
import { inBatches, toJsonRows } from './jsonRows';
import type { ClosureWriter } from './locks';

export type UnstampedClosure = Omit<Closure, 'publishedAt'>;

/** Adds and updates closures, but none that was lifted. Returns how many were new or different. */
export async function saveClosures(
  { tx, stamp }: ClosureWriter,
  closures: UnstampedClosure[],
): Promise<number> {
  let saved = 0;
  for (const batch of inBatches(closures)) {
    const { rowCount } = await tx.query(
      `INSERT INTO closures AS stored (id, feature_id, order_id, type, reason, closed_to, url, name,
         geometry, time_zone, starts_at, ends_at, is_undated, published_at)
       SELECT given.*, $2
       FROM json_to_recordset($1) AS given (id text, "featureId" text, "orderId" text, type text,
         reason text, "closedTo" text, url text, name text, geometry jsonb, "timeZone" text,
         "startsAt" timestamptz, "endsAt" timestamptz, "isUndated" boolean)
       ON CONFLICT (id) DO UPDATE SET
         type = excluded.type, reason = excluded.reason, closed_to = excluded.closed_to,
         url = excluded.url, name = excluded.name, geometry = excluded.geometry,
         time_zone = excluded.time_zone, starts_at = excluded.starts_at,
         ends_at = excluded.ends_at, is_undated = excluded.is_undated,
         published_at = excluded.published_at
       WHERE NOT stored.lifted
         AND to_jsonb(stored) - 'published_at' <> to_jsonb(excluded) - 'published_at'`,
      [toJsonRows(batch), stamp],
    );
    saved += rowCount ?? 0;
  }
  return saved;
}

/**
 * Ends those of the closures that have not ended yet, and returns how many they were. One that has
 * not begun is moved back to now, so that no phone goes on announcing it.
 */
export async function endClosures(
  { tx, now, stamp }: ClosureWriter,
  ids: string[],
): Promise<number> {
  const { rowCount } = await tx.query(
    `UPDATE closures SET starts_at = least(starts_at, $2), ends_at = $2, published_at = $3
     WHERE id = ANY($1) AND (ends_at IS NULL OR ends_at > $2)`,
    [ids, now, stamp],
  );
  return rowCount ?? 0;
}

/** Marks a closure, or all of an order's, as the operator's to have ended. Returns their ids. */
export async function markLifted({ tx }: ClosureWriter, id: string): Promise<string[]> {
  const { rows } = await tx.query(
    'UPDATE closures SET lifted = true WHERE id = $1 OR order_id = $1 RETURNING id',
    [id],
  );
  return rows.map((row) => row.id);
}

/** Takes back the lifting of a whole order. While the order stands, its single liftings do too. */
export async function unmarkLifted({ tx }: ClosureWriter, id: string): Promise<void> {
  await tx.query(
    `UPDATE closures SET lifted = false
     WHERE (id = $1 OR order_id = $1) AND EXISTS (SELECT FROM closures WHERE id = $1 AND lifted)`,
    [id],
  );
}

/** An order that is given a new start, later than its lifting, is a new closure under an old number. */
export async function unmarkReissued({ tx }: ClosureWriter, orders: Order[]): Promise<void> {
  await tx.query(
    `UPDATE closures SET lifted = false
     FROM unnest($1::text[], $2::timestamptz[]) AS given (id, starts_at)
     WHERE lifted AND order_id = given.id AND closures.ends_at < given.starts_at
       AND NOT EXISTS (SELECT FROM orders WHERE id = given.id AND starts_at = given.starts_at)`,
    [orders.map((order) => order.id), orders.map((order) => order.startsAt)],
  );
}
