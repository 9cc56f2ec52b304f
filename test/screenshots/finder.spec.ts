import { samplePosition } from '@/dev/sample/areas';
import {
  applyFilter,
  chooseFilter,
  details,
  launchOver,
  openPlace,
  searchFor,
} from '@/test/e2e/support/finder';
import { scene } from './support/scene';

scene.beforeEach(({ phone }) => launchOver(phone, samplePosition('Thimble Lake Trail'), 10.5));

scene('filters and results', async ({ phone, shoot }) => {
  await chooseFilter(phone, 'Nordic ski', 'Bathroom');
  await shoot('filter');
  await phone.tap('Apply');
  await phone.map.idle();
  await shoot('results');
  await phone.tap('Resize sheet');
  await shoot('results-full');
  await phone.pressAndroidBack();
  await shoot('results-lowered');

  await phone.map.jumpTo([-120.5, 44], 10);
  await applyFilter(phone);
  await shoot('results-none-in-view');
  await phone.tap('Show the nearest');
  await chooseFilter(phone, 'Trailhead');
  await shoot('filter-foot');
  await phone.tap('Apply');
  await shoot('results-offer-sno-parks');
  await applyFilter(phone, 'Trailhead', 'Fuel');
  await shoot('results-no-matches');
});

scene('search', async ({ phone, page, shoot }) => {
  await searchFor(phone, '');
  await shoot('search-empty');
  await page.getByRole('searchbox').fill('xyzzy');
  await shoot('search-nothing-found');
  await page.getByRole('searchbox').fill('kestrel');
  await shoot('search-results');
  await phone.tap(/^Kestrel Peak/);
  await phone.map.idle();
  await shoot('search-peak');
  await searchFor(phone, '');
  await shoot('search-recent');
});

scene('the Detail of each kind and status', async ({ phone, shoot }) => {
  const places = {
    trail: 'Larkspur Trail',
    trailhead: 'Marten Creek Trailhead',
    area: 'Kestrel Wilderness',
    facility: 'Chickadee Shelter',
    station: 'Hoarfrost Meadow SNOTEL',
    business: 'Woodstove Lodge',
    event: 'Larkspur Loppet',
    'closed-emergency': 'Trestle Trail',
    'closed-seasonal': 'Elk Winter Road',
    'closes-soon': 'Wheel Dog Loop',
    'sno-park': 'Larkspur Sno-Park',
  };
  for (const [state, name] of Object.entries(places)) {
    await openPlace(phone, name);
    await phone.map.idle();
    await shoot(`detail-${state}`);
  }
  await phone.tap('Resize sheet');
  await shoot('detail-full');
  await details(phone).getByText('Nearby businesses').scrollIntoViewIfNeeded();
  await shoot('detail-related');
  await phone.tap(/^Pass required/);
  await shoot('pass');
});

scene('short lists', async ({ phone, shoot }) => {
  await phone.map.jumpTo(samplePosition('Ember Butte Loop'), 10);
  await phone.tap(/emergency closures? in view/);
  await shoot('closures-in-view');
  await phone.tap(/^Ember Fire/);
  await phone.map.idle();
  await shoot('detail-closed-area');

  await phone.tap('Close');
  await phone.map.jumpTo(samplePosition('Kestrel Peak'), 12);
  await phone.map.tap(samplePosition('Kestrel Peak'));
  await phone.button(/^Kestrel Wilderness/).waitFor();
  await shoot('which-one');
});
