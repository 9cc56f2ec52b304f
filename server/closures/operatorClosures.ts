import { type Database, inTransaction } from '@/server/db/database';
import { lockClosures } from '@/server/db/locks';
import { saveOrders } from '@/server/db/orders';
import { endClosures, markLifted, saveClosures, unmarkLifted } from '@/server/db/writeClosures';
import { lastingId } from '@/server/improve/lastingId';
import { InputError } from '@/server/inputError';
import type { DatedOrder } from './order';
import { orderClosures } from './orderClosures';

export type ClosureRequest = Omit<DatedOrder, 'id' | 'source'>;

/**
 * Publishes a closure at once, and counts the other features that it caught. The same place, reason
 * and start give the same id, so adding a closure again amends it.
 */
export function addClosure(
  db: Database,
  request: ClosureRequest,
  now: Date,
): Promise<{ id: string; caught: number }> {
  const place = request.featureId ?? JSON.stringify(request.geometry);
  const id = lastingId('closure', place, request.reason, request.startsAt.toISOString());
  const order: DatedOrder = { ...request, id, source: 'operator' };

  return inTransaction(db, async (tx) => {
    const writer = await lockClosures(tx, now);
    const closures = await orderClosures(tx, order);
    await saveOrders(writer, [order]);
    await unmarkLifted(writer, id);
    await saveClosures(writer, closures);
    return { id, caught: closures.length - 1 };
  });
}

/** Ends a closure now, or all of an order's, and no import brings it back. Counts those it ended. */
export function liftClosure(db: Database, id: string, now: Date): Promise<number> {
  return inTransaction(db, async (tx) => {
    const writer = await lockClosures(tx, now);
    const ids = await markLifted(writer, id);
    if (ids.length === 0) {
      throw new InputError(`There is no closure "${id}". "closure list" shows their ids.`);
    }
    return endClosures(writer, ids);
  });
}
