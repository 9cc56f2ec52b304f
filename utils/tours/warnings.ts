import type { Closure } from '@/common/closure';
import { type Geometry, isArea } from '@/common/geometry';
import type { Activity, Subkind } from '@/common/vocabulary';
import { closureStatus } from '@/utils/closures/closureStatus';
import { Boundary } from '@/utils/routing/Boundary';
import type { Leg } from '@/utils/routing/leg';
import { closuresThatStop, isBannedInWilderness } from '@/utils/routing/sportRules';
import type { Tour } from './tour';

/** The gravest first. `vehicles` is a closure that does not shut the tour's sport out. */
export const WARNING_TYPES = ['closed', 'wilderness', 'closing', 'vehicles'] as const;
export type WarningType = (typeof WARNING_TYPES)[number];

/** A feature, or the area of a closure order, that may stand in a route's way. */
export type Obstacle = {
  id: string;
  name: string;
  subkind?: Subkind;
  timeZone?: string;
  geometry: Geometry;
  closures: Closure[];
};

export type RouteWarning = Pick<Obstacle, 'id' | 'name' | 'timeZone'> & {
  type: WarningType;
  noun: 'trail' | 'road' | 'area' | 'place';
  /** Null for Wilderness, which is a rule and no closure. */
  closure: Closure | null;
};

/** What someone should be told of an obstacle that their route touches. */
export function warningsAbout(
  obstacle: Obstacle,
  { legs, sport }: Pick<Tour, 'legs' | 'sport'>,
  now: Date,
): RouteWarning[] {
  const { id, name, timeZone, subkind, closures } = obstacle;
  const subject = { id, name, timeZone, noun: nounOf(obstacle) };
  const warnings: RouteWarning[] = [];

  const gravest = gravestClosure(closures, sport, now);
  if (gravest) warnings.push({ ...subject, ...gravest });
  if (subkind === 'wilderness' && isBannedInWilderness(sport) && entersWilderness(legs, obstacle)) {
    warnings.push({ ...subject, type: 'wilderness', closure: null });
  }
  return warnings;
}

/** Many a road runs along a Wilderness, or through it in a corridor that the outline does not show. */
function entersWilderness(legs: Leg[], { geometry }: Obstacle): boolean {
  if (!isArea(geometry)) return false;
  const boundary = new Boundary(geometry);
  return legs
    .flat()
    .some(({ trail, line }) => !trail?.isKnownOutsideWilderness && boundary.holdsPartOf(line));
}

function gravestClosure(
  closures: Closure[],
  sport: Activity,
  now: Date,
): { type: WarningType; closure: Closure } | null {
  const { inForce, upcoming } = closureStatus(closures, now);
  const stopsSport = ({ closedTo }: Closure): boolean => closuresThatStop(sport).includes(closedTo);

  const closed = inForce.find(stopsSport);
  if (closed) return { type: 'closed', closure: closed };
  const closing = upcoming.find(stopsSport);
  if (closing) return { type: 'closing', closure: closing };
  const other = inForce.at(0) ?? upcoming.at(0);
  return other ? { type: 'vehicles', closure: other } : null;
}

function nounOf({ geometry, subkind }: Obstacle): RouteWarning['noun'] {
  if (geometry.type === 'Point') return 'place';
  if (isArea(geometry)) return 'area';
  return subkind === 'road' ? 'road' : 'trail';
}

/** Whether it may keep the user from going. The rest is only good to know. */
export function isGrave({ type }: RouteWarning): boolean {
  return type !== 'vehicles';
}

/** An order drawn along a trail, or at a place, says nothing that the trail or place does not. */
export function withoutRepeatedOrders(warnings: RouteWarning[]): RouteWarning[] {
  const isToldByAnother = ({ id }: RouteWarning): boolean =>
    warnings.some((other) => other.id !== id && other.closure?.orderId === id);
  return warnings.filter((warning) => warning.noun === 'area' || !isToldByAnother(warning));
}
