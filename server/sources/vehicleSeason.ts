import type { Season } from '@/server/improve/draft';
import { type SourceRow, textField } from './rows';

/** Largest first: the first vehicle that is kept out for part of the year gives the season. */
const VEHICLES = ['passengervehicle', 'highclearancevehicle', 'atv', 'motorcycle'];

export function isAllYear(dates: string | null): boolean {
  return dates !== null && /^0?1\/0?1\s*-\s*12\/31$/.test(dates);
}

/** When a row of the motor vehicle use map is open to wheels. Undefined when it is all year. */
export function vehicleSeason(row: SourceRow): Season | undefined {
  const allDates = VEHICLES.flatMap((vehicle) => textField(row, `${vehicle}_datesopen`) ?? []);
  const dates = allDates.find((vehicleDates) => !isAllYear(vehicleDates)) ?? null;
  const isSeasonal = textField(row, 'seasonal')?.toLowerCase() === 'seasonal';
  const lacksDates = isSeasonal && allDates.length === 0;
  if (dates === null && !lacksDates) return undefined;
  return { dates, datesAre: 'open', closedTo: 'wheeled_vehicles' };
}
