import { deleteRulesOtherThan, saveRules, storedRules } from '@/server/db/closureRules';
import type { ClosureWriter } from '@/server/db/locks';
import { deleteOrdersOtherThan, saveOrders, standingOrders } from '@/server/db/orders';
import { idsOfClosuresNotEnded } from '@/server/db/readClosures';
import { endClosures, saveClosures, type UnstampedClosure } from '@/server/db/writeClosures';
import type { ClosureRule } from './closureRules';
import type { Order } from './order';
import { orderClosures } from './orderClosures';
import { ruleClosures } from './ruleClosures';

/** What the sources say is closed. Without `rules`, those of the last import stand. */
export type ClosureInput = { orders: Order[]; rules?: ClosureRule[] };

export type ClosureChanges = { published: number; ended: number };

/** Stores the input, and works out every closure that the stored rules and orders then call for. */
async function closuresCalledFor(
  writer: ClosureWriter,
  { orders, rules = [] }: ClosureInput,
): Promise<UnstampedClosure[]> {
  await saveRules(writer, rules);
  await saveOrders(writer, orders);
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
  await deleteOrdersOtherThan(writer, input.orders);
  if (input.rules) await deleteRulesOtherThan(writer, input.rules);

  const wanted = await closuresCalledFor(writer, input);
  const wantedIds = new Set(wanted.map((closure) => closure.id));
  const standingIds = await idsOfClosuresNotEnded(writer.tx, writer.now);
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
  return saveClosures(writer, await closuresCalledFor(writer, input));
}
