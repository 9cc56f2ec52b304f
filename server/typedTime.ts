import { type Component, type ParsedResult, strict as chrono } from 'chrono-node';
import { DateTime, FixedOffsetZone } from 'luxon';
import { InputError } from './inputError';

type TypedTime = {
  /** The start of the day when no time was typed. */
  time: DateTime<true>;
  hasTimeOfDay: boolean;
};

/** "16/01/2027" and "05.01.2027" put the day first, so their neighbours cannot be trusted either. */
const DAY_FIRST = /^((1[3-9]|[23]\d)[/-]\d|\d\d?\.\d)/;
const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*/i;

/** A date as people in the US type it, with or without a time. It is local unless it has an offset. */
export function parseTypedTime(typed: string, zone: string): TypedTime {
  const text = typed.replace(/\s+/g, ' ').trim();
  if (DAY_FIRST.test(text))
    throw new InputError(`"${text}" must have the month first, as in 1/16/2027`);
  const found = chrono.parse(text).find((result) => isWholeDate(result, text))?.start;
  const offsetMinutes = found?.isCertain('timezoneOffset') ? found.get('timezoneOffset') : null;
  const part = (name: Component): number => (found?.isCertain(name) && found.get(name)) || 0;
  const time = DateTime.fromObject(
    {
      year: part('year'),
      month: part('month'),
      day: part('day'),
      hour: part('hour'),
      minute: part('minute'),
      second: part('second'),
    },
    { zone: offsetMinutes === null ? zone : FixedOffsetZone.instance(offsetMinutes) },
  );
  if (!found || !time.isValid) {
    throw new InputError(`"${text}" is not a date such as 1/16/2027 9:00 AM or 2027-01-16 09:00`);
  }
  return { time, hasTimeOfDay: found.isCertain('hour') };
}

/** The parser finds dates within any text, and guesses a missing year. Neither will do here. */
function isWholeDate(result: ParsedResult, text: string): boolean {
  const leftOver = text.replace(result.text, '').replace(WEEKDAY, '');
  return !/\w/.test(leftOver) && !result.end && result.start.isCertain('year');
}
