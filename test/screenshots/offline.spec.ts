import { downloadRegion, regionCard } from '@/test/e2e/support/regions';
import { expect } from '@/test/e2e/support/test';
import { scene } from './support/scene';

scene('offline regions', async ({ phone, feed, shoot }) => {
  await phone.launch({ airplaneMode: true, location: 'granted' });
  await phone.openTab('Offline');
  await shoot('offline-never-synced');

  await phone.flip({ airplaneMode: false });
  await expect(regionCard(phone, 'Central Oregon')).toBeVisible();
  await shoot('offline-catalog');

  for (const name of ['Central Oregon', 'Mt Baker & Methow', 'Snoqualmie & Stevens']) {
    await downloadRegion(phone, name);
  }
  await feed.db.query(
    `UPDATE regions SET data_version = data_version + 1 WHERE id <> 'central-oregon'`,
  );
  await phone.relaunch();
  await phone.openTab('Offline');
  await expect(phone.button('Update all')).toBeVisible();
  await shoot('offline-outdated');

  await phone.tap('Delete Central Oregon');
  await shoot('offline-delete');
  await phone.tap('Delete');

  await phone.flip({ freeMb: 400 });
  await phone.tap('Download Central Oregon');
  await expect(phone.text('Not enough storage')).toBeVisible();
  await shoot('offline-no-storage');

  await phone.flip({ freeMb: 18_400, feedFault: 'hang' });
  await phone.tap('Retry Central Oregon');
  await phone.tap('Update all');
  await shoot('offline-downloading');

  await phone.flip({ airplaneMode: true });
  await shoot('offline-waiting');
});
