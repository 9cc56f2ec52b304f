import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/common/time';

type Instant = Date | string;

/** The time on screen moves only on the minute, and phones correct their clocks by a little. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/** A formatter is slow to make on the phone, so each is made once. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** With no `timeZone` among the options, it is the phone's own. */
export function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', options);
  // A formatter keeps the zone that it was made in, and the phone's changes on a drive to Idaho.
  if (options.timeZone !== undefined) formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** "Jan 5", with the year when it is not this one. */
export function formatDay(instant: Instant, now: Date, timeZone?: string): string {
  const yearOf = (moment: Instant): string => formatInstant(moment, { year: 'numeric', timeZone });
  const year = yearOf(instant) === yearOf(now) ? undefined : 'numeric';
  return formatInstant(instant, { month: 'short', day: 'numeric', year, timeZone });
}

/** "Saturday". */
export function formatWeekday(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { weekday: 'long', timeZone });
}

/** "4:44 pm". */
export function formatTime(instant: Instant, timeZone?: string): string {
  const time = formatInstant(instant, { hour: 'numeric', minute: '2-digit', timeZone });
  // Some systems put a narrow space before "PM", and Barlow has none.
  return time.replace(/\s/, ' ').toLowerCase();
}

export function isMidnight(instant: Instant, timeZone?: string): boolean {
  return formatTime(instant, timeZone) === '12:00 am';
}

/** The last moment of a period, whose end is exclusive. */
export function justBefore(end: Instant): Date {
  return new Date(new Date(end).getTime() - 1);
}

/** How many midnights in the zone lie between now and the instant: 0 today, 1 tomorrow. */
export function calendarDaysUntil(instant: Instant, now: Date, timeZone?: string): number {
  const dayNumber = (moment: Instant): number => {
    const date = formatInstant(moment, {
      month: 'numeric',
      day: 'numeric',
      year: 'numeric',
      timeZone,
    });
    const [month, day, year] = date.split('/').map(Number);
    return Date.UTC(year, month - 1, day) / DAY_MS;
  };
  return dayNumber(instant) - dayNumber(now);
}

/** How long ago something happened. Null if it lies ahead, which shows that the clock was changed. */
export function ageMsOf(instant: Instant, now: Date): number | null {
  const ageMs = now.getTime() - new Date(instant).getTime();
  return ageMs < -CLOCK_SLACK_MS ? null : ageMs;
}

/** "just now", "5 min ago", "14 h ago" or "3 days ago". */
export function formatAgo(instant: Instant, now: Date): string {
  const elapsedMs = ageMsOf(instant, now);
  if (elapsedMs === null) return 'at an unknown time';
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < 2 * DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${Math.floor(elapsedMs / DAY_MS)} days ago`;
}
