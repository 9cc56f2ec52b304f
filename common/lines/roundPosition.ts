import type { Position } from '@/common/geometry';

/** The feed's coordinates have five decimals, which is about a metre. */
export const STEPS_PER_DEGREE = 100_000;

/** Also drops a height, where the source gives one. */
export function roundPosition([lon, lat]: number[]): Position {
  return [
    Math.round(lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  ];
}
