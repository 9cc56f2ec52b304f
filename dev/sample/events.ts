import type { DateTime } from 'luxon';
import type { Activity } from '@/common/vocabulary';
import { SAMPLE_AREAS } from './areas';
import type { Role } from './names';
import type { PlanPoint } from './plan';

const COLUMNS = 'id,name,starts,ends,organizer,latitude,longitude,activities,web,description';

/** Days count from today. */
const EVENTS: { role: Role; at: PlanPoint; sport: Activity; firstDay: number; lastDay: number }[] =
  [
    { role: 'pastEvent', at: [-2.6, 0.5], sport: 'snowshoe', firstDay: -10, lastDay: -10 },
    { role: 'currentEvent', at: [9.2, 0.8], sport: 'ice_skate', firstDay: -4, lastDay: 2 },
    { role: 'nextEvent', at: [0.2, 0.8], sport: 'nordic_ski', firstDay: 5, lastDay: 5 },
    { role: 'laterEvent', at: [2.3, -0.7], sport: 'snowmobile', firstDay: 24, lastDay: 25 },
  ];

export function eventsSheet(today: DateTime): string {
  const rows = SAMPLE_AREAS.flatMap((area) =>
    EVENTS.map(({ role, at, sport, firstDay, lastDay }) => {
      // Each area's events fall a day after the last one's, so the list has a clear order.
      const dateOf = (days: number): string =>
        today.plus({ days: days + area.index }).toFormat('yyyy-MM-dd');
      const [longitude, latitude] = area.position(at);
      return [
        `${role.toLowerCase()}-${area.index}`,
        area.name(role),
        `${dateOf(firstDay)} 09:00`,
        `${dateOf(lastDay)} 16:00`,
        `${area.name('town')} Winter Club`,
        latitude,
        longitude,
        sport,
        'https://example.org/events',
        'This event is invented.',
      ].join(',');
    }),
  );
  return [COLUMNS, ...rows].join('\n');
}
