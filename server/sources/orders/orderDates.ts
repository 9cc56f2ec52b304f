import { DateTime } from 'luxon';
import type { Order } from '@/server/closures/order';
import type { OrderRow } from './orderFormat';

export type OrderDates = Pick<Order, 'startsAt' | 'endsAt'>;

/** The Forest Service writes a bare day as noon UTC, and other tools write it as midnight. */
const TIMES_THAT_MEAN_A_DAY = ['12:00:00.000Z', '00:00:00.000Z'];

/** Epoch milliseconds as ArcGIS gives them, or the ISO text that a converter makes of them. */
function parse(text: string): DateTime {
  if (/^\d{11,13}$/.test(text)) return DateTime.fromMillis(Number(text), { zone: 'utc' });
  return DateTime.fromISO(text, { zone: 'utc' });
}

/** A bare day becomes the local midnight that starts it, or that starts the day `daysLater`. */
function toInstant(text: string | null, timeZone: string, daysLater = 0): Date | null {
  const date = parse(text ?? '');
  if (!date.isValid) return null;
  const local = date.setZone(timeZone);
  // A date picker saves a bare day as the midnight that starts it where the typist sits.
  if (local.equals(local.startOf('day'))) return local.plus({ days: daysLater }).toJSDate();
  if (!TIMES_THAT_MEAN_A_DAY.includes(date.toISOTime() ?? '')) return date.toJSDate();
  const day = date.startOf('day').plus({ days: daysLater });
  return day.setZone(timeZone, { keepLocalTime: true }).toJSDate();
}

export function unreadableDates({ starts, ends, rescinded }: OrderRow): string[] {
  const given = [starts, ends, rescinded].filter((text) => text !== null);
  return given.filter((text) => !parse(text).isValid);
}

/** An order runs through its last day. A date that cannot be read sets no limit. */
export function orderDates(row: OrderRow, timeZone: string): OrderDates {
  const expires = toInstant(row.ends, timeZone, 1);
  const rescinded = toInstant(row.rescinded, timeZone);
  const wasCutShort = rescinded !== null && (expires === null || rescinded < expires);
  return { startsAt: toInstant(row.starts, timeZone), endsAt: wasCutShort ? rescinded : expires };
}
