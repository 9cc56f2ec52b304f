import type { Queryable } from './database';

/** Whether a closure or an event starts or ends between two instants, given in either order. */
export async function hasTurnBetween(db: Queryable, one: Date, other: Date): Promise<boolean> {
  const [fromMs, toMs] = [one.getTime(), other.getTime()].sort((a, b) => a - b);
  const turn = await db.first(
    `SELECT 1 FROM (
       SELECT starts_ms AS turn_ms FROM closures
       UNION ALL SELECT ends_ms FROM closures
       UNION ALL SELECT event_starts_ms FROM features WHERE event_ends_ms IS NOT NULL
       UNION ALL SELECT event_ends_ms FROM features
     )
     WHERE turn_ms > ? AND turn_ms <= ? LIMIT 1`,
    [fromMs, toMs],
  );
  return turn !== null;
}
