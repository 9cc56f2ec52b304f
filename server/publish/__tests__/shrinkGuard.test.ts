import { rmSync } from 'node:fs';
import path from 'node:path';
import { aFeature, aTrail } from '@/test/builders/feed';
import { aFireClosureRow, aForestOrderRow } from '@/test/builders/orders';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { importsForEachTest } from '@/test/support/importsForEachTest';

const feed = feedForEachTest();
const { runImport, refresh, writeOrders, closedIds, sourcesDir } = importsForEachTest(feed);

const trails = (length) => Array.from({ length }, (_, index) => aTrail({ id: `trail-${index}` }));
const orders = (length) => Array.from({ length }, (_, ordernum) => aForestOrderRow({ ordernum }));
const servedFeatures = async () =>
  (await feed.getJson('/regions/central-oregon/features')).features;

it('lets a small loss through', async () => {
  await runImport(trails(10));
  await runImport(trails(9));

  expect(await servedFeatures()).toHaveLength(9);
});

it('stops when a source has lost much of its rows, and keeps the old features', async () => {
  await runImport(trails(10));

  await expect(runImport(trails(4))).rejects.toThrow('usfs-trails shrank from 10 rows to 4');
  expect(await servedFeatures()).toHaveLength(10);
});

it('stops again when it is merely run again', async () => {
  await runImport(trails(10));
  await expect(runImport(trails(4))).rejects.toThrow();

  await expect(runImport(trails(4))).rejects.toThrow('--confirm');
});

it('takes the smaller source as the measure once the operator has confirmed it', async () => {
  await runImport(trails(10));
  await runImport(trails(4), { isLossConfirmed: true });
  await runImport(trails(4));

  expect(await servedFeatures()).toHaveLength(4);
});

it('does not hold back a new order', async () => {
  await runImport([aFeature({ id: 'lot' }), ...trails(9)]);
  writeOrders(orders(1));

  await expect(runImport(trails(1))).rejects.toThrow('shrank');
  expect(await closedIds()).toContain('lot');
});

it('does not hold back a site that has newly closed', async () => {
  const lot = aFeature({ id: 'lot' });
  await runImport([lot, ...trails(9)]);

  await expect(runImport([{ ...lot, closedReason: 'Listed as closed' }])).rejects.toThrow('shrank');
  expect(await closedIds()).toEqual(['lot']);
});

it('ends no order when their source has gone missing', async () => {
  writeOrders(orders(1));
  await runImport(trails(1));
  rmSync(path.join(sourcesDir(), 'usfs-forest-orders'), { recursive: true });

  await expect(refresh()).rejects.toThrow('usfs-forest-orders is missing');
  expect(await closedIds()).toHaveLength(1);
});

it.each([
  [20, 2],
  [3, 0],
])('ends no order when a list of %i falls to %i', async (before, after) => {
  writeOrders(orders(before));
  await runImport(trails(1));
  writeOrders(orders(after));

  await expect(refresh()).rejects.toThrow('shrank');
  expect(await closedIds()).toHaveLength(before);
});

describe('a fire closure with an area and a route', () => {
  const route = aFireClosureRow({ geometry: aTrail().geometry });

  beforeEach(async () => {
    writeOrders([aFireClosureRow(), route], 'usfs-fire-closures');
    await runImport([aFeature({ id: 'lot' })]);
  });

  it('keeps its area when the layer of areas comes empty', async () => {
    writeOrders([route], 'usfs-fire-closures');

    await expect(refresh()).rejects.toThrow('usfs-fire-closures has lost all of its areas');
    expect(await closedIds()).toEqual(['lot']);
  });

  it('loses its area with no confirmation when that row is marked inactive', async () => {
    writeOrders([aFireClosureRow({ ClosureStatus: 'Inactive' }), route], 'usfs-fire-closures');

    await refresh();

    expect(await closedIds()).toEqual([]);
  });
});

it('lets a few orders end with no confirmation', async () => {
  writeOrders(orders(3));
  await runImport(trails(1));
  writeOrders(orders(1));

  await refresh();

  expect(await closedIds()).toHaveLength(1);
});
