import fc from 'fast-check';
import { bboxAround } from '@/common/bbox';
import { LineIndex } from '@/common/lines/LineIndex';
import { lineOf } from '@/common/lines/parts';
import { at, line } from '@/test/builders/shapes';
import { PackedLineIndex } from '../PackedLineIndex';

const metres = fc.integer({ min: 0, max: 2000 });
const anyPosition = fc.tuple(metres, metres).map((offsets) => at(...offsets));
const anyPart = fc.uniqueArray(anyPosition, { minLength: 2, maxLength: 4, selector: String });
const anyLine = fc
  .array(anyPart, { minLength: 1, maxLength: 3 })
  .map((parts) => ({ geometry: lineOf(parts) }));

it('finds what an index of the unpacked lines finds', () => {
  fc.assert(
    fc.property(fc.array(anyLine), anyPosition, (lines, position) => {
      const found = new PackedLineIndex(lines).near(position, 300);

      expect(new LineIndex(lines).near(position, 300)).toMatchObject(found);
    }),
    { seed: 1 },
  );
});

it('knows that a line which goes round a box does not reach into it', () => {
  const index = new PackedLineIndex([{ geometry: line([-500, 500], [500, 500], [500, -500]) }]);

  expect(index.mayOverlap(bboxAround(at(0, 0), 100))).toBe(false);
  expect(index.mayOverlap(bboxAround(at(0, 450), 100))).toBe(true);
});
