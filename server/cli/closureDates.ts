import { DateTime } from 'luxon';
import { InputError } from '@/server/inputError';
import { parseTypedTime } from '@/server/typedTime';
import { describeDates } from './describeDates';

type TypedDates = { starts?: string; ends?: string };
type ClosureDates = { startsAt: Date; endsAt: Date | null };

function parse(typed: string, now: DateTime): { time: DateTime; hasTimeOfDay: boolean } {
  switch (typed.trim().toLowerCase()) {
    case 'now':
      return { time: now, hasTimeOfDay: true };
    case 'today':
      return { time: now.startOf('day'), hasTimeOfDay: false };
    case 'tomorrow':
      return { time: now.startOf('day').plus({ days: 1 }), hasTimeOfDay: false };
    default:
      return parseTypedTime(typed, now.zone.name);
  }
}

/** "Closed through March 31" ends at the midnight that starts April 1. */
function parseEnd(typed: string, now: DateTime): DateTime {
  const { time, hasTimeOfDay } = parse(typed, now);
  return hasTimeOfDay ? time : time.plus({ days: 1 });
}

/** Reads `--starts` and `--ends` in the zone of the place that is closed. */
export function closureDates(
  { starts = 'now', ends }: TypedDates,
  zone: string,
  now: Date,
): ClosureDates {
  const localNow = DateTime.fromJSDate(now, { zone });
  const dates = {
    startsAt: parse(starts, localNow).time.toJSDate(),
    endsAt: ends === undefined ? null : parseEnd(ends, localNow).toJSDate(),
  };
  if (dates.endsAt !== null && dates.endsAt <= dates.startsAt) {
    throw new InputError(
      `A closure must end after it starts, not run ${describeDates(dates, zone)}.`,
    );
  }
  return dates;
}
