import { CLOSED_TO, type Closure, isInForce } from '@/common/closure';
import { DAY_MS } from '@/common/time';

/** A trip is planned about a week ahead. */
export const NOTICE_MS = 7 * DAY_MS;

export type ClosureStatus = {
  /** The strictest first: that one gives the status. With none, the feature is open. */
  inForce: Closure[];
  /** Those that start within a week, the soonest first. */
  upcoming: Closure[];
};

/** What one feature's closures mean at a moment. */
export function closureStatus(closures: Closure[], now: Date): ClosureStatus {
  return {
    inForce: closures.filter((closure) => isInForce(closure, now)).sort(strictestFirst),
    upcoming: closures.filter((closure) => startsSoon(closure, now)).sort(soonestFirst),
  };
}

function startsSoon(closure: Closure, now: Date): boolean {
  const start = new Date(closure.startsAt);
  const waitMs = start.getTime() - now.getTime();
  // One that was called off ends before it starts, and so is never in force.
  return waitMs > 0 && waitMs <= NOTICE_MS && isInForce(closure, start);
}

/** An emergency overrides a season. Then comes the one that shuts out more, then the longer one. */
function strictestFirst(a: Closure, b: Closure): number {
  if (a.type !== b.type) return a.type === 'emergency' ? -1 : 1;
  if (a.closedTo !== b.closedTo)
    return CLOSED_TO.indexOf(a.closedTo) - CLOSED_TO.indexOf(b.closedTo);
  return endMs(b) - endMs(a);
}

function soonestFirst(a: Closure, b: Closure): number {
  return Date.parse(a.startsAt) - Date.parse(b.startsAt);
}

function endMs({ endsAt }: Closure): number {
  return endsAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(endsAt);
}
