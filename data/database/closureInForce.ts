import type { SqlPart } from './sqlPart';

/** `isInForce`, for the rows of `closures`. */
export function inForceCondition(now: Date): SqlPart {
  return {
    sql: '(starts_ms <= ? AND (ends_ms IS NULL OR ends_ms > ?))',
    params: [now.getTime(), now.getTime()],
  };
}
