import { EVERY_DAY } from '@/common/vocabulary';
import { InputError } from '@/server/inputError';
import { splitList } from './choices';

const DAY_NAMES = [
  'sundays',
  'mondays',
  'tuesdays',
  'wednesdays',
  'thursdays',
  'fridays',
  'saturdays',
];
const NAMED_SPANS = new Map([
  ['daily', 'sun-sat'],
  ['all', 'sun-sat'],
  ['every day', 'sun-sat'],
  ['everyday', 'sun-sat'],
  ['weekdays', 'mon-fri'],
  ['weekends', 'sat-sun'],
]);
const THROUGH = / ?[-–] ?| to | through /;

/** Reads "Thu-Mon", "Sat; Sun", "daily" or "0,6", where 0 is Sunday. */
export function parseDays(text: string): number[] {
  const spans = splitList(text.toLowerCase().replace(/ (and|&) |\//g, ','));
  const days = spans.flatMap((span) => daysIn(NAMED_SPANS.get(span) ?? span));
  return EVERY_DAY.filter((day) => days.includes(day));
}

function daysIn(span: string): number[] {
  const [first, last = first, ...more] = span.split(THROUGH).map(parseDay);
  if (more.length > 0)
    throw new InputError(`"${span}" has more than two ends. List days with commas.`);
  const crossesSunday = last < first;
  return EVERY_DAY.filter((day) =>
    crossesSunday ? day >= first || day <= last : day >= first && day <= last,
  );
}

function parseDay(text: string): number {
  if (/^[0-6]$/.test(text)) return Number(text);
  const start = text.replace(/\.$/, '');
  const days = EVERY_DAY.filter((day) => DAY_NAMES[day].startsWith(start));
  if (days.length !== 1)
    throw new InputError(`"${text}" is not a day such as Sat, or 0 (Sunday) to 6`);
  return days[0];
}
