import { convertLength } from '@turf/helpers';
import type { Locale } from '@/services/device';
import { formatNumber } from './numbers';

export type Units = 'miles' | 'kilometres';

export const METRES_PER_FOOT = 0.3048;

const REGIONS_THAT_USE_MILES = ['US', 'GB', 'LR', 'MM'];
/** From here on a tenth is noise. */
const WHOLE_NUMBERS_FROM = 100;
const SHORTEST_IN_MILES = 0.1;

export function unitsOfLocale({ measurementSystem, regionCode }: Locale): Units {
  if (measurementSystem !== null) return measurementSystem === 'metric' ? 'kilometres' : 'miles';
  return REGIONS_THAT_USE_MILES.includes(regionCode ?? 'US') ? 'miles' : 'kilometres';
}

/** "5.9 mi" or "9.5 km", and feet or metres for what is close. */
export function formatDistance(distanceM: number, units: Units): string {
  if (units === 'kilometres') {
    const metres = roundToTen(distanceM);
    return metres < 1000 ? `${metres} m` : `${withTenths(distanceM / 1000)} km`;
  }
  const miles = convertLength(distanceM, 'metres', 'miles');
  if (miles >= SHORTEST_IN_MILES) return `${withTenths(miles)} mi`;
  return `${roundToTen(toFeet(distanceM))} ft`;
}

/** A height or a climb: "5,680 ft" or "1,731 m". */
export function formatHeight(heightM: number, units: Units): string {
  return units === 'miles' ? `${formatNumber(toFeet(heightM))} ft` : `${formatNumber(heightM)} m`;
}

function toFeet(metres: number): number {
  return metres / METRES_PER_FOOT;
}

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

function withTenths(value: number): string {
  return value < WHOLE_NUMBERS_FROM ? value.toFixed(1) : formatNumber(value);
}
