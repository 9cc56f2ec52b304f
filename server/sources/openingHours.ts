import OpeningHours from 'opening_hours';
import { EVERY_DAY } from '@/common/vocabulary';

/** February 1, 2026 is a Sunday, and starts a midwinter week with no holiday in it. */
const startOfDay = (day: number): Date => new Date(2026, 1, 1 + day);

/** The library needs a place to read "PH off". Only its country matters in that week. */
const NORTHWEST = { lat: 45.5, lon: -120, address: { country_code: 'us', state: 'Oregon' } };

/** The days of a winter week that OpenStreetMap's `opening_hours` has open. Null when unreadable. */
export function daysOpenIn(openingHours: string): number[] | null {
  try {
    const hours = new OpeningHours(openingHours, NORTHWEST);
    return EVERY_DAY.filter((day) => isOpenOn(hours, day));
  } catch {
    return null;
  }
}

/** A bar that shuts at two on Sunday morning is not open on Sundays. */
const FIRST_HOUR = 5;

function isOpenOn(hours: OpeningHours, day: number): boolean {
  const morning = startOfDay(day);
  morning.setHours(FIRST_HOUR);
  const [openMs] = hours.getOpenDuration(morning, startOfDay(day + 1));
  return openMs > 0;
}
