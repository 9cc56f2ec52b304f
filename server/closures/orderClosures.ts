import type { Feature } from '@/common/feature';
import { isArea } from '@/common/geometry';
import type { Queryable } from '@/server/db/database';
import { featureById } from '@/server/db/features';
import type { UnstampedClosure } from '@/server/db/writeClosures';
import { timeZoneAt } from '@/server/timeZoneAt';
import { closedByShape } from './closedByShape';
import type { DatedOrder } from './order';
import { successorsOf } from './successorsOf';

type Subject = Pick<Feature, 'id' | 'name' | 'geometry'>;

/** A closed feature may have been redrawn or renamed since. One that is gone stays as it was. */
async function subjectOf(db: Queryable, order: DatedOrder): Promise<Subject> {
  const { id, featureId, name, geometry } = order;
  if (featureId === null) return { id, name, geometry };
  return (await featureById(db, featureId)) ?? { id: featureId, name, geometry };
}

async function featuresCaughtBy(
  db: Queryable,
  order: DatedOrder,
  subject: Subject,
): Promise<Feature[]> {
  // An operator who names one trail or place means that one, and not its neighbours.
  const closesOnlyItself = order.featureId !== null && !isArea(subject.geometry);
  const caught = closesOnlyItself
    ? await successorsOf(db, subject.id, order)
    : await closedByShape(db, subject.geometry);
  return caught.filter((feature) => feature.id !== subject.id);
}

function toClosure(id: string, order: DatedOrder, subject: Subject): UnstampedClosure {
  const closure = {
    id,
    featureId: subject.id,
    type: order.type,
    reason: order.reason,
    closedTo: order.closedTo,
    startsAt: order.startsAt.toISOString(),
    endsAt: order.endsAt?.toISOString() ?? null,
    url: order.url ?? undefined,
    orderId: subject.id === order.featureId ? undefined : order.id,
  };
  // No feature holds an order's own shape, and an emergency shows even where the phone lacks one.
  const needsShape = subject.id === order.id || order.type === 'emergency';
  const { name, geometry } = subject;
  return needsShape ? { ...closure, name, geometry, timeZone: timeZoneAt(geometry) } : closure;
}

/** The order's own closure, which has its id, and then one for each feature that it catches. */
export async function orderClosures(db: Queryable, order: DatedOrder): Promise<UnstampedClosure[]> {
  const subject = await subjectOf(db, order);
  const caught = await featuresCaughtBy(db, order, subject);
  return [
    toClosure(order.id, order, subject),
    ...caught.map((feature) => toClosure(`${order.id}.${feature.id}`, order, feature)),
  ];
}
