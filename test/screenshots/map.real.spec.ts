import type { Position } from '@/common/geometry';
import { scene } from './support/scene';

const PLACES: Record<string, Position> = {
  bend: [-121.56, 44],
  'snoqualmie-pass': [-121.39, 47.39],
  'mt-hood': [-121.73, 45.3],
  stanley: [-114.93, 44.21],
};

scene('the map of four winter places, from far and near', async ({ phone, shoot }) => {
  await phone.launch();
  await phone.text(/^Loading trails/).waitFor();
  await phone.text(/^Loading trails/).waitFor({ state: 'hidden', timeout: 0 });

  for (const [name, center] of Object.entries(PLACES)) {
    for (const zoom of [5, 8, 11, 14]) {
      await phone.map.jumpTo(center, zoom);
      await shoot(`map-${name}-zoom-${zoom}`);
    }
  }
});
