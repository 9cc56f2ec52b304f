import { DateTime } from 'luxon';
import { type MonthDay, monthDayOf } from './seasonDates';

/**
 * Counted from the first of this month, so that a phone still holds a full year just before the
 * next monthly import, and so that the hourly runs between imports add nothing.
 */
const MONTHS_AHEAD = 14;

/** From one local midnight to another. The end is exclusive. */
export type Span = { start: DateTime; end: DateTime };

/**
 * The runs of closed days that have not ended, for a year ahead. A way that is never open has no
 * run that ends, and so none here.
 */
export function closedSpans(isClosedOn: (day: MonthDay) => boolean, now: DateTime): Span[] {
  // The calendar is walked in UTC, where a step is far cheaper than in a zone.
  const today = DateTime.utc(now.year, now.month, now.day);
  const horizon = today.startOf('month').plus({ months: MONTHS_AHEAD });
  const lastPossibleEnd = horizon.plus({ years: 1 });
  const localMidnight = (day: DateTime): DateTime => day.setZone(now.zone, { keepLocalTime: true });

  const spans: Span[] = [];
  let start: DateTime | null = null;
  for (let day = today.minus({ years: 1 }); day <= lastPossibleEnd; day = day.plus({ days: 1 })) {
    if (isClosedOn(monthDayOf(day))) {
      start ??= day;
    } else if (start) {
      spans.push({ start, end: day });
      start = null;
    }
  }
  return spans
    .filter((span) => span.end > today && span.start < horizon)
    .map((span) => ({ start: localMidnight(span.start), end: localMidnight(span.end) }));
}
