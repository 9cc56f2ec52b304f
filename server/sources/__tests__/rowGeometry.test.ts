import { rectangle } from '@/test/builders/orders';
import { rowGeometry } from '../rowGeometry';

const [RING] = rectangle([-121.6, 43.9, -121.5, 44]).coordinates;
const SLIVER = [RING[0], RING[1], RING[0]];

it('keeps an area without the hole and the island that thinning has collapsed', () => {
  const area = rowGeometry({ type: 'MultiPolygon', coordinates: [[RING, SLIVER], [SLIVER]] });

  expect(area?.coordinates).toEqual([[RING]]);
});

it('keeps a line without a part that has one position', () => {
  const line = rowGeometry({ type: 'MultiLineString', coordinates: [RING, [RING[0]]] });

  expect(line?.coordinates).toEqual([RING]);
});

it('gives no shape when only a sliver is drawn', () => {
  expect(rowGeometry({ type: 'Polygon', coordinates: [SLIVER] })).toBeNull();
});
