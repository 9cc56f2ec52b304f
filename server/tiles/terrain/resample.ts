import type { Grid } from './HeightMap';

/** A resampled value draws on this many pixels to each side. */
export const REACH_PX = 2;

/** One source pixel's share in a resampled value. */
type Tap = { index: number; weight: number };

export function evenSteps(first: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/**
 * Reads a grid at the crossings of the given columns and rows. They are in pixels from the grid's
 * corner, so the first pixel's centre is 0.5. The result is NaN outside the grid and next to a NaN.
 *
 * An image library cannot do this: rows of latitude are unevenly spaced in Web Mercator.
 */
export function resample(grid: Grid, columns: number[], rows: number[]): Grid {
  return resampleRowsIntoColumns(resampleRowsIntoColumns(grid, columns), rows);
}

/** Resamples along each row and transposes, so a second call does the other axis and turns back. */
function resampleRowsIntoColumns({ width, height, values }: Grid, places: number[]): Grid {
  const result = new Float32Array(places.length * height);
  const spread = Math.max(1, places[1] - places[0]);
  for (let line = 0; line < places.length; line++) {
    for (const { index, weight } of tapsAt(places[line], spread, width)) {
      for (let row = 0; row < height; row++) {
        result[line * height + row] += weight * values[row * width + index];
      }
    }
  }
  return { width: height, height: places.length, values: result };
}

/** A `spread` above 1 widens the curve, so that shrinking a grid averages every pixel in. */
function tapsAt(place: number, spread: number, size: number): Tap[] {
  if (place < 0 || place > size) return [{ index: 0, weight: NaN }];

  const centre = place - 0.5;
  const reach = REACH_PX * spread;
  const taps: Tap[] = [];
  for (let index = Math.floor(centre - reach) + 1; index < centre + reach; index++) {
    const weight = catmullRom(Math.abs(index - centre) / spread);
    taps.push({ index: Math.min(Math.max(index, 0), size - 1), weight });
  }
  const total = taps.reduce((sum, tap) => sum + tap.weight, 0);
  return taps.map(({ index, weight }) => ({ index, weight: weight / total }));
}

/** Its slope is continuous. Linear interpolation would show the source's squares in hillshade. */
function catmullRom(distance: number): number {
  if (distance < 1) return (1.5 * distance - 2.5) * distance * distance + 1;
  return ((-0.5 * distance + 2.5) * distance - 4) * distance + 2;
}
