import type { Position } from '@/common/geometry';
import { applyFilter, launchOver } from '@/test/e2e/support/finder';
import { scene } from './support/scene';

const PLACES: Record<string, Position> = {
  bend: [-121.56, 44],
  'snoqualmie-pass': [-121.39, 47.39],
  'mt-hood': [-121.73, 45.3],
  stanley: [-114.93, 44.21],
};

scene('the map of four winter places, from far and near', async ({ phone, page, shoot }) => {
  scene.slow();

  async function visitAll(variant: string, zooms: number[]) {
    for (const [name, center] of Object.entries(PLACES)) {
      for (const zoom of zooms) {
        await phone.map.jumpTo(center, zoom);
        await shoot(`map-${variant}-${name}-zoom-${zoom}`);
      }
    }
  }

  await launchOver(phone, PLACES.bend);
  await visitAll('plain', [5, 8, 11, 14]);

  await phone.tap('Layers');
  await page.getByRole('switch', { name: 'Summer roads and trails' }).click();
  await phone.tap('Close');
  await visitAll('summer', [14, 11]);

  await applyFilter(phone, 'Nordic ski');
  await visitAll('filtered', [5, 8, 11, 14]);
});
