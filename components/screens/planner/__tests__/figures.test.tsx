import { screen } from '@testing-library/react-native';
import { TILE_FOLDER } from '@/data/downloads/paths';
import { aTerrainTile } from '@/test/builders/terrain';
import { FakePhone } from '@/test/fakes/fakePhone';
import { renderApp } from '@/test/support/renderApp';
import { draw } from '@/test/support/renderTours';
import { temporaryFolder } from '@/test/support/temporaryFolder';

it('gives the distance in kilometres where the phone’s locale does', async () => {
  const phone = new FakePhone(temporaryFolder());
  phone.locale = () => ({ measurementSystem: 'metric', regionCode: 'CA' });
  await renderApp({}, { phone });

  await draw(phone, '0,0 2000,0');

  expect(await screen.findByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
});

it('counts the climb over a ridge, though the tour ends as low as it began', async () => {
  const { phone } = await renderApp();
  const ridge = (eastM: number) => (Math.abs(eastM - 1000) < 400 ? 1585 : 1524);
  const tile = aTerrainTile({ z: 10, x: 166, y: 372 }, ridge);
  await phone.files.write(`${TILE_FOLDER}/terrain/10/166/372.png`, tile);

  await draw(phone, '0,0 2000,0');

  expect(await screen.findByLabelText('Climb: 200 ft')).toBeOnTheScreen();
});
