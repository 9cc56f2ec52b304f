import fc from 'fast-check';
import { bboxOf } from '@/common/bbox';
import { lineOf } from '@/common/lines/parts';
import { STEPS_PER_DEGREE } from '@/common/lines/roundPosition';
import { PackedLine, unpacked } from '../PackedLine';

const degreesUpTo = (limit) =>
  fc
    .integer({ min: -limit * STEPS_PER_DEGREE, max: limit * STEPS_PER_DEGREE })
    .map((steps) => steps / STEPS_PER_DEGREE);
const anyPart = fc.array(fc.tuple(degreesUpTo(180), degreesUpTo(90)), { minLength: 2 });
const anyLine = fc.array(anyPart, { minLength: 1 }).map(lineOf);
const forAnyLine = (check) => fc.assert(fc.property(anyLine, check), { seed: 1 });

it('gives back exactly the rounded line that it was given', () => {
  forAnyLine((line) => {
    expect(unpacked(new PackedLine(line))).toEqual(line);
  });
});

it('has the box of the line that it was given', () => {
  forAnyLine((line) => {
    expect(bboxOf(new PackedLine(line))).toEqual(bboxOf(line));
  });
});
