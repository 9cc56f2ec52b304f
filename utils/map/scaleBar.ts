import { formatNumber } from '@/utils/format/numbers';
import { METRES_PER_FOOT, type Units } from '@/utils/format/units';

const LONGEST_BAR = 96;
const FEET_PER_MILE = 5280;

const SMALL_AND_LARGE_UNITS = {
  miles: [
    { symbol: 'ft', metres: METRES_PER_FOOT },
    { symbol: 'mi', metres: METRES_PER_FOOT * FEET_PER_MILE },
  ],
  kilometres: [
    { symbol: 'm', metres: 1 },
    { symbol: 'km', metres: 1000 },
  ],
};

/** The longest round distance that fits the bar, and its width in points. */
export function scaleBar(metresPerPoint: number, units: Units): { label: string; width: number } {
  const longestM = LONGEST_BAR * metresPerPoint;
  const [small, large] = SMALL_AND_LARGE_UNITS[units];
  const unit = longestM >= large.metres ? large : small;
  const length = roundDown(longestM / unit.metres);
  return {
    label: `${formatNumber(length)} ${unit.symbol}`,
    width: Math.round((length * unit.metres) / metresPerPoint),
  };
}

/** To 1, 2 or 5 times a power of ten. */
function roundDown(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return [5 * power, 2 * power].find((step) => step <= value) ?? power;
}
