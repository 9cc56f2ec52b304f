import { DateTime } from 'luxon';

type Dates = { startsAt: Date | string; endsAt: Date | string | null };

function localTime(instant: Date | string, zone: string): string {
  const date = DateTime.fromJSDate(new Date(instant), { zone });
  return date.toFormat('yyyy-MM-dd HH:mm ZZZZ', { locale: 'en-US' });
}

/** Such as "from 2027-01-05 08:00 PST until further notice". */
export function describeDates({ startsAt, endsAt }: Dates, timeZone: string): string {
  const end = endsAt === null ? 'further notice' : localTime(endsAt, timeZone);
  return `from ${localTime(startsAt, timeZone)} until ${end}`;
}
