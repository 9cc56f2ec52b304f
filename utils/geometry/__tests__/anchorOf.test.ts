import { bboxPolygon } from '@turf/bbox-polygon';
import { anchorOf } from '@/utils/geometry/anchorOf';

const ringOf = (bbox) => bboxPolygon(bbox).geometry.coordinates[0];

it('anchors a bent trail on the trail, and not in the middle of its box', () => {
  const coordinates = [
    [0, 0],
    [0, 2],
    [2, 2],
  ];

  expect(anchorOf({ type: 'LineString', coordinates })).toEqual([0, 2]);
});

it('anchors an area at its middle', () => {
  expect(anchorOf({ type: 'Polygon', coordinates: [ringOf([0, 0, 4, 4])] })).toEqual([2, 2]);
});

it('anchors an area on its edge when its middle is a hole', () => {
  const coordinates = [ringOf([0, 0, 4, 4]), ringOf([1, 1, 3, 3])];

  expect(anchorOf({ type: 'Polygon', coordinates })).toEqual([0, 0]);
});
