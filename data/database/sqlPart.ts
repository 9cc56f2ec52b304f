import type { SqlValue } from '@/services/databases';

/** A piece of a query, with the values for its question marks in order. */
export type SqlPart = { sql: string; params: SqlValue[] };
