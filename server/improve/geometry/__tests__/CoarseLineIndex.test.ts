import { at, eastward, line } from '@/test/builders/shapes';
import { CoarseLineIndex } from '../CoarseLineIndex';

it('finds the lines within a radius, nearest first', () => {
  const [far, near, beyond] = [90, 10, 110].map((northM) => ({
    geometry: eastward(-500, 500, northM),
  }));

  expect(new CoarseLineIndex([far, near, beyond]).linesNear(at(0, 0), 100)).toEqual([near, far]);
});

it('leaves out a line of which only the box is near', () => {
  const corner = { geometry: line([-500, 500], [500, 500], [500, -500]) };

  expect(new CoarseLineIndex([corner]).linesNear(at(0, 0), 100)).toEqual([]);
});
