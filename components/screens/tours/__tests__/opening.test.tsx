import { aTour } from '@/test/builders/tours';
import { tap } from '@/test/support/renderApp';
import { renderTours } from '@/test/support/renderTours';

it('draws a tapped tour on the map', async () => {
  const tour = aTour({ name: 'Ridge run' });
  const { phone } = await renderTours([tour]);

  await tap(/^Ridge run/);

  const lines = phone.map.featuresOf('tour').map(({ geometry }) => geometry);
  expect(lines).toContainEqual(tour.geometry);
});
