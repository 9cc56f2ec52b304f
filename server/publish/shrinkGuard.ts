import { isArea } from '@/common/geometry';
import { ORDER_SOURCES } from '@/server/closures/order';
import { type ClosureInput, publishClosuresWithoutEnding } from '@/server/closures/publishClosures';
import { type Database, inTransaction } from '@/server/db/database';
import { lockClosures, lockFeatures } from '@/server/db/locks';
import { standingOrders } from '@/server/db/orders';
import { publishedSources, type SourceCopy } from '@/server/db/sources';
import { InputError } from '@/server/inputError';
import type { SourceId } from '@/server/sources/catalog';

/** Official lists change by a few percent a month. A greater loss is likelier a broken copy. */
const TOLERATED_SHARE = 0.2;

/** Orders expire and events pass, so these short lists may lose a few rows, whatever the share. */
const SHORT_LISTS: SourceId[] = [...ORDER_SOURCES, 'curated'];
const A_FEW_ROWS = 5;

const UNUSABLE = ['no line', 'no outline', 'no position', 'no name'];

/** What one run read, before any of it is published. */
type Reading = {
  lookedFor: SourceId[];
  copies: SourceCopy[];
  closures: ClosureInput;
  now: Date;
};

/** A copy can be whole and still useless, as when a service sends no shapes or renames a field. */
function usableRows({ read, dropped }: SourceCopy): number {
  return UNUSABLE.reduce((rows, reason) => rows - (dropped[reason] ?? 0), read);
}

function describeLoss(before: SourceCopy, current: SourceCopy | undefined): string | null {
  if (!current) return before.read > 0 ? `${before.id} is missing` : null;
  const [rowsBefore, rowsNow] = [before, current].map(usableRows);
  const lostRows = rowsBefore - rowsNow;
  if (lostRows <= rowsBefore * TOLERATED_SHARE) return null;
  // A service that is being reloaded answers with no rows at all, and no error.
  const wasEmptiedAtOnce = rowsNow === 0 && lostRows > 1;
  if (SHORT_LISTS.includes(before.id) && lostRows <= A_FEW_ROWS && !wasEmptiedAtOnce) return null;
  return `${before.id} shrank from ${rowsBefore} rows to ${rowsNow}`;
}

/** A few areas among many routes are too small a share of the rows for the count to show their loss. */
async function hasLostFireAreas(db: Database, { closures, now }: Reading): Promise<boolean> {
  if (!closures.orders.lacksFireAreas) return false;
  const orders = await standingOrders(db, now);
  return orders.some(({ source, geometry }) => source === 'usfs-fire-closures' && isArea(geometry));
}

/** Throws when a source has gone or lost much of its rows, but first publishes any new closure. */
export async function stopIfSourcesShrank(db: Database, reading: Reading): Promise<void> {
  const copiesById = new Map(reading.copies.map((copy) => [copy.id, copy]));
  const losses = (await publishedSources(db))
    .filter((before) => reading.lookedFor.includes(before.id))
    .flatMap((before) => describeLoss(before, copiesById.get(before.id)) ?? []);
  if (await hasLostFireAreas(db, reading)) {
    losses.push('usfs-fire-closures has lost all of its areas');
  }
  if (losses.length === 0) return;

  const published = await inTransaction(db, async (tx) => {
    await lockFeatures(tx);
    return publishClosuresWithoutEnding(await lockClosures(tx, reading.now), reading.closures);
  });
  throw new InputError(
    `The import stopped because ${losses.join(' and ')}. ` +
      `It published only new and changed closures (${published}). ` +
      'If the loss is real, run it again with --confirm.',
  );
}
