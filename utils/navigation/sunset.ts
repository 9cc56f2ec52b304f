import { getTimes } from 'suncalc';
import type { Position } from '@/common/geometry';
import { formatTime } from '@/utils/format/dates';

/** Today's sunset over a level horizon, by the phone's own clock, to be read against its time. */
export function formatSunset([lon, lat]: Position, now: Date): string {
  const { sunset } = getTimes(now, lat, lon);
  return sunset ? formatTime(sunset) : '—';
}
