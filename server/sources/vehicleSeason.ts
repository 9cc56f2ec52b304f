import type { Season } from '@/server/improve/draft';
import { type SourceRow, textField } from './rows';

const CARS = ['passengervehicle', 'highclearancevehicle'];
const TRAIL_VEHICLES = ['atv', 'motorcycle'];

export function isAllYear(dates: string | null): boolean {
  return dates !== null && /^0?1\/0?1\s*-\s*12\/31$/.test(dates);
}

/** When a row of the motor vehicle use map is open to wheels. Undefined when it is all year. */
export function vehicleSeason(row: SourceRow): Season | undefined {
  const carDates = datesOf(row, CARS);
  const allDates = carDates.length > 0 ? carDates : datesOf(row, TRAIL_VEHICLES);
  const dates = allDates.find((vehicleDates) => !isAllYear(vehicleDates)) ?? null;
  const isSeasonal = textField(row, 'seasonal')?.toLowerCase() === 'seasonal';
  const lacksDates = isSeasonal && allDates.length === 0;
  if (dates === null && !lacksDates) return undefined;
  return { dates, datesAre: 'open', closedTo: 'wheeled_vehicles' };
}

function datesOf(row: SourceRow, vehicles: string[]): string[] {
  return vehicles.flatMap((vehicle) => textField(row, `${vehicle}_datesopen`) ?? []);
}
