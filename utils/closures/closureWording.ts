import type { ClosedTo, Closure, ClosureType } from '@/common/closure';
import { DAY_MS } from '@/common/time';
import type { Tone } from '@/constants/colors/types';
import {
  ageMsOf,
  calendarDaysUntil,
  formatAgo,
  formatDay,
  formatTime,
  formatWeekday,
  isMidnight,
  justBefore,
} from '@/utils/format/dates';
import { joinFacts } from '@/utils/format/phrases';
import type { ClosureStatus } from './closureStatus';

export const CLOSED_LABELS: Record<ClosureType, string> = {
  emergency: 'Closed (emergency)',
  seasonal: 'Closed (seasonal)',
};

export const CLOSED_TO_LABELS: Record<ClosedTo, string> = {
  everyone: 'Closed to everyone',
  motorized: 'Closed to motor vehicles, snowmobiles included',
  wheeled_vehicles: 'Closed to wheeled vehicles',
};

const DAYS_IN_WEEK = 7;

/** A status in the few words that fit a row. */
export function shortStatus(
  { inForce, upcoming }: ClosureStatus,
  now: Date,
  timeZone?: string,
): { label: string; tone: Tone } {
  if (inForce.length > 0) return { label: 'Closed', tone: 'closed' };
  if (upcoming.length > 0)
    return { label: closesLabel(upcoming[0], now, timeZone), tone: 'caution' };
  return { label: 'Open', tone: 'open' };
}

/** Whom a closure shuts out and, in an emergency, why. */
export function describeClosure({ type, closedTo, reason }: Closure): string {
  return joinFacts([CLOSED_TO_LABELS[closedTo], type === 'emergency' && reason]);
}

/** "Closes today", "Closes Saturday" or, where the weekday would be today's, "Closes Jan 14". */
export function closesLabel({ startsAt }: Closure, now: Date, timeZone?: string): string {
  const daysAway = calendarDaysUntil(startsAt, now, timeZone);
  if (daysAway === 0) return 'Closes today';
  if (daysAway < DAYS_IN_WEEK) return `Closes ${formatWeekday(startsAt, timeZone)}`;
  return `Closes ${formatDay(startsAt, now, timeZone)}`;
}

/** "Since Jan 5, until further notice" or "From Dec 1, through Mar 31", in the place's own zone. */
export function closurePeriod(closure: Closure, now: Date, timeZone?: string): string {
  const { startsAt, endsAt, isUndated } = closure;
  if (isUndated) return 'No start or end date listed';

  function moment(instant: string): string {
    const day = formatDay(instant, now, timeZone);
    return isMidnight(instant, timeZone) ? day : `${day} at ${formatTime(instant, timeZone)}`;
  }

  const start = `${new Date(startsAt) > now ? 'From' : 'Since'} ${moment(startsAt)}`;
  if (endsAt === null) return `${start}, until further notice`;
  if (!isMidnight(endsAt, timeZone)) return `${start}, until ${moment(endsAt)}`;
  return `${start}, through ${formatDay(justBefore(endsAt), now, timeZone)}`;
}

/** When closures were last checked. After a day that is no longer fresh enough to rely on. */
export function lastChecked(
  checkedAt: Date | string | null,
  now: Date,
  subject = 'Closures',
): { text: string; isStale: boolean } {
  if (checkedAt === null) return { text: `${subject} not checked yet`, isStale: true };
  const ageMs = ageMsOf(checkedAt, now);
  const isStale = ageMs === null || ageMs > DAY_MS;
  return { text: `${subject} checked ${formatAgo(checkedAt, now)}`, isStale };
}

/** An order's reason starts with its name, which need not be said again under that name. */
export function reasonUnderName({ reason, name }: Closure): string {
  const prefix = `${name}: `;
  return reason.startsWith(prefix) ? reason.slice(prefix.length) : reason;
}

/** The name of what these closures close, for when its feature is not on the phone. */
export function nameOfClosed(closures: Closure[]): string {
  return closures.find((closure) => closure.name)?.name ?? 'Closure';
}
