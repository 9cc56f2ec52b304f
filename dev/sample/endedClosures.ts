import { DateTime } from 'luxon';
import { areaGeometrySchema } from '@/common/geometry';
import { type ClosureRequest, addClosure } from '@/server/closures/operatorClosures';
import type { Database } from '@/server/db/database';
import { SAMPLE_AREAS, middleOf } from './areas';
import { ROUTES } from './plan';

/** An import leaves out orders that are over, so these are published as an operator would. */
export async function addEndedClosures(db: Database, today: Date): Promise<void> {
  const day = DateTime.fromJSDate(today).startOf('day');
  for (const area of SAMPLE_AREAS) {
    const closure: ClosureRequest = {
      name: area.name('endedClosure'),
      type: 'emergency',
      closedTo: 'everyone',
      reason: 'Crews are clearing fallen trees. This order is invented.',
      url: null,
      featureId: null,
      geometry: areaGeometrySchema.parse(area.outline(middleOf(ROUTES.snowshoeTrail), 0.5)),
      startsAt: day.minus({ days: 20 }).toJSDate(),
      endsAt: day.minus({ days: 2 }).toJSDate(),
    };
    await addClosure(db, closure, today);
  }
}
