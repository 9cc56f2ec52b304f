import type { Position } from '@/common/geometry';
import { SampleArea } from './SampleArea';
import type { Role } from './names';
import { type PlanPoint, ROUTES, SPOTS } from './plan';

/** West of Bend, north of Cle Elum and north of Ketchum. */
export const SAMPLE_AREAS = [
  new SampleArea(0, [-121.61, 44.02], -10),
  new SampleArea(1, [-121.05, 47.5], 205),
  new SampleArea(2, [-114.62, 43.95], 55),
];

export const INVENTED = 'This is an invented sample, not a real place.';

export function middleOf(route: PlanPoint[]): PlanPoint {
  return route[Math.floor(route.length / 2)];
}

/** Where a place in `NAMES` is, or a point half-way along a trail or road. */
export function samplePosition(name: string): Position {
  for (const area of SAMPLE_AREAS) {
    const isNamed = ([role]: [string, unknown]): boolean => area.name(role as Role) === name;
    const spot = Object.entries(SPOTS).find(isNamed);
    if (spot) return area.position(spot[1]);
    const route = Object.entries(ROUTES).find(isNamed);
    if (route) return area.position(middleOf(route[1]));
  }
  throw new Error(`The sample has no place or trail named "${name}"`);
}
