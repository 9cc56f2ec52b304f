/*
 * SQLite holds a list such as a feature's activities as one integer, with a bit for each value of
 * its vocabulary. "Has any of these" is then `activities & chosen`. Stored flags depend on the
 * vocabulary's order, so new values go at its end.
 */

export function flagsOf<Value>(vocabulary: readonly Value[], values: readonly Value[]): number {
  let flags = 0;
  for (const value of values) flags |= 1 << vocabulary.indexOf(value);
  return flags;
}
