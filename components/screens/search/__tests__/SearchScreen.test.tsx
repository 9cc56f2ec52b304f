import { act, fireEvent, screen } from '@testing-library/react-native';
import { aClosure, aFeature, aTrail } from '@/test/builders/feed';
import { at } from '@/test/builders/shapes';
import type { FeedContents } from '@/test/support/fillFeed';
import { renderApp, tap } from '@/test/support/renderApp';

const OTTER = aFeature({ name: 'Otter Sno-Park' });

async function searchFor(text: string, contents: FeedContents) {
  const app = await renderApp(contents);
  await act(async () => app.phone.map.dragTo(at(0, 0)));
  await tap('Search');
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
  return app;
}

it('opens a result on the map', async () => {
  await searchFor('ott', { features: [OTTER] });

  await tap(/^Otter Sno-Park/);

  expect(await screen.findByRole('heading', { name: 'Otter Sno-Park' })).toBeOnTheScreen();
});

it('tells two Bear Creeks apart by the nearest town', async () => {
  await searchFor('bear creek', {
    features: [
      aTrail({ id: 'a', name: 'Bear Creek', near: 'Bend, OR' }),
      aTrail({ id: 'b', name: 'Bear Creek', near: 'McCall, ID' }),
    ],
  });

  expect(await screen.findByText('Winter trail · near Bend, OR')).toBeOnTheScreen();
  expect(screen.getByText('Winter trail · near McCall, ID')).toBeOnTheScreen();
});

it('shows that a road is closed, and to whom, with the summer layer off', async () => {
  await searchFor('4600', {
    features: [aTrail({ name: 'Forest Road 4600', subkind: 'road', seasonLayer: 'summer' })],
    closures: [aClosure({ type: 'seasonal', closedTo: 'wheeled_vehicles' })],
  });

  expect(await screen.findByText('Closed to wheeled vehicles')).toBeOnTheScreen();
});

it("says so when the region's roads are not on the phone and cannot be fetched", async () => {
  await searchFor('4600', { features: [OTTER] });

  expect(await screen.findByText(/of Central Oregon are not on this phone/)).toBeOnTheScreen();
});

it('goes to pasted coordinates, and lists where to start near them', async () => {
  await searchFor('43.99, -121.57', { features: [OTTER] });

  await tap(/^43\.99000, -121\.57000/);

  expect(await screen.findByRole('button', { name: /^Otter Sno-Park/ })).toBeOnTheScreen();
});

describe('recent searches', () => {
  async function searchAgain() {
    await searchFor('ott', { features: [OTTER] });
    await tap(/^Otter Sno-Park/);
    await tap('Search');
  }

  it('hold a result once, however often it is opened', async () => {
    await searchAgain();
    await tap(/^Otter Sno-Park/);

    await tap('Search');

    expect(await screen.findAllByRole('button', { name: /^Otter Sno-Park/ })).toHaveLength(1);
  });

  it('can be cleared', async () => {
    await searchAgain();

    await tap('Clear recent searches');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });
});
