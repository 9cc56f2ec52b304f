import type { DateTime } from 'luxon';
import type { PointGeometry } from '@/common/geometry';
import { EVERY_DAY } from '@/common/vocabulary';
import { withTypedFields } from '@/server/improve/curated/withTypedFields';
import { type Draft, newDraft } from '@/server/improve/draft';
import { timeZoneAt } from '@/server/timeZoneAt';
import { parseTypedTime } from '@/server/typedTime';
import type { SheetRow } from './SheetRow';
import { parseId, requiredPosition } from './cells';
import { FIELD_COLUMNS, typedFields } from './typedFields';

export const EVENT_COLUMNS = [
  'id',
  'starts',
  'ends',
  'organizer',
  'latitude',
  'longitude',
  ...FIELD_COLUMNS,
];

const TIME_ALONE = /^\d\d?((:\d\d){1,2}|(:\d\d){0,2} ?[ap]\.?m\.?)$/i;

/** A row of events.csv. Its id gets a prefix, so that both sheets can number their rows from 1. */
export function toEvent(row: SheetRow): Draft<PointGeometry> {
  const id = row.required('id', parseId).replace(/^(event-)?/, 'event-');
  const geometry: PointGeometry = { type: 'Point', coordinates: requiredPosition(row) };
  const zone = timeZoneAt(geometry);
  const starts = row.required('starts', (text) => parseTypedTime(text, zone).time);
  const ends = row.optional('ends', (text) => parseEnd(text, starts, zone)) ?? endOfDay(starts);
  if (ends <= starts) throw row.fault('ends', 'must be after the start');

  const organizer = row.optional('organizer', String) ?? '';
  const event = newDraft({
    id,
    kind: 'event',
    name: row.required('name', String),
    geometry,
    source: 'curated',
    daysOpen: weekdaysFrom(starts.setZone(zone), ends),
    event: {
      featureId: id,
      startsAt: starts.toUTC().toISO(),
      endsAt: ends.toUTC().toISO(),
      organizer,
    },
  });
  return withTypedFields(event, typedFields(row));
}

/** A time alone is on the day of the start, and a date alone takes in the whole of that day. */
function parseEnd(text: string, starts: DateTime<true>, zone: string): DateTime<true> {
  const dated = TIME_ALONE.test(text) ? `${starts.toISODate()} ${text}` : text;
  const { time, hasTimeOfDay } = parseTypedTime(dated, zone);
  return hasTimeOfDay ? time : endOfDay(time);
}

function endOfDay(time: DateTime<true>): DateTime<true> {
  return time.startOf('day').plus({ days: 1 });
}

function weekdaysFrom(starts: DateTime, ends: DateTime): number[] {
  const firstWeek = EVERY_DAY.map((days) => starts.startOf('day').plus({ days }));
  // Luxon numbers Sunday 7.
  const weekdays = firstWeek.filter((day) => day < ends).map((day) => day.weekday % 7);
  return EVERY_DAY.filter((day) => weekdays.includes(day));
}
