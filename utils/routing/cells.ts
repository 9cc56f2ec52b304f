import type { Bbox } from '@/common/geometry';

/** Trails are loaded by the cells of a grid. Here a cell is about 8 km wide and 11 km tall. */
const CELLS_PER_DEGREE = 10;

/** The names of the cells that a box touches. */
export function cellsIn(bbox: Bbox): string[] {
  const [firstColumn, firstRow, lastColumn, lastRow] = bbox.map(cellNumber);
  const cells: string[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) cells.push(`${column},${row}`);
  }
  return cells;
}

/** The box, grown to the edges of the cells that it touches. */
export function wholeCells(bbox: Bbox): Bbox {
  const [firstColumn, firstRow, lastColumn, lastRow] = bbox.map(cellNumber);
  return [
    firstColumn / CELLS_PER_DEGREE,
    firstRow / CELLS_PER_DEGREE,
    (lastColumn + 1) / CELLS_PER_DEGREE,
    (lastRow + 1) / CELLS_PER_DEGREE,
  ];
}

function cellNumber(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}
