import { isArea } from '@/common/geometry';
import { type Database, inTransaction } from '@/server/db/database';
import { type ClosureWriter, lockClosures } from '@/server/db/locks';
import { orderById, saveOrders } from '@/server/db/orders';
import { endClosures, markLifted, saveClosures, unmarkLifted } from '@/server/db/writeClosures';
import { lastingId } from '@/server/improve/lastingId';
import { InputError } from '@/server/inputError';
import { closedByShape } from './closedByShape';
import type { DatedOrder } from './order';
import { orderClosures } from './orderClosures';

export type ClosureRequest = Omit<DatedOrder, 'id' | 'source' | 'sparedIds'>;

/** An amended closure keeps the ground that it first had, and with it a stretch since split off. */
async function withGround(writer: ClosureWriter, order: DatedOrder): Promise<DatedOrder> {
  if (isArea(order.geometry)) return order;
  const first = await orderById(writer, order.id);
  if (first) {
    return { ...order, name: first.name, geometry: first.geometry, sparedIds: first.sparedIds };
  }
  const onItsGround = await closedByShape(writer.tx, order.geometry);
  const sparedIds = onItsGround.map(({ id }) => id).filter((id) => id !== order.featureId);
  return { ...order, sparedIds };
}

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

  return inTransaction(db, async (tx) => {
    const writer = await lockClosures(tx, now);
    const order = await withGround(writer, { ...request, id, source: 'operator' });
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
