import { area } from '@turf/area';
import { coordAll } from '@turf/meta';
import fc from 'fast-check';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { roundPosition } from '@/common/lines/roundPosition';
import { polygon, square } from '@/test/builders/shapes';
import { areaOf } from '../polygons';
import { toShape } from '../shapes';
import { tidyArea } from '../tidyArea';

const areaKm2 = (geometry) => area(geometry) / 1e6;

it('drops a corner that strays less than 20 m', () => {
  const dented = polygon([0, 0], [500, 10], [1000, 0], [1000, 1000], [0, 1000]);

  expect(tidyArea(dented)).toEqual(square([0, 0], 1000));
});

it('keeps an area that is smaller than the tolerance', () => {
  expect(areaKm2(tidyArea(square([0, 0], 10)))).toBeCloseTo(0.0001, 4);
});

it('closes a ring that was left open', () => {
  const open = areaOf([[square([0, 0], 1000).coordinates[0].slice(0, -1)]]);

  expect(tidyArea(open)).toEqual(square([0, 0], 1000));
});

it('keeps both halves of a ring that crosses itself', () => {
  const bowTie = polygon([0, 0], [1000, 1000], [1000, 0], [0, 1000]);

  expect(areaKm2(tidyArea(bowTie))).toBeCloseTo(0.5, 2);
});

it('joins parcels that overlap', () => {
  const parcels = areaOf([square([0, 0], 1000).coordinates, square([500, 0], 1000).coordinates]);

  expect(areaKm2(tidyArea(parcels))).toBeCloseTo(1.5, 2);
});

it('gives nothing for an outline that encloses nothing', () => {
  expect(tidyArea(polygon([0, 0], [500, 0], [1000, 0]))).toBeNull();
});

it('makes any scribble valid and rounded', () => {
  const metres = fc.integer({ min: 0, max: 2000 });
  const scribbles = fc.array(fc.tuple(metres, metres), { minLength: 3, maxLength: 12 });

  fc.assert(
    fc.property(scribbles, (corners) => {
      const tidy = tidyArea(polygon(...corners));
      fc.pre(tidy !== null);

      expect(IsValidOp.isValid(toShape(tidy))).toBe(true);
      expect(coordAll(tidy)).toEqual(coordAll(tidy).map(roundPosition));
    }),
    { seed: 1 },
  );
});
