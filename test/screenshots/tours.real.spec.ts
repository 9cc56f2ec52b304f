import { downloadRegion } from '@/test/e2e/support/regions';
import {
  SWAMPY_LAKES_SNO_PARK,
  SWAMPY_SHELTER,
  SWEDE_RIDGE_SHELTER,
} from '@/test/e2e/support/swampyLakes';
import { findTrailsAt, lookAtTour, returnToStart, saveTour, walk } from '@/test/e2e/support/tours';
import { drawWithRoom } from './support/drawWithRoom';
import { scene } from './support/scene';

const STOPS = [SWAMPY_LAKES_SNO_PARK, SWAMPY_SHELTER, SWEDE_RIDGE_SHELTER];

scene('a loop from Swampy Lakes Sno-Park', async ({ phone, shoot }) => {
  await phone.launch({ location: 'granted' });
  await findTrailsAt(phone, SWAMPY_LAKES_SNO_PARK);
  await downloadRegion(phone, 'Central Oregon');
  await phone.openTab('Map');

  await drawWithRoom(phone, STOPS);
  await returnToStart(phone);
  await lookAtTour(phone, STOPS, 12.2);
  await shoot('planner-swampy-lakes');

  await saveTour(phone, 'Ridge loop');
  await phone.tap(/^Ridge loop/);
  await walk(phone, [SWAMPY_LAKES_SNO_PARK, SWAMPY_SHELTER]);
  await phone.map.idle();
  await shoot('navigation-swampy-lakes');
});
