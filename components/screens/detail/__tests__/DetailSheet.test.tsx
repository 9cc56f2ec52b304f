import { act, screen } from '@testing-library/react-native';
import type { Link } from '@/common/feature';
import { aFeature, aTrail } from '@/test/builders/feed';
import { at, point } from '@/test/builders/shapes';
import { openDetail } from '@/test/support/openDetail';
import { tap } from '@/test/support/renderApp';

const aLink = (type: Link['type'], label = 'Read on'): Link => ({
  type,
  label,
  url: `https://example.org/${type}`,
});
const STATION = aFeature({
  id: 'station',
  kind: 'station',
  name: 'Rime Flat SNOTEL',
  elevationM: 1524,
  links: [aLink('conditions')],
});

describe('links', () => {
  const lot = aFeature({
    links: [aLink('web'), aLink('avalanche'), aLink('article')],
    nearestStation: { id: 'station', distanceM: 3219 },
  });

  it.each([
    [/^Web page/, 'https://example.org/web'],
    [/^Avalanche forecast/, 'https://example.org/avalanche'],
    [/^Article/, 'https://example.org/article'],
    [/Rime Flat · 5,000 ft · 2\.0 mi/, 'https://example.org/conditions'],
  ])('open in the browser from the row %s', async (row, url) => {
    const { phone, goOnline } = await openDetail(lot, { features: [STATION] });
    await goOnline();

    await tap(row);

    expect(phone.links.pages).toEqual([url]);
  });

  it('open a snow station’s own page from its Conditions button', async () => {
    const { phone, goOnline } = await openDetail(STATION);
    await goOnline();

    await tap('Conditions');

    expect(phone.links.pages).toEqual(['https://example.org/conditions']);
  });

  it('need a connection', async () => {
    const { phone } = await openDetail(STATION);

    await tap('Conditions');

    expect(screen.getByText('Link needs a connection.')).toBeOnTheScreen();
    expect(phone.links.pages).toEqual([]);
  });
});

it('says so where no avalanche forecast covers the spot', async () => {
  await openDetail(aFeature({ links: [] }));

  expect(screen.getByText('No forecast covers this spot')).toBeOnTheScreen();
});

describe('related places', () => {
  const trail = aTrail({ name: 'Otter Loop', parkingIds: ['lot'] });
  const lot = aFeature({
    id: 'lot',
    name: 'Otter Sno-Park',
    reach: { trailIds: [trail.id], lengthMByActivity: { snowshoe: 8047 } },
  });

  it('are the trails that a sno-park reaches, with the distance for each sport', async () => {
    await openDetail(lot, { features: [trail] });

    expect(await screen.findByRole('button', { name: /^Otter Loop/ })).toBeOnTheScreen();
    expect(screen.getByText('Snowshoe 5.0 mi')).toBeOnTheScreen();
  });

  it('lead from a trail to where to park, and Back returns', async () => {
    const { phone } = await openDetail(trail, { features: [lot] });
    await tap(/^Otter Sno-Park/);
    await screen.findByRole('heading', { name: 'Otter Sno-Park' });

    await act(async () => phone.appState.pressBack());

    expect(await screen.findByRole('heading', { name: 'Otter Loop' })).toBeOnTheScreen();
  });

  it('include the businesses nearby, but not those far off', async () => {
    const near = aFeature({
      id: 'near',
      kind: 'business',
      name: 'Near Cafe',
      geometry: point(9000, 0),
    });
    const far = aFeature({
      id: 'far',
      kind: 'business',
      name: 'Far Cafe',
      geometry: point(90_000, 0),
    });

    await openDetail(aFeature({ geometry: point(0, 0) }), { features: [near, far] });

    expect(await screen.findByText('Near Cafe')).toBeOnTheScreen();
    expect(screen.queryByText('Far Cafe')).toBeNull();
  });
});

describe('actions', () => {
  it('save the place', async () => {
    const { stores } = await openDetail(aFeature({ id: 'lot' }));

    await tap('Save');

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
    expect(stores.savedPlaces.getState().places).toMatchObject([{ featureId: 'lot' }]);
  });

  it.each(['Add to tour', 'Directions from here'])(
    'start the planner there on "%s"',
    async (action) => {
      const { stores } = await openDetail(aFeature({ name: 'Otter Sno-Park' }));

      await tap(action);

      expect(stores.planner.getState().draft?.waypoints).toMatchObject([
        { name: 'Otter Sno-Park' },
      ]);
    },
  );

  it("hand a sno-park to the phone's maps app", async () => {
    const { phone } = await openDetail(aFeature({ geometry: point(0, 0) }));

    await tap('Drive here');

    expect(phone.links.destinations).toEqual([at(0, 0)]);
  });

  it('do not send a car to a shelter', async () => {
    await openDetail(aFeature({ kind: 'facility' }));

    expect(screen.queryByText('Drive here')).toBeNull();
  });

  it('share the name and the coordinates', async () => {
    const { phone } = await openDetail(aFeature({ name: 'Otter Sno-Park', geometry: point(0, 0) }));

    await tap('Share');

    expect(phone.sharing.texts).toEqual(['Otter Sno-Park\n44.00000, -121.60000']);
  });
});
