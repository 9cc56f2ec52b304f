import type { Position } from '@/common/geometry';
import { applyFilter, launchOver, REAL_SYNC_MS, results } from '@/test/e2e/support/finder';
import { expect } from '@/test/e2e/support/test';
import { scene } from './support/scene';

const PLACES: Record<string, Position> = {
  bend: [-121.56, 44],
  'snoqualmie-pass': [-121.39, 47.39],
  'mt-hood': [-121.73, 45.3],
  stanley: [-114.93, 44.21],
};

scene('the map of four winter places, from far and near', async ({ phone, page, shoot }) => {
  scene.slow();

  /** At each place, waits at zoom 11 until a line of this source and brightness is drawn. */
  async function visitAll(variant: string, zooms: number[], sourceId: string, bright: number) {
    const drawnFlags = async () =>
      (await phone.map.rendered(sourceId)).map(({ properties }) => properties.bright);
    for (const [name, center] of Object.entries(PLACES)) {
      await phone.map.jumpTo(center, 11);
      await expect.poll(drawnFlags, { timeout: REAL_SYNC_MS }).toContain(bright);
      for (const zoom of zooms) {
        await phone.map.jumpTo(center, zoom);
        await shoot(`map-${variant}-${name}-zoom-${zoom}`);
      }
    }
  }

  async function switchSummerLayer() {
    await phone.tap('Layers');
    await page.getByRole('switch', { name: 'Summer roads and trails' }).click();
    await phone.tap('Close');
  }

  await launchOver(phone, PLACES.bend);
  await visitAll('plain', [11, 14, 8, 5], 'winter-lines', 1);

  await switchSummerLayer();
  await visitAll('summer', [11, 14], 'summer-lines', 1);

  await applyFilter(phone, 'Nordic ski');
  await results(phone).waitFor();
  await phone.pressAndroidBack();
  await visitAll('summer-filtered', [11, 14], 'summer-lines', 0);

  await switchSummerLayer();
  await visitAll('filtered', [11, 14, 8, 5], 'winter-lines', 0);
});
