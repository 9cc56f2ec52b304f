import { DateTime } from 'luxon';

/** A day of any year, as "04/01". Written so, days compare as text. */
export type MonthDay = string;

/** Both days are inside the period. It runs over New Year when `last` comes before `first`. */
type Period = { first: MonthDay; last: MonthDay };

/** So that February 29 is a day. */
const LEAP_YEAR = 2024;
const LONGEST_MONTH_DAYS = 31;

const PERIOD = /(\d{1,2})\/(\d{1,2})\s*(?:[-–—]|to|through|thru)\s*(\d{1,2})\/(\d{1,2})/gi;
const ONLY_SEPARATORS = /^(?:[\s,;&.]|and)*$/i;
const ALL_YEAR = /^(?:year[ -]?(?:long|round)|all year)$/i;

function monthDayOf(date: DateTime): MonthDay {
  return date.toFormat('MM/dd', { locale: 'en-US' });
}

export const EVERY_MONTH_DAY: MonthDay[] = Array.from({ length: 366 }, (_day, days) =>
  monthDayOf(DateTime.utc(LEAP_YEAR).plus({ days })),
);

function toMonthDay(month: number, day: number): MonthDay | null {
  const firstOfMonth = DateTime.utc(LEAP_YEAR, month);
  if (!firstOfMonth.isValid || day < 1 || day > LONGEST_MONTH_DAYS) return null;
  // Records say "11/31" for the end of November.
  return monthDayOf(firstOfMonth.set({ day: Math.min(day, firstOfMonth.daysInMonth) }));
}

/** Reads dates such as "04/01-09/27,10/14-11/30". Null unless every part of them can be read. */
export function readPeriods(dates: string): Period[] | null {
  if (ALL_YEAR.test(dates.trim())) return [{ first: '01/01', last: '12/31' }];
  if (!ONLY_SEPARATORS.test(dates.replace(PERIOD, ''))) return null;

  const periods: Period[] = [];
  for (const match of dates.matchAll(PERIOD)) {
    const [firstMonth, firstDay, lastMonth, lastDay] = match.slice(1).map(Number);
    const first = toMonthDay(firstMonth, firstDay);
    const last = toMonthDay(lastMonth, lastDay);
    if (!first || !last) return null;
    periods.push({ first, last });
  }
  return periods.length > 0 ? periods : null;
}

export function isInPeriod(day: MonthDay, { first, last }: Period): boolean {
  if (first <= last) return first <= day && day <= last;
  return first <= day || day <= last;
}
