import type { SqlPart } from './sqlPart';

/** True for every row of `features` but an event that has ended. */
export function notPastEventCondition(now: Date): SqlPart {
  return { sql: '(event_ends_ms IS NULL OR event_ends_ms > ?)', params: [now.getTime()] };
}
