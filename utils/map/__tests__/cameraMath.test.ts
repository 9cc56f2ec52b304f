import fc from 'fast-check';
import { bboxAround } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import { centreInFrame, fitInFrame, isInFrame, metresPerPoint } from '../cameraMath';

const BEND: Position = [-121.31, 44.06];
const UNDER_A_SHEET = { width: 390, height: 844, top: 100, bottom: 500 };

it('knows the scale of the map', () => {
  expect(metresPerPoint({ center: [0, 60], zoom: 10, bearing: 0 })).toBeCloseTo(38.2, 1);
});

it('knows that the middle of the screen is hidden by a tall sheet', () => {
  expect(isInFrame(BEND, { center: BEND, zoom: 12, bearing: 0 }, UNDER_A_SHEET)).toBe(false);
});

it('looks south of a place, so that it shows above the sheet', () => {
  const { center } = centreInFrame({ center: BEND, zoom: 12, bearing: 0 }, UNDER_A_SHEET);

  expect(center).toEqual([expect.closeTo(-121.31, 5), expect.closeTo(44.035, 3)]);
});

it('keeps a place above the sheet however the map is turned', () => {
  const showsPlace = fc.property(fc.integer({ min: -180, max: 360 }), (bearing) => {
    const camera = centreInFrame({ center: BEND, zoom: 12, bearing }, UNDER_A_SHEET);
    return isInFrame(BEND, camera, UNDER_A_SHEET);
  });

  fc.assert(showsPlace, { seed: 1 });
});

it('frames a box as closely as shows all of it', () => {
  const camera = fitInFrame(bboxAround(BEND, 5000), UNDER_A_SHEET, 14);
  const showsNorthOfBend = (metres: number) =>
    isInFrame([BEND[0], bboxAround(BEND, metres)[3]], camera, UNDER_A_SHEET);

  expect([4900, 5100].map(showsNorthOfBend)).toEqual([true, false]);
});

it('frames a single point no closer than asked', () => {
  expect(fitInFrame([...BEND, ...BEND], UNDER_A_SHEET, 14).zoom).toBe(14);
});

it('still frames a box when a sheet covers the whole screen', () => {
  const camera = fitInFrame(bboxAround(BEND, 5000), { ...UNDER_A_SHEET, bottom: 844 }, 14);

  expect(camera.zoom).not.toBeNaN();
});
