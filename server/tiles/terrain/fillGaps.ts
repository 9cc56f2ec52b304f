import { type Grid, type HeightMap, type PixelBox, tileBox } from './HeightMap';
import type { Pyramid } from './pyramid';
import { REACH_PX, evenSteps, resample } from './resample';

/**
 * A rectangle with a height in every pixel. Zeros would draw a cliff where the data ends, so known
 * heights are carried one pixel into a gap, and the rest comes from the zoom above in the same way.
 */
export function readWithoutGaps(pyramid: Pyramid, zoom: number, box: PixelBox): Grid {
  const grid = pyramid[zoom].read(box);
  if (!grid.values.includes(NaN)) return grid;

  const { left, top, width, height } = box;
  const framedBox = { left: left - 1, top: top - 1, width: width + 2, height: height + 2 };
  const framed = pyramid[zoom].read(framedBox);
  const coarser = zoom > 0 ? enlargeParent(pyramid, zoom, box) : levelGround(pyramid[0], box);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (!Number.isNaN(grid.values[index])) continue;
      grid.values[index] = meanAround(framed, column + 1, row + 1) ?? coarser.values[index];
    }
  }
  return grid;
}

/** Null when none of the eight neighbours is known. */
function meanAround({ width, values }: Grid, column: number, row: number): number | null {
  let sum = 0;
  let count = 0;
  for (let y = row - 1; y <= row + 1; y++) {
    for (let x = column - 1; x <= column + 1; x++) {
      const value = values[y * width + x];
      if (Number.isNaN(value)) continue;
      sum += value;
      count++;
    }
  }
  return count > 0 ? sum / count : null;
}

function enlargeParent(pyramid: Pyramid, zoom: number, box: PixelBox): Grid {
  const left = Math.floor(box.left / 2) - REACH_PX;
  const top = Math.floor(box.top / 2) - REACH_PX;
  const width = Math.ceil((box.left + box.width) / 2) + REACH_PX - left;
  const height = Math.ceil((box.top + box.height) / 2) + REACH_PX - top;
  const parent = readWithoutGaps(pyramid, zoom - 1, { left, top, width, height });

  const columns = evenSteps((box.left + 0.5) / 2 - left, 0.5, box.width);
  const rows = evenSteps((box.top + 0.5) / 2 - top, 0.5, box.height);
  return resample(parent, columns, rows);
}

/** Far from any data the ground is level, at the mean height, so it casts no shade. */
function levelGround(world: HeightMap, { width, height }: PixelBox): Grid {
  const known = world.read(tileBox(0, 0)).values.filter(Number.isFinite);
  const meanM = known.reduce((sum, value) => sum + value, 0) / known.length;
  return { width, height, values: new Float32Array(width * height).fill(meanM) };
}
