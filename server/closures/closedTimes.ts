import type { DateTime } from 'luxon';
import type { Closure } from '@/common/closure';
import { groupBy } from '@/common/groupBy';
import type { Season } from '@/server/improve/draft';
import { closedSpans, type Span } from './closedSpans';
import { isInPeriod, type MonthDay, monthDayOf, readPeriods } from './seasonDates';

/** A seasonal closure before it is given to a feature. `key` tells it from the feature's others. */
export type ClosedTime = Pick<Closure, 'reason' | 'startsAt' | 'endsAt' | 'closedTo'> & {
  key: string;
};

type Dates = Omit<ClosedTime, 'closedTo'>;

const UNKNOWN_SEASON = 'Open only part of the year, on dates not listed. Ask the ranger district.';

export function isReadable({ dates }: Season): boolean {
  return dates !== null && readPeriods(dates) !== null;
}

/** A way whose stretches have different seasons is closed while any of them is. */
function closedDayTest(seasons: Season[]): (day: MonthDay) => boolean {
  const read = seasons.map(({ dates, datesAre }) => ({
    datesAre,
    periods: readPeriods(dates ?? ''),
  }));
  return (day) =>
    read.some(({ datesAre, periods }) => {
      if (!periods) return false;
      const isListed = periods.some((period) => isInPeriod(day, period));
      return datesAre === 'closed' ? isListed : !isListed;
    });
}

function datesOf({ start, end }: Span, seasons: Season[]): Dates {
  const [firstDay, lastDay] = [start, end.minus({ days: 1 })].map((day) =>
    day.toFormat('MMM d', { locale: 'en-US' }),
  );
  const extent = seasons.length > 1 ? 'All or part is closed' : 'Closed';
  return {
    key: start.toFormat('yyyy-MM-dd', { locale: 'en-US' }),
    reason: `${extent} each year from ${firstDay} through ${lastDay}`,
    startsAt: start.toJSDate().toISOString(),
    endsAt: end.toJSDate().toISOString(),
  };
}

/**
 * It has no real start. New Year's Day stands in, because every import that year agrees on it. Each
 * year has its own, so that lifting it once does not open the way for good.
 */
function untilFurtherNotice(key: string, reason: string, now: DateTime): Dates {
  const startsAt = now.startOf('year').toJSDate().toISOString();
  return { key: `${key}-${now.year}`, reason, startsAt, endsAt: null };
}

function closedDates(seasons: Season[], now: DateTime): Dates[] {
  const isClosedOn = closedDayTest(seasons);
  const dates = closedSpans(isClosedOn, now).map((span) => datesOf(span, seasons));
  if (dates.length === 0 && isClosedOn(monthDayOf(now))) {
    return [untilFurtherNotice('all-year', 'Closed all year', now)];
  }
  // A season that cannot be read is never taken as open.
  if (!seasons.every(isReadable)) dates.push(untilFurtherNotice('undated', UNKNOWN_SEASON, now));
  return dates;
}

/** When a way with these seasons is closed, and to whom. `now` is in the way's own zone. */
export function closedTimes(seasons: Season[], now: DateTime): ClosedTime[] {
  return [...groupBy(seasons, (season) => season.closedTo)].flatMap(([closedTo, group]) =>
    closedDates(group, now).map((dates) => ({
      ...dates,
      closedTo,
      key: `${closedTo}.${dates.key}`,
    })),
  );
}
