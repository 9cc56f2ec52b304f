import type { Closure } from '@/common/closure';
import type { Queryable } from './database';

export type ListedClosure = Pick<Closure, 'id' | 'featureId' | 'type' | 'reason' | 'closedTo'> & {
  name: string;
  timeZone: string;
  startsAt: Date;
  endsAt: Date | null;
  /** True of an order's own closure, which includes every one that the operator added. */
  isOrder: boolean;
};

/** The closures in force and those still to come, each with the name and zone of what it closes. */
export async function closuresNotEnded(db: Queryable, now: Date): Promise<ListedClosure[]> {
  const { rows } = await db.query<ListedClosure>(
    `SELECT closures.id, closures.feature_id AS "featureId", closures.type, closures.reason,
       closures.closed_to AS "closedTo", closures.starts_at AS "startsAt",
       closures.ends_at AS "endsAt", orders.id IS NOT NULL AS "isOrder",
       coalesce(closures.name, features.name, orders.name) AS name,
       coalesce(time_zone, features.record::json -> 'properties' ->> 'timeZone', 'UTC') AS "timeZone"
     FROM closures
     LEFT JOIN features ON features.id = closures.feature_id
     LEFT JOIN orders ON orders.id = closures.id
     WHERE closures.ends_at IS NULL OR closures.ends_at > $1
     ORDER BY closures.starts_at, closures.id`,
    [now],
  );
  return rows;
}
