import type { Transaction } from './database';

/* Advisory locks, held until the transaction ends. Whoever needs both takes them in this order. */
const FEATURES_LOCK = 1;
const CLOSURES_LOCK = 2;

/** Taken by whatever changes features or regions, so that two imports never interleave. */
export async function lockFeatures(tx: Transaction): Promise<void> {
  await tx.query('SELECT pg_advisory_xact_lock($1)', [FEATURES_LOCK]);
}

/** The right to change closures. */
export type ClosureWriter = {
  tx: Transaction;
  now: Date;
  /** The `publishedAt` of every change. */
  stamp: Date;
};

/**
 * A phone asks for what was published after the newest stamp it has, so no change may commit behind
 * a stamp already handed out. Writers therefore take turns, and each stamp is later than the last
 * even when the clock has gone back.
 */
export async function lockClosures(tx: Transaction, now: Date): Promise<ClosureWriter> {
  await tx.query('SELECT pg_advisory_xact_lock($1)', [CLOSURES_LOCK]);
  const { rows } = await tx.query<{ stamp: Date }>(
    `SELECT greatest(clock_timestamp(), max(published_at) + interval '1 millisecond') AS stamp
     FROM closures`,
  );
  return { tx, now, stamp: rows[0].stamp };
}
