import { screen } from '@testing-library/react-native';
import { aFeature } from '@/test/builders/feed';
import { point } from '@/test/builders/shapes';
import { aSkiTrail, aTour } from '@/test/builders/tours';
import { renderApp, tap } from '@/test/support/renderApp';
import { renderTours, walk } from '@/test/support/renderTours';

const LOT = aFeature({ name: 'Elk Sno-Park', geometry: point(0, 0) });
const RIDGE = aSkiTrail('Ridge Trail', '0,0 3219,0 3219,1609');

async function askFromTheMap(features, here) {
  const { phone } = await renderApp({ features });
  await tap('Back to trailhead');
  await walk(phone, here);
  return phone;
}

async function headBackFromTour(here) {
  const { phone } = await renderTours([aTour({ name: 'Ridge run' })], { features: [RIDGE] });
  await tap(/^Ridge run/);
  await walk(phone, here);
  await tap('Back to trailhead');
  await tap(/Start of the tour/);
  await screen.findByText('Back to the start');
}

it('routes along the trails to a chosen trailhead, with no tour', async () => {
  await askFromTheMap([LOT, RIDGE], '3219,1609');

  await tap(/Elk Sno-Park/);

  expect(await screen.findByText('Back to Elk Sno-Park')).toBeOnTheScreen();
  expect(screen.getByLabelText('To go: 3.0 mi')).toBeOnTheScreen();
});

it('gives a bearing and a distance when no trail connects', async () => {
  await askFromTheMap([LOT], '1609,1609');

  await tap(/Elk Sno-Park/);

  expect(await screen.findByText('No trail connects · Head 1.4 mi SW (225°)')).toBeOnTheScreen();
});

it('keeps someone on a snowmobile off the ski trail', async () => {
  await askFromTheMap([LOT, RIDGE], '3219,1609');

  await tap('On a snowmobile', 'switch');
  await tap(/Elk Sno-Park/);

  expect(await screen.findByText(/^No trail connects/)).toBeOnTheScreen();
});

it('says that it starts from the centre of the map when location is denied', async () => {
  const { phone } = await renderApp({ features: [LOT] });
  phone.location.answer = { permission: 'denied', canAskAgain: false };

  await tap('Back to trailhead');

  expect(await screen.findByText('Elk Sno-Park')).toBeOnTheScreen();
  expect(screen.getByText('The way starts from the centre of the map.')).toBeOnTheScreen();
});

it('routes to the start of the tour', async () => {
  await headBackFromTour('805,0');

  expect(screen.getByLabelText('To go: 0.5 mi')).toBeOnTheScreen();
});

it('also gives the straight line while it leads along a trail', async () => {
  await headBackFromTour('805,0');

  expect(screen.getByText('0.5 mi W (270°) in a straight line')).toBeOnTheScreen();
});

it('resumes the tour where it was broken off', async () => {
  await headBackFromTour('805,0');

  await tap('Resume tour');

  expect(await screen.findByLabelText('To go: 1.5 mi')).toBeOnTheScreen();
});

describe('the battery', () => {
  async function headBackFromTheMap() {
    const phone = await askFromTheMap([LOT, RIDGE], '3219,1609');
    await tap(/Elk Sno-Park/);
    await screen.findByText('Back to Elk Sno-Park');
    return phone;
  }

  it('is spared keep-awake and the GPS after End, though the map stays in front', async () => {
    const phone = await headBackFromTheMap();

    await tap('End');

    expect(screen.getByText('GPS is off to save battery')).toBeOnTheScreen();
    expect([...phone.keepAwake.reasons]).toEqual([]);
    expect(phone.location.watchers.size).toBe(0);
  });

  it.each(['Turn on', 'Show my location'])('runs the GPS again at "%s"', async (button) => {
    const phone = await headBackFromTheMap();
    await tap('End');

    await tap(button);

    expect(phone.location.watchers.size).toBe(1);
  });

  it('is spared keep-awake on arrival, with no End pressed', async () => {
    const phone = await headBackFromTheMap();

    await walk(phone, '3219,0 0,0');

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    expect([...phone.keepAwake.reasons]).toEqual([]);
  });
});

it('routes again from the first fix when the trailhead was chosen before it', async () => {
  const { phone } = await renderApp({ features: [LOT, RIDGE] });
  await tap('Back to trailhead');
  await tap(/Elk Sno-Park/);
  await screen.findByText('Back to Elk Sno-Park');

  await walk(phone, '3219,1609');

  expect(await screen.findByLabelText('To go: 3.0 mi')).toBeOnTheScreen();
});
