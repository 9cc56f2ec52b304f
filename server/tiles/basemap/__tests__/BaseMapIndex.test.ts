import { tileAt } from '@/test/support/readTiles';
import { BaseMapIndex } from '../BaseMapIndex';

const WEST_END = [-121.7, 44];
const EAST_END = [-121.5, 44];

function aRoad(roadClass, minZoom) {
  const geometry = { type: 'LineString', coordinates: [WEST_END, EAST_END] };
  return { layer: 'roads', properties: { class: roadClass }, minZoom, geometry };
}

async function roadsAt(position, zoom) {
  const index = await BaseMapIndex.of([aRoad('primary', 7), aRoad('minor', 11)]);
  return index.layersAt(tileAt(position, zoom)).roads?.features.map((road) => road.tags.class);
}

it.each([
  [6, undefined],
  [7, ['primary']],
  [11, ['primary', 'minor']],
])('shows at zoom %d only what has reached its first zoom', async (zoom, expected) => {
  expect(await roadsAt(WEST_END, zoom)).toEqual(expected);
});

it('carries a line on into the next tile', async () => {
  expect(await roadsAt(EAST_END, 11)).toEqual(['primary', 'minor']);
});
