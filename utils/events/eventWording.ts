import type { FeatureEvent } from '@/common/feature';
import {
  calendarDaysUntil,
  formatDay,
  formatInstant,
  formatTime,
  isMidnight,
  justBefore,
} from '@/utils/format/dates';

/** "Sat, Jan 16, 9:00 am – 1:00 pm PST", or the days alone for an event that has no hours. */
export function formatEventTime(
  { startsAt, endsAt }: FeatureEvent,
  now: Date,
  timeZone: string,
): string {
  const dayOf = (instant: Date | string): string =>
    `${formatInstant(instant, { weekday: 'short', timeZone })}, ${formatDay(instant, now, timeZone)}`;
  const [startTime, endTime] = [formatTime(startsAt, timeZone), formatTime(endsAt, timeZone)];

  // The end is exclusive, so an event that ends at midnight does not reach the next day.
  const lastMoment = justBefore(endsAt);
  const isOneDay = calendarDaysUntil(lastMoment, new Date(startsAt), timeZone) === 0;

  if (isMidnight(startsAt, timeZone) && isMidnight(endsAt, timeZone)) {
    return isOneDay ? dayOf(startsAt) : `${dayOf(startsAt)} – ${dayOf(lastMoment)}`;
  }
  const end = isOneDay ? endTime : `${dayOf(endsAt)}, ${endTime}`;
  return `${dayOf(startsAt)}, ${startTime} – ${end} ${zoneName(endsAt, timeZone)}`;
}

/** "PST". The three states have two zones, so a time always names its own. */
function zoneName(instant: string, timeZone: string): string | undefined {
  return formatInstant(instant, { hour: 'numeric', timeZoneName: 'short', timeZone })
    .split(/\s/)
    .at(-1);
}
