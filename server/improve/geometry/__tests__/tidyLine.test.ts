import { lineOf } from '@/common/lines/parts';
import { line } from '@/test/builders/shapes';
import { tidyLine } from '../tidyLine';

it('drops a bend of less than 3 m', () => {
  expect(tidyLine(line([0, 0], [2, 100], [0, 200]))).toEqual(line([0, 0], [0, 200]));
});

it('keeps a bend of more than 3 m', () => {
  const bent = line([0, 0], [5, 100], [0, 200]);

  expect(tidyLine(bent)).toEqual(bent);
});

it('rounds to five decimals and drops heights', () => {
  const start = [-121.1234567, 44.1234567, 1800];

  expect(tidyLine(lineOf([[start, [-121, 44]]])).coordinates[0]).toEqual([-121.12346, 44.12346]);
});

it('gives nothing for a line with no length', () => {
  expect(tidyLine(line([0, 0], [0, 0]))).toBeNull();
});
