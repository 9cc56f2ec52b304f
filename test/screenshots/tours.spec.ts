import { samplePosition } from '@/dev/sample/areas';
import {
  lookAtTour,
  returnToStart,
  saveTour,
  strayingWestOf,
  walk,
} from '@/test/e2e/support/tours';
import { drawWithRoom } from './support/drawWithRoom';
import { scene } from './support/scene';

const STOPS = ['Larkspur Sno-Park', 'Chickadee Shelter', 'Trestle Trail'].map(samplePosition);
const [SNO_PARK, SHELTER] = STOPS;
const NAME = 'Shelter, trestle and back the long way round before dark';

scene('planning, keeping and following a tour', async ({ phone, page, shoot }) => {
  await phone.launch({ location: 'granted' });
  await phone.openTab('My Tours');
  await shoot('tours-empty');
  await phone.tap('Plan a tour');
  await shoot('planner-empty');

  await drawWithRoom(phone, STOPS);
  await lookAtTour(phone, STOPS, 10.5);
  await shoot('planner-without-terrain');
  await phone.tap('Download Central Oregon');
  await page.getByRole('img', { name: /^Elevation profile/ }).waitFor();
  await returnToStart(phone);
  await shoot('planner-closure');

  await phone.tap(/^Sport/);
  await shoot('planner-sport');
  await phone.tap('Close');
  await phone.tap('Waypoints');
  await shoot('planner-waypoints');
  await phone.tap(/Chickadee Shelter/);
  await shoot('planner-waypoint-selected');
  await phone.tap('Done');
  await phone.tap('Close planner');
  await shoot('planner-discard');
  await phone.tap('Keep planning');
  await phone.tap('Save tour');
  await shoot('planner-save');
  await phone.tap('Cancel');

  await saveTour(phone, NAME);
  await shoot('tours-list');
  await phone.tap(/^Options/);
  await shoot('tours-menu');
  await phone.tap('Close');

  await phone.tap(/^Shelter, trestle/);
  await shoot('navigation-far');
  await walk(phone, [SNO_PARK, SHELTER]);
  await shoot('navigation-on-route');
  await walk(phone, strayingWestOf(SHELTER));
  await shoot('navigation-off-route');
  await phone.tap('Back to trailhead');
  await shoot('navigation-trailheads');
  await phone.tap(/^Start of the tour/);
  await shoot('navigation-way-back');
  await phone.relaunch();
  await phone.text(/^Back to Larkspur/).waitFor();
  await phone.map.idle();
  await shoot('navigation-after-relaunch');

  await phone.tap('End');
  await phone.openTab('Offline');
  await phone.tap('Delete Central Oregon');
  await phone.tap('Delete');
  await phone.openTab('My Tours');
  await shoot('tours-without-region');

  await phone.openTab('Map');
  await phone.tap('Back to trailhead');
  await phone.tap(/^Larkspur Sno-Park/);
  await phone.tap('End');
  await shoot('navigation-ended');
});
