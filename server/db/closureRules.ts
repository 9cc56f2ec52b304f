import type { ClosureRule } from '@/server/closures/closureRules';
import type { Queryable } from './database';
import { inBatches, toJsonRows } from './jsonRows';
import type { ClosureWriter } from './locks';

export type StoredRule = ClosureRule & { closedSince: Date | null };

export async function storedRules(db: Queryable): Promise<StoredRule[]> {
  const { rows } = await db.query<StoredRule>(
    `SELECT feature_id AS "featureId", time_zone AS "timeZone", season,
       closed_reason AS "closedReason", closed_since AS "closedSince"
     FROM closure_rules`,
  );
  return rows;
}

/** Adds and updates the rules of published features. A site that stays closed keeps its date. */
export async function saveRules({ tx, now }: ClosureWriter, rules: ClosureRule[]): Promise<void> {
  for (const batch of inBatches(rules)) {
    await tx.query(
      `INSERT INTO closure_rules (feature_id, time_zone, season, closed_reason, closed_since)
       SELECT given.*,
         CASE WHEN "closedReason" IS NOT NULL THEN coalesce(stored.closed_since, $2) END
       FROM json_to_recordset($1)
         AS given ("featureId" text, "timeZone" text, season jsonb, "closedReason" text)
       JOIN features ON features.id = given."featureId"
       LEFT JOIN closure_rules AS stored ON stored.feature_id = given."featureId"
       ON CONFLICT (feature_id) DO UPDATE SET
         time_zone = excluded.time_zone, season = excluded.season,
         closed_reason = excluded.closed_reason, closed_since = excluded.closed_since`,
      [toJsonRows(batch), now],
    );
  }
}

export async function deleteRulesOtherThan(
  { tx }: ClosureWriter,
  rules: ClosureRule[],
): Promise<void> {
  const featureIds = rules.map((rule) => rule.featureId);
  await tx.query('DELETE FROM closure_rules WHERE feature_id <> ALL($1)', [featureIds]);
}
