import type { DateTime } from 'luxon';
import { EVERY_MONTH_DAY, type MonthDay } from './seasonDates';

/**
 * Counted from the first of this month, so that a phone still holds a full year just before the
 * next monthly import, and so that the hourly runs within a month add nothing.
 */
const MONTHS_AHEAD = 14;

/** From one local midnight to another. The end is exclusive. */
export type Span = { start: DateTime; end: DateTime };

/** In a year that has no February 29, this gives March 1 for it. */
function midnightOf(monthDay: MonthDay, newYear: DateTime): DateTime {
  const [month, day] = monthDay.split('/').map(Number);
  return newYear.plus({ months: month - 1, days: day - 1 });
}

/**
 * The runs of closed days that have not ended, for a year ahead. A way that is never open has no
 * run that starts or ends, and so none here.
 */
export function closedSpans(isClosedOn: (day: MonthDay) => boolean, now: DateTime): Span[] {
  const horizon = now.startOf('month').plus({ months: MONTHS_AHEAD });
  const closed = EVERY_MONTH_DAY.map(isClosedOn);
  const turningDays = EVERY_MONTH_DAY.filter(
    (_day, index) => closed[index] !== closed.at(index - 1),
  );

  const spans: Span[] = [];
  let start: DateTime | null = null;
  for (let year = now.year - 1; year <= horizon.year + 1; year++) {
    const newYear = now.startOf('year').set({ year });
    for (const day of turningDays) {
      if (isClosedOn(day)) start = midnightOf(day, newYear);
      else if (start) spans.push({ start, end: midnightOf(day, newYear) });
    }
  }
  return spans.filter((span) => span.start < span.end && span.end > now && span.start < horizon);
}
