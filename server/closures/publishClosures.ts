import { isDeepStrictEqual } from 'node:util';
import { deleteRulesOtherThan, saveRules, storedRules } from '@/server/db/closureRules';
import type { ClosureWriter } from '@/server/db/locks';
import { deleteOrdersOtherThan, saveOrders, standingOrders } from '@/server/db/orders';
import { idsOfStandingClosures } from '@/server/db/readClosures';
import { endClosures, saveClosures, type UnstampedClosure } from '@/server/db/writeClosures';
import type { ClosureRule } from './closureRules';
import { mergeShapes } from './mergeShapes';
import type { Order, OrderReading } from './order';
import { orderClosures } from './orderClosures';
import { ruleClosures } from './ruleClosures';

/** What the sources say is closed. Without `rules`, those of the last import stand. */
export type ClosureInput = { orders: OrderReading; rules?: ClosureRule[] };

export type ClosureChanges = { published: number; ended: number };

/** An order that is known only in part may grow, but keeps all the ground that it had. */
async function withFormerGround(
  writer: ClosureWriter,
  { drawn, incompleteIds }: OrderReading,
): Promise<Order[]> {
  const incomplete = (await standingOrders(writer)).filter(({ id }) => incompleteIds.includes(id));
  return drawn.map((order) => {
    const former = incomplete.find(({ id }) => id === order.id)?.geometry;
    if (!former || isDeepStrictEqual(former, order.geometry)) return order;
    return { ...order, geometry: mergeShapes([former, order.geometry]) ?? former };
  });
}

/** Stores the input, and works out every closure that the stored rules and orders then call for. */
async function closuresCalledFor(
  writer: ClosureWriter,
  { orders, rules = [] }: ClosureInput,
): Promise<UnstampedClosure[]> {
  await saveRules(writer, rules);
  await saveOrders(writer, await withFormerGround(writer, orders));
  const closures = [ruleClosures(await storedRules(writer.tx), writer.now)];
  for (const order of await standingOrders(writer)) {
    closures.push(await orderClosures(writer.tx, order));
  }
  return closures.flat();
}

/** Publishes what is new or changed, and ends what the sources no longer call for. */
export async function publishClosures(
  writer: ClosureWriter,
  input: ClosureInput,
): Promise<ClosureChanges> {
  const { drawn, incompleteIds } = input.orders;
  await deleteOrdersOtherThan(writer, [...drawn.map(({ id }) => id), ...incompleteIds]);
  if (input.rules) await deleteRulesOtherThan(writer, input.rules);

  const wanted = await closuresCalledFor(writer, input);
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
  const { drawn } = input.orders;
  const orders = { drawn, incompleteIds: drawn.map(({ id }) => id) };
  return saveClosures(writer, await closuresCalledFor(writer, { ...input, orders }));
}
