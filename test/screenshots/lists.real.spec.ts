import { launchOver } from '@/test/e2e/support/finder';
import { savePlace } from '@/test/e2e/support/savedPlaces';
import { SWAMPY_LAKES_SNO_PARK } from '@/test/e2e/support/swampyLakes';
import { scene } from './support/scene';

const LONG_NAMED = [
  'Frank Church-River of No Return Wilderness',
  'Mt Baker-Snoqualmie National Forest',
  'Swede Ridge Nordic Loop',
  'Meissner Sno-Park',
];

scene('the other tabs, on real data', async ({ phone, shoot }) => {
  scene.slow();
  await launchOver(phone, SWAMPY_LAKES_SNO_PARK);
  for (const name of LONG_NAMED) await savePlace(phone, name);

  await phone.openTab('Saved');
  await shoot('real-saved');
  await phone.openTab('Events');
  await shoot('real-events');
  await phone.openTab('Offline');
  await shoot('real-offline');
  await phone.tap('Settings');
  await shoot('real-settings');
  await phone.tap('About and data sources');
  await shoot('real-about');
  await phone.text('Other data sources').scrollIntoViewIfNeeded();
  await shoot('real-about-sources');
});
