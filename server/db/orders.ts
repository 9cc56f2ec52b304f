import type { DatedOrder, Order } from '@/server/closures/order';
import type { Queryable } from './database';
import { toJsonRows } from './jsonRows';
import type { ClosureWriter } from './locks';

const ORDER_FIELDS = `id, source, feature_id AS "featureId", spared_ids AS "sparedIds", name, type,
  reason, closed_to AS "closedTo", url, geometry, starts_at AS "startsAt", ends_at AS "endsAt"`;

export async function saveOrders({ tx, now }: ClosureWriter, orders: Order[]): Promise<void> {
  await tx.query(
    `INSERT INTO orders (id, source, feature_id, spared_ids, name, type, reason, closed_to, url,
       geometry, starts_at, ends_at)
     SELECT id, source, "featureId", "sparedIds", name, type, reason, "closedTo", url, geometry,
       coalesce("startsAt", (SELECT starts_at FROM orders WHERE id = given.id), $2), "endsAt"
     FROM json_to_recordset($1) AS given (id text, source text, "featureId" text, "sparedIds" text[],
       name text, type text, reason text, "closedTo" text, url text, geometry jsonb,
       "startsAt" timestamptz, "endsAt" timestamptz)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, type = excluded.type, reason = excluded.reason,
       closed_to = excluded.closed_to, url = excluded.url, geometry = excluded.geometry,
       starts_at = excluded.starts_at, ends_at = excluded.ends_at`,
    [toJsonRows(orders), now],
  );
}

/** The operator's own orders stay. */
export async function deleteOrdersOtherThan({ tx }: ClosureWriter, ids: string[]): Promise<void> {
  await tx.query(`DELETE FROM orders WHERE source <> 'operator' AND id <> ALL($1)`, [ids]);
}

export async function orderById(
  { tx }: ClosureWriter,
  id: string,
): Promise<DatedOrder | undefined> {
  const { rows } = await tx.query<DatedOrder>(`SELECT ${ORDER_FIELDS} FROM orders WHERE id = $1`, [
    id,
  ]);
  return rows.at(0);
}

/** Those that have neither ended nor been lifted. An order's own closure has the order's id. */
export async function standingOrders(db: Queryable, now: Date): Promise<DatedOrder[]> {
  const { rows } = await db.query<DatedOrder>(
    `SELECT ${ORDER_FIELDS} FROM orders
     WHERE (ends_at IS NULL OR ends_at > $1)
       AND NOT EXISTS (SELECT FROM closures WHERE closures.id = orders.id AND lifted)`,
    [now],
  );
  return rows;
}
