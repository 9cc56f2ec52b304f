import type { FeatureEvent } from '@/common/feature';
import { groupBy } from '@/common/groupBy';
import type { Activity } from '@/common/vocabulary';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import { calendarDaysUntil, formatInstant, formatWeekday } from '@/utils/format/dates';

export type EventSummary = FeatureSummary & { event: FeatureEvent };

type EventSection = { title: string; data: EventSummary[] };

/** A weekday's name is clear only within one week. */
const DAYS_WITH_OWN_HEADING = 7;

function headingOf({ event: { startsAt }, timeZone }: EventSummary, now: Date): string {
  if (new Date(startsAt) <= now) return 'Happening now';

  const daysAway = calendarDaysUntil(startsAt, now, timeZone);
  if (daysAway === 0) return 'Today';
  if (daysAway === 1) return 'Tomorrow';
  if (daysAway < DAYS_WITH_OWN_HEADING) return formatWeekday(startsAt, timeZone);

  const monthOf = (instant: Date | string): string =>
    formatInstant(instant, { month: 'long', year: 'numeric', timeZone });
  return monthOf(startsAt) === monthOf(now) ? 'Later this month' : monthOf(startsAt);
}

/** Upcoming events that have any of the chosen sports, under a heading for their day or month. */
export function eventSections(
  events: EventSummary[],
  chosen: Activity[],
  now: Date,
): EventSection[] {
  const matches = events.filter(
    ({ activities }) => chosen.length === 0 || chosen.some((sport) => activities.includes(sport)),
  );
  const byHeading = groupBy(matches, (event) => headingOf(event, now));
  return [...byHeading].map(([title, data]) => ({ title, data }));
}
