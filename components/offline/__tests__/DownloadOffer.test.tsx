import { screen } from '@testing-library/react-native';
import { aFeature, aRegion } from '@/test/builders/feed';
import { phoneWithRegions } from '@/test/support/phoneWithRegions';
import { renderApp, tap } from '@/test/support/renderApp';

const OFFER = 'Get Central Oregon for use with no signal';
const BEND = aRegion({ tileChecksum: 'pack-1' });
const OVERLAPPING = { ...BEND, id: 'west', name: 'West', bbox: [-124, 43, -121.5, 45] };

async function openDetailNearBend(...installed) {
  const feature = aFeature();
  const app = await renderApp(
    { features: [feature], regions: [OVERLAPPING, BEND] },
    {
      phone: await phoneWithRegions(...installed),
      prepare: ({ selection }) =>
        selection.getState().select({ type: 'feature', featureId: feature.id }),
    },
  );
  await screen.findByText(feature.name);
  return app;
}

it('offers the region that holds the place', async () => {
  const { stores } = await openDetailNearBend();
  expect(screen.getByText(OFFER)).toBeVisible();

  await tap('Download Central Oregon');

  expect(stores.downloads.getState().queue).toEqual([BEND]);
});

it.each([
  ['that region', BEND],
  ['another that also holds the place', OVERLAPPING],
])('offers nothing once %s is on the phone', async (_which, region) => {
  await openDetailNearBend(region);

  expect(screen.queryByText(OFFER)).toBeNull();
});
