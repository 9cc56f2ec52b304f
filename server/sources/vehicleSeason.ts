import type { Season } from '@/server/improve/draft';
import { type SourceRow, textField } from './rows';

const CAR_FIELDS = ['passengervehicle_datesopen', 'highclearancevehicle_datesopen'];
/** ATVs, motorcycles, four-wheel drives and the rest. */
const ANY_VEHICLE_FIELD = /_datesopen$/;

export function isAllYear(dates: string | null): boolean {
  return dates !== null && /^0?1\/0?1\s*-\s*12\/31$/.test(dates);
}

/** When a row of the motor vehicle use map is open to wheels. Undefined when it is all year. */
export function vehicleSeason(row: SourceRow): Season | undefined {
  const carDates = datesIn(row, CAR_FIELDS);
  const allDates = carDates.length > 0 ? carDates : datesIn(row, vehicleFields(row));
  const dates = allDates.find((vehicleDates) => !isAllYear(vehicleDates)) ?? null;
  const isSeasonal = textField(row, 'seasonal')?.toLowerCase() === 'seasonal';
  const lacksDates = isSeasonal && allDates.length === 0;
  if (dates === null && !lacksDates) return undefined;
  return { dates, datesAre: 'open', closedTo: 'wheeled_vehicles' };
}

function vehicleFields(row: SourceRow): string[] {
  return Object.keys(row.fields)
    .filter((field) => ANY_VEHICLE_FIELD.test(field))
    .sort();
}

/** A row whose values have slipped by a column has the word "open" where its dates belong. */
function datesIn(row: SourceRow, fields: string[]): string[] {
  return fields.flatMap((field) => textField(row, field) ?? []).filter((text) => text !== 'open');
}
