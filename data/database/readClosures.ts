import type { Closure } from '@/common/closure';
import type { Queryable } from './database';

export type ClosureRow = { properties: string; geometry: string | null };

export function toClosure({ properties, geometry }: ClosureRow): Closure {
  const closure: Closure = JSON.parse(properties);
  return geometry === null ? closure : { ...closure, geometry: JSON.parse(geometry) };
}

/** Past, present and future, without their geometry. */
export async function closuresOfFeatures(db: Queryable, featureIds: string[]): Promise<Closure[]> {
  const rows = await db.all<ClosureRow>(
    `SELECT properties, NULL AS geometry FROM closures
     WHERE feature_id IN (SELECT value FROM json_each(?))
     ORDER BY starts_ms, id`,
    [JSON.stringify(featureIds)],
  );
  return rows.map(toClosure);
}

/** The sync's cursor. It is read from the records themselves, so it is never ahead of them. */
export async function newestClosureStamp(db: Queryable): Promise<Date | null> {
  const [{ stampMs }] = await db.all<{ stampMs: number | null }>(
    'SELECT max(published_ms) AS stampMs FROM closures',
  );
  return stampMs === null ? null : new Date(stampMs);
}
