import type { Closure } from '@/common/closure';
import type { Queryable } from './database';

const CLOSURE_FIELDS = `id, feature_id AS "featureId", type, reason, starts_at AS "startsAt",
  ends_at AS "endsAt", published_at AS "publishedAt", closed_to AS "closedTo", url,
  order_id AS "orderId", is_undated AS "isUndated", name, time_zone AS "timeZone", geometry`;

async function queryClosures(db: Queryable, sql: string, values: unknown[]): Promise<Closure[]> {
  const { rows } = await db.query(sql, values);
  return rows.map((row) => ({
    ...row,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt?.toISOString() ?? null,
    publishedAt: row.publishedAt.toISOString(),
    url: row.url ?? undefined,
    orderId: row.orderId ?? undefined,
    isUndated: row.isUndated ?? undefined,
    name: row.name ?? undefined,
    timeZone: row.timeZone ?? undefined,
    geometry: row.geometry ?? undefined,
  }));
}

export async function newestClosureStamp(db: Queryable): Promise<Date | null> {
  const { rows } = await db.query('SELECT max(published_at) AS stamp FROM closures');
  return rows[0].stamp;
}

export function closuresPublishedAfter(db: Queryable, since: Date): Promise<Closure[]> {
  return queryClosures(
    db,
    `SELECT ${CLOSURE_FIELDS} FROM closures WHERE published_at > $1 ORDER BY id`,
    [since],
  );
}

/**
 * Leaves out what ended, and was last changed, over a week ago. The week is counted back from the
 * newest stamp and not from the clock, so the answer changes only when that stamp does.
 */
export function closuresAPhoneNeeds(db: Queryable): Promise<Closure[]> {
  return queryClosures(
    db,
    `SELECT ${CLOSURE_FIELDS} FROM closures
     WHERE ends_at IS NULL
        OR greatest(ends_at, published_at) > (SELECT max(published_at) FROM closures) - interval '7 days'
     ORDER BY id`,
    [],
  );
}

/** Those that have neither ended nor been lifted. */
export async function idsOfStandingClosures(db: Queryable, now: Date): Promise<string[]> {
  const { rows } = await db.query(
    'SELECT id FROM closures WHERE (ends_at IS NULL OR ends_at > $1) AND NOT lifted',
    [now],
  );
  return rows.map((row) => row.id);
}
