import { bboxOf, growBbox } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Feature } from '@/common/feature';
import { isArea, isLine } from '@/common/geometry';
import type { Queryable } from '@/server/db/database';
import { featureById, featuresOverlapping } from '@/server/db/features';
import type { UnstampedClosure } from '@/server/db/writeClosures';
import { timeZoneAt } from '@/server/timeZoneAt';
import { closedByArea } from './closedByArea';
import { closedByRoute } from './closedByRoute';
import type { DatedOrder } from './order';

/** An order's point and the site that it means lie this far apart at most. */
const SAME_SITE_M = 100;

type Subject = Pick<Feature, 'id' | 'name' | 'geometry'>;

async function featuresCaughtBy(db: Queryable, order: DatedOrder): Promise<Feature[]> {
  const { geometry, featureId } = order;
  // An operator who names one trail or place means that one, and not its neighbours.
  if (featureId !== null && !isArea(geometry)) return [];

  const nearby = await featuresOverlapping(db, growBbox(bboxOf(geometry), SAME_SITE_M));
  const others = nearby.filter((feature) => feature.id !== featureId);
  if (isArea(geometry)) return closedByArea(geometry, others);
  if (isLine(geometry)) return closedByRoute(geometry, others);
  return others.filter(
    ({ geometry: site }) =>
      site.type === 'Point' && distanceM(site.coordinates, geometry.coordinates) <= SAME_SITE_M,
  );
}

/** A closed feature may have been redrawn or renamed since. One that is gone stays as it was. */
async function withCurrentFeature(db: Queryable, order: DatedOrder): Promise<DatedOrder> {
  const feature = order.featureId === null ? undefined : await featureById(db, order.featureId);
  return feature ? { ...order, name: feature.name, geometry: feature.geometry } : order;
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
export async function orderClosures(
  db: Queryable,
  stored: DatedOrder,
): Promise<UnstampedClosure[]> {
  const order = await withCurrentFeature(db, stored);
  const caught = await featuresCaughtBy(db, order);
  return [
    toClosure(order.id, order, { ...order, id: order.featureId ?? order.id }),
    ...caught.map((feature) => toClosure(`${order.id}.${feature.id}`, order, feature)),
  ];
}
