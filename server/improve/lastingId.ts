import { createHash } from 'node:crypto';

/** 56 bits: among a million features, two share an id once in a hundred thousand datasets. */
const HASH_DIGITS = 14;

/** The end of an id made here. */
export const LASTING_ID = new RegExp(`-[0-9a-f]{${HASH_DIGITS}}$`);

/**
 * An id such as "trail-3fa9c01b77d2e4". Saved places and closures hang on it, so make it only from
 * what a publisher keeps from month to month: never a row number, a position or a description.
 */
export function lastingId(prefix: string, ...keyParts: string[]): string {
  const hash = createHash('sha256').update(keyParts.join('\n')).digest('hex');
  return `${prefix}-${hash.slice(0, HASH_DIGITS)}`;
}
