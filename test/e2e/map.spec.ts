import type { Position } from '@/common/geometry';
import { samplePosition } from '@/dev/sample/areas';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const SNO_PARK = samplePosition('Larkspur Sno-Park');
const MONTANA: Position = [-110, 47];

function expectDrawn(phone: Phone, sourceOrLayerId: string, properties: object = {}) {
  const drawn = async () => (await phone.map.rendered(sourceOrLayerId)).map((it) => it.properties);
  return expect.poll(drawn).toContainEqual(expect.objectContaining({ ...properties }));
}

test('acceptance 1: a fresh install loads trails, areas and points, and its lists are empty', async ({
  phone,
}) => {
  await phone.launch();

  await phone.map.jumpTo(SNO_PARK, 11);

  await expectDrawn(phone, 'winter-lines', { name: 'Larkspur Trail' });
  await expectDrawn(phone, 'areas', { name: 'Kestrel Sample Forest' });
  await expectDrawn(phone, 'destinations-markers', { name: 'Larkspur' });
  await expectDrawn(phone, 'online-contours');
  await phone.openTab('My Tours');
  await expect(phone.text('No tours yet — long-press the map to start')).toBeVisible();
  await phone.openTab('Saved');
  await expect(phone.text('No saved places yet')).toBeVisible();
});

test('acceptance 10: with location denied there is no GPS dot, and a prompt leads to Settings', async ({
  phone,
}) => {
  await phone.launch({ location: 'denied' });

  await phone.tap('Open Settings');

  expect(await phone.map.rendered('gps')).toEqual([]);
  expect(await phone.effects()).toMatchObject({ settingsOpened: ['app'], gpsWatchers: 0 });

  await phone.flip({ location: 'granted' });
  await phone.leaveAndReturn();

  await expectDrawn(phone, 'gps-dot');
  await expect(phone.button('Open Settings')).toBeHidden();
});

test('panning out of the three states says so, and offers the way back', async ({ phone }) => {
  await phone.launch();

  await phone.map.jumpTo(MONTANA, 7);
  await expect(phone.text('Outside coverage area.')).toBeVisible();

  await phone.tap('Show coverage');
  await expect(phone.text('Outside coverage area.')).toBeHidden();
});

test('the map reopens where it was left', async ({ phone }) => {
  await phone.launch();
  await phone.map.jumpTo(SNO_PARK, 12);
  await expectDrawn(phone, 'winter-lines');
  await phone.map.pan(60, 40);
  const left = await phone.map.camera();

  await phone.relaunch();

  expect(await phone.map.camera()).toEqual(left);
});

test('a tap on a cluster opens it', async ({ phone }) => {
  await phone.launch();
  await phone.map.jumpTo(SNO_PARK, 7.5);
  await expectDrawn(phone, 'destinations-clusters');
  await expect(phone.text(/^Loading trails/)).toBeHidden();
  const [cluster] = await phone.map.rendered('destinations-clusters');

  await phone.map.tap(cluster.position!);

  await expect.poll(async () => (await phone.map.camera()).zoom).toBeGreaterThan(9);
  const drawn = await phone.map.rendered('destinations-clusters');
  expect(drawn.map((it) => it.properties.cluster_id)).not.toContain(cluster.properties.cluster_id);
});
