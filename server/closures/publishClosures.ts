import { isDeepStrictEqual } from 'node:util';
import { deleteRulesOtherThan, saveRules, storedRules } from '@/server/db/closureRules';
import type { ClosureWriter } from '@/server/db/locks';
import { deleteOrdersOtherThan, saveOrders, standingOrders } from '@/server/db/orders';
import { idsOfStandingClosures } from '@/server/db/readClosures';
import {
  endClosures,
  saveClosures,
  unmarkReissued,
  type UnstampedClosure,
} from '@/server/db/writeClosures';
import type { ClosureRule } from './closureRules';
import { mergeOrderRows } from './mergeOrderRows';
import type { Order, OrderReading, ShapelessOrder } from './order';
import { orderClosures } from './orderClosures';
import { ruleClosures } from './ruleClosures';

/** What the sources say is closed. Without `rules`, those of the last import stand. */
export type ClosureInput = { orders: OrderReading; rules?: ClosureRule[] };

export type ClosureChanges = { published: number; ended: number };

/** An order that is known only in part may grow and take new dates, but keeps all the ground that it had. */
async function withFormerGround(
  writer: ClosureWriter,
  { drawn, shapeless }: OrderReading,
): Promise<Order[]> {
  const ordersById = new Map(drawn.map((order) => [order.id, order]));
  for (const { id, geometry } of await standingOrders(writer.tx, writer.now)) {
    const rows = shapeless
      .filter((row) => id.startsWith(row.idStart))
      .map((row) => ({ ...row.withShape(geometry), id }));
    if (rows.length === 0) continue;
    const current = ordersById.get(id) ?? rows[0];
    const merged = mergeOrderRows([current, ...rows]);
    const isRedrawn = !isDeepStrictEqual(current.geometry, geometry);
    ordersById.set(id, isRedrawn ? merged : { ...merged, geometry });
  }
  return [...ordersById.values()];
}

/** Stores the input, and works out every closure that the stored rules and orders then call for. */
async function closuresCalledFor(
  writer: ClosureWriter,
  orders: Order[],
  rules: ClosureRule[] = [],
): Promise<UnstampedClosure[]> {
  await saveRules(writer, rules);
  await unmarkReissued(writer, orders);
  await saveOrders(writer, orders);
  const closures = [ruleClosures(await storedRules(writer.tx), writer.now)];
  for (const order of await standingOrders(writer.tx, writer.now)) {
    closures.push(await orderClosures(writer.tx, order));
  }
  return closures.flat();
}

/** Publishes what is new or changed, and ends what the sources no longer call for. */
export async function publishClosures(
  writer: ClosureWriter,
  input: ClosureInput,
): Promise<ClosureChanges> {
  const orders = await withFormerGround(writer, input.orders);
  const orderIds = orders.map(({ id }) => id);
  await deleteOrdersOtherThan(writer, orderIds);
  if (input.rules) await deleteRulesOtherThan(writer, input.rules);

  const wanted = await closuresCalledFor(writer, orders, input.rules);
  const wantedIds = new Set(wanted.map((closure) => closure.id));
  const standingIds = await idsOfStandingClosures(writer.tx, writer.now);
  const unwantedIds = standingIds.filter((id) => !wantedIds.has(id));
  return {
    published: await saveClosures(writer, wanted),
    ended: await endClosures(writer, unwantedIds),
  };
}

/** For input that may be incomplete: nothing ends for being absent. Returns how many it published. */
export async function publishClosuresWithoutEnding(
  writer: ClosureWriter,
  input: ClosureInput,
): Promise<number> {
  const { drawn, shapeless } = input.orders;
  // Any order may have lost a row, so each is taken to be known only in part.
  const lostRows = drawn.map<ShapelessOrder>((order) => ({
    idStart: order.id,
    withShape: (geometry) => ({ ...order, geometry }),
  }));
  const orders = await withFormerGround(writer, { drawn, shapeless: [...shapeless, ...lostRows] });
  return saveClosures(writer, await closuresCalledFor(writer, orders, input.rules));
}
