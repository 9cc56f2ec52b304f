import { screen } from '@testing-library/react-native';
import { aFeature } from '@/test/builders/feed';
import { openDetail } from '@/test/support/openDetail';

it.each([
  ['kind', { kind: 'trailhead', near: 'Bend' }, 'Trailhead · near Bend'],
  ['owner', { owner: 'State of Oregon' }, 'State of Oregon'],
  ['manager', { manager: 'Sisters Ranger District' }, 'Sisters Ranger District'],
  ['allowed activities', { activities: ['snowmobile', 'snowshoe'] }, 'Snowmobile, Snowshoe'],
  ['pass', { passRequired: 'Discover Pass' }, 'Discover Pass'],
  ['amenities', { facilities: ['bathroom', 'shelter'] }, 'Bathroom, Shelter'],
  ['snowmobile rules', { rulesText: 'Keep to marked routes.' }, 'Keep to marked routes.'],
  ['days open', { daysOpen: [0, 6] }, 'Sat, Sun'],
])('shows the %s', async (_fact, values, text) => {
  await openDetail(aFeature(values));

  expect(screen.getByText(text)).toBeOnTheScreen();
});
