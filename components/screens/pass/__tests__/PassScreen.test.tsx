import { screen } from '@testing-library/react-native';
import { aFeature } from '@/test/builders/feed';
import { openDetail } from '@/test/support/openDetail';
import { tap } from '@/test/support/renderApp';

const STATE_PERMIT = {
  name: 'State permit',
  summary: 'Lets one vehicle park.',
  season: 'November to April',
  price: null,
  alternatives: ['An Idaho permit also counts.'],
  url: 'https://example.org/permit',
  asOf: '2027-01-01',
};

async function openPass(passRequired: string) {
  const about = {
    coverage: null,
    states: [],
    sources: [],
    passes: [STATE_PERMIT],
    tileVersion: null,
  };
  await openDetail(aFeature({ passRequired }), { about });
  await tap(/^Pass required/);
}

it('says what the pass is, which others count and where to read more, as of when', async () => {
  await openPass('State permit');

  expect(screen.getByText('Lets one vehicle park.')).toBeOnTheScreen();
  expect(screen.getByText('An Idaho permit also counts.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Official page' })).toBeOnTheScreen();
  expect(screen.getByText(/^As of Jan 1\./)).toBeOnTheScreen();
});

it('says whom to ask about a pass that the feed does not explain', async () => {
  await openPass('Club trail pass');

  expect(screen.getByText(/ask its manager/)).toBeOnTheScreen();
});
