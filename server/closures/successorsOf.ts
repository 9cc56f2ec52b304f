import type { Feature } from '@/common/feature';
import { isLine } from '@/common/geometry';
import type { Queryable } from '@/server/db/database';
import { featureById } from '@/server/db/features';
import { closedByShape } from './closedByShape';
import type { Order } from './order';

/** The candidates that share no ground with any of the others. */
async function apartFrom(
  db: Queryable,
  candidates: Feature[],
  others: Feature[],
): Promise<Feature[]> {
  const besideIds = new Set<string>();
  for (const { geometry } of others) {
    for (const { id } of await closedByShape(db, geometry)) besideIds.add(id);
  }
  return candidates.filter(({ id }) => !besideIds.has(id));
}

/**
 * A publisher may renumber a closed trail, or split a stretch off it. The closure passes to what is
 * new on the ground that it has given up: to what bears its name, and on a stretch where nothing
 * does, to the line that now runs there.
 */
export async function successorsOf(
  db: Queryable,
  featureId: string,
  order: Order,
): Promise<Feature[]> {
  const onFormerGround = await closedByShape(db, order.geometry);
  const newcomers = onFormerGround.filter(({ id }) => !order.sparedIds?.includes(id));
  const current = await featureById(db, featureId);
  const candidates = await apartFrom(db, newcomers, current ? [current] : []);

  const namesakes = candidates.filter(({ name }) => name === order.name);
  if (!isLine(order.geometry)) return namesakes;
  const renamed = candidates.filter(({ name }) => name !== order.name);
  return [...namesakes, ...(await apartFrom(db, renamed, namesakes))];
}
