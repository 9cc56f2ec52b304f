import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { aClosure } from '@/test/builders/feed';
import { aSkiTrail } from '@/test/builders/tours';
import { renderApp } from '@/test/support/renderApp';
import { draw, nameTour } from '@/test/support/renderTours';

it('warns of a closed trail again beside the button that saves', async () => {
  const { phone } = await renderApp({
    features: [aSkiTrail('Ridge', '0,0 1609,0')],
    closures: [aClosure({ featureId: 'Ridge', reason: 'Slide' })],
  });
  await draw(phone, '0,0 1609,0');

  await nameTour('Bold plan');

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Ridge · Slide')).toBeOnTheScreen();
});
