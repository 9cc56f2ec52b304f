import { bboxContains } from '@/common/bbox';
import { stateOutlines } from '@/dev/sample/states';
import { outsideEveryRegion } from '@/test/support/outsideEveryRegion';
import { COVERED_BBOX, REGIONS } from '../regions';

it('covers the three states with no gap', () => {
  expect(stateOutlines().map(outsideEveryRegion)).toEqual([null, null, null]);
});

it('gives each region an id of its own', () => {
  expect(new Set(REGIONS.map((region) => region.id)).size).toBe(REGIONS.length);
});

it('keeps every region inside the rectangle that is pulled', () => {
  const corners = REGIONS.flatMap(({ bbox }) => [bbox.slice(0, 2), bbox.slice(2)]);

  expect(corners.filter((corner) => !bboxContains(COVERED_BBOX, corner))).toEqual([]);
});

it.each([
  ['Bend', [-121.31, 44.06]],
  ['Mt Bachelor', [-121.69, 43.98]],
  ['Paradise', [-121.74, 46.79]],
  ['Crystal Mountain', [-121.47, 46.94]],
  ['Hood River', [-121.52, 45.71]],
  ['Mt Spokane', [-117.11, 47.92]],
  ['Lolo Pass', [-114.58, 46.64]],
])('holds %s in the region that lists it', (place, position) => {
  const region = REGIONS.find(({ knownPlaces }) => knownPlaces.includes(place));

  expect(bboxContains(region.bbox, position)).toBe(true);
});
