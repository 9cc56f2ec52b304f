import { booleanIntersects } from '@turf/boolean-intersects';
import fc from 'fast-check';
import { partsOf } from '@/common/geometry';
import { endsOf } from '@/common/lines/parts';
import { roundPosition } from '@/common/lines/roundPosition';
import { tidyLine } from '@/server/improve/geometry/tidyLine';
import { at, eastward, line } from '@/test/builders/shapes';
import { networksOf } from '../networks';
import { splitAtJunctions } from '../splitAtJunctions';

const split = (...geometries) => splitAtJunctions(geometries.map((geometry) => ({ geometry })));
const partCount = ({ geometry }) => partsOf(geometry).length;
const ends = ({ geometry }) => partsOf(geometry).flatMap(endsOf);
const vertices = ({ geometry }) => partsOf(geometry).flat();

it('cuts both lines where they cross', () => {
  const [trail, road] = split(eastward(-500, 500), line([0, -500], [0, 500]));

  expect(ends(trail)).toEqual([at(-500, 0), at(0, 0), at(0, 0), at(500, 0)]);
  expect(ends(road)).toEqual([at(0, -500), at(0, 0), at(0, 0), at(0, 500)]);
});

it('cuts a line where another ends on it', () => {
  const [trail] = split(eastward(-500, 500), line([0, 0], [0, 500]));

  expect(ends(trail)).toContainEqual(at(0, 0));
});

it('leaves no stub on a spur that overshoots by a metre', () => {
  const [, spur] = split(eastward(-500, 500), line([0, -1], [0, 500]));

  expect(partCount(spur)).toBe(1);
});

it('carries an end across a gap of 20 m, without bending the line that it meets', () => {
  const [trail, spur] = split(eastward(-500, 500), line([0, 20], [0, 500]));

  expect(vertices(trail)).toEqual([at(-500, 0), at(0, 0), at(0, 0), at(500, 0)]);
  expect(partsOf(spur.geometry)).toContainEqual([at(0, 20), at(0, 0)]);
});

it('links two ends that miss each other once', () => {
  expect(split(eastward(0, 500), eastward(520, 1000)).map(partCount)).toEqual([2, 1]);
});

it('leaves lines 30 m apart unjoined', () => {
  expect(networksOf(split(eastward(0, 500), eastward(530, 1000)))).toHaveLength(2);
});

it('joins a side road to the ski trail that runs along the main road', () => {
  const [, trail, side] = split(
    eastward(-500, 500),
    eastward(-600, 600, -10),
    line([0, 0], [0, 500]),
  );

  expect(networksOf([trail, side])).toHaveLength(1);
});

it('closes a loop that returns to its own stem', () => {
  const [lollipop] = split(line([0, 0], [0, 1000], [300, 1000], [300, 500], [10, 500]));

  expect(partsOf(lollipop.geometry)).toContainEqual([at(10, 500), at(0, 500)]);
});

it('does not cut a trail at every bend where it is drawn over a road', () => {
  const weave = Array.from({ length: 20 }, (_, index) => [index * 40, index % 2 ? 5 : -5]);
  const [trail] = split(line([-100, -300], ...weave, [900, 300]), eastward(-500, 1500));

  expect(partCount(trail)).toBe(3);
});

it('keeps each crossing of a trail that swings away from the road in between', () => {
  const swings = line([0, -200], [100, 200], [200, -200], [300, 200]);
  const [trail] = split(swings, eastward(-500, 1500));

  expect(partCount(trail)).toBe(4);
});

it('joins lines that belong to different neighbourhoods', () => {
  const [trail, road] = split(eastward(-500, 500), line([0, 20], [0, 300_000]));

  expect(ends(trail)).toContainEqual(at(0, 0));
  expect(ends(road)).toContainEqual(at(0, 0));
});

it('links two ends in different neighbourhoods once', () => {
  expect(split(eastward(-200_000, 0), eastward(20, 200_000)).map(partCount)).toEqual([2, 1]);
});

describe('any two lines', () => {
  const metres = fc.integer({ min: 0, max: 400 });
  const anyLine = fc
    .array(fc.tuple(metres, metres), { minLength: 2, maxLength: 25 })
    .map((offsets) => tidyLine(line(...offsets)))
    .filter((tidy) => tidy !== null);
  const forAnyTwo = (check) => fc.assert(fc.property(anyLine, anyLine, check), { seed: 1 });

  it('form one network if they cross', () => {
    forAnyTwo((first, second) => {
      fc.pre(booleanIntersects(first, second));

      expect(networksOf(split(first, second))).toHaveLength(1);
    });
  });

  it('keep all their vertices', () => {
    forAnyTwo((first, second) => {
      expect(vertices(split(first, second)[0])).toEqual(expect.arrayContaining(first.coordinates));
    });
  });

  it('gain only vertices with five decimals', () => {
    forAnyTwo((first, second) => {
      const all = split(first, second).flatMap(vertices);

      expect(all).toEqual(all.map(roundPosition));
    });
  });
});
