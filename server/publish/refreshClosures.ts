import { ORDER_SOURCES } from '@/server/closures/order';
import { type ClosureChanges, publishClosures } from '@/server/closures/publishClosures';
import { type Database, inTransaction } from '@/server/db/database';
import { lockClosures, lockFeatures } from '@/server/db/locks';
import { replaceSources } from '@/server/db/sources';
import { readOrders } from '@/server/sources/orders/readOrders';
import { Tally } from '@/server/sources/tally';
import type { PublishOptions } from './publishDataset';
import { stopIfSourcesShrank } from './shrinkGuard';
import { sourceCopies } from './sourceCopies';

/** Reads only the orders, and lays them and the coming seasons over the published features. */
export async function refreshClosures(
  db: Database,
  sourcesDir: string,
  { now, isLossConfirmed }: PublishOptions,
): Promise<ClosureChanges> {
  const folder = { dir: sourcesDir, tally: new Tally() };
  const closures = { orders: await readOrders(folder, now) };
  const copies = sourceCopies(folder, ORDER_SOURCES);
  if (!isLossConfirmed) {
    await stopIfSourcesShrank(db, { lookedFor: ORDER_SOURCES, copies, closures, now });
  }

  return inTransaction(db, async (tx) => {
    await lockFeatures(tx);
    await replaceSources(tx, ORDER_SOURCES, copies);
    return publishClosures(await lockClosures(tx, now), closures);
  });
}
