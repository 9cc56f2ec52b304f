import { feature } from '@turf/helpers';
import type { Feature, Geometry } from 'geojson';
import type { DateTime } from 'luxon';
import type { SampleArea } from './SampleArea';
import { middleOf } from './areas';
import type { Role } from './names';
import { ROUTES } from './plan';
import { forestCode } from './trails';

/** Days count from today. With no `radiusKm`, the order follows the trail itself. */
const ORDERS: {
  role: Role;
  route: keyof typeof ROUTES;
  radiusKm?: number;
  firstDay: number;
  lastDay?: number;
  reason: string;
}[] = [
  { role: 'trailClosure', route: 'townTrail', firstDay: -3, reason: 'A bridge has washed out.' },
  {
    role: 'areaClosure',
    route: 'butteTrail',
    radiusKm: 2,
    firstDay: -90,
    lastDay: 120,
    reason: 'Burned trees may fall without warning.',
  },
  {
    role: 'comingClosure',
    route: 'dogSledTrail',
    radiusKm: 0.7,
    firstDay: 4,
    lastDay: 30,
    reason: 'Log trucks will be using the trail.',
  },
];

export function forestOrders(area: SampleArea, today: DateTime): Feature[] {
  // The Forest Service writes a day as noon UTC.
  const dateOf = (days: number): number => today.plus({ days, hours: 12 }).toMillis();

  return ORDERS.map(({ role, route, radiusKm, firstDay, lastDay, reason }, index) => {
    const points = ROUTES[route];
    const geometry = radiusKm ? area.outline(middleOf(points), radiusKm) : area.curve(points);
    return feature<Geometry>(geometry, {
      ordernum: `${forestCode(area)}-${index + 1}`,
      ordername: area.name(role),
      forest_order: 'Closure Order',
      description: `${reason} This order is invented.`,
      startdate: dateOf(firstDay),
      enddate: lastDay === undefined ? null : dateOf(lastDay),
      hyperlink: 'https://example.org/orders',
    });
  });
}
