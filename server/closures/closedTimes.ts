import type { DateTime } from 'luxon';
import type { Closure } from '@/common/closure';
import type { Season } from '@/server/improve/draft';
import { closedSpans, type Span } from './closedSpans';
import { EVERY_MONTH_DAY, isInPeriod, type MonthDay, readPeriods } from './seasonDates';

/** A seasonal closure before it is given to a feature. `key` tells it from the feature's others. */
export type ClosedTime = Pick<
  Closure,
  'reason' | 'startsAt' | 'endsAt' | 'isUndated' | 'closedTo'
> & {
  key: string;
};

type Dates = Omit<ClosedTime, 'closedTo'>;

const UNKNOWN_SEASON =
  'Open part of the year, on dates not listed, so it may be open now. Ask the ranger district.';

function datesOf({ start, end }: Span): Dates {
  const [firstDay, lastDay] = [start, end.minus({ days: 1 })].map((day) =>
    day.toFormat('MMM d', { locale: 'en-US' }),
  );
  return {
    key: start.toFormat('yyyy-MM-dd', { locale: 'en-US' }),
    reason: `Closed each year from ${firstDay} through ${lastDay}`,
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
  return { key: `${key}-${now.year}`, reason, startsAt, endsAt: null, isUndated: true };
}

function closedDates({ dates, datesAre }: Season, now: DateTime): Dates[] {
  const periods = readPeriods(dates ?? '');
  // A season that cannot be read is never taken as open.
  if (!periods) return [untilFurtherNotice('undated', UNKNOWN_SEASON, now)];

  const isClosedOn = (day: MonthDay): boolean => {
    const isListed = periods.some((period) => isInPeriod(day, period));
    return datesAre === 'closed' ? isListed : !isListed;
  };
  if (EVERY_MONTH_DAY.every(isClosedOn)) {
    return [untilFurtherNotice('all-year', 'Closed all year', now)];
  }
  return closedSpans(isClosedOn, now).map(datesOf);
}

/** When a way with this season is closed, and to whom. `now` is in the way's own zone. */
export function closedTimes(season: Season, now: DateTime): ClosedTime[] {
  const { closedTo } = season;
  return closedDates(season, now).map((dates) => ({
    ...dates,
    closedTo,
    key: `${closedTo}.${dates.key}`,
  }));
}
