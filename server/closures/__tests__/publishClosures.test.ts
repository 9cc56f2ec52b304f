import { bboxesOverlap, bboxOf } from '@/common/bbox';
import { aFeature, aTrail } from '@/test/builders/feed';
import { aForestOrderRow, noonUtc, rectangle } from '@/test/builders/orders';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { IMPORT_TIME, importsForEachTest } from '@/test/support/importsForEachTest';

const feed = feedForEachTest();
const { runImport, refresh, writeOrders, closedIds } = importsForEachTest(feed);

const NEXT_WEEK = new Date('2027-01-14T20:00:00Z');
const TOP_OF_THE_TRAIL = rectangle([-121.58, 43.995, -121.56, 44.01]);
const lot = aFeature({ id: 'lot' });
const trail = aTrail({ id: 'trail' });
const road = {
  ...aTrail({ id: 'road', seasonLayer: 'summer' }),
  season: { dates: '04/01-11/30', datesAre: 'open', closedTo: 'wheeled_vehicles' },
};

describe('an order over an area', () => {
  beforeEach(async () => {
    writeOrders([aForestOrderRow()]);
    await runImport([lot, trail]);
  });

  it('yields a record for the area and one for each feature, all ready to draw', async () => {
    const closures = await feed.getJson('/closures');

    const orderId = closures[0].id;
    expect(closures).toMatchObject([
      { orderId, featureId: orderId, name: 'Slide Creek Closure', geometry: { type: 'Polygon' } },
      { orderId, featureId: 'lot', name: lot.name, geometry: lot.geometry },
      { orderId, featureId: 'trail', name: trail.name, geometry: trail.geometry },
    ]);
  });

  it('closes a trail that a later import adds inside it', async () => {
    await runImport([lot, trail, aTrail({ id: 'new' })]);

    expect(await closedIds()).toContain('new');
  });

  it('reopens what it shrinks away from', async () => {
    writeOrders([aForestOrderRow({ geometry: TOP_OF_THE_TRAIL })]);
    await refresh();

    expect(await closedIds()).toEqual(['trail']);
  });

  it('passes a new end on to every feature', async () => {
    writeOrders([aForestOrderRow({ enddate: noonUtc('2027-01-10') })]);
    await refresh();

    expect(await closedIds(NEXT_WEEK)).toEqual([]);
  });

  it('ends, and is not deleted, when it leaves the source', async () => {
    writeOrders([]);
    await refresh();

    const ended = { endsAt: IMPORT_TIME.toISOString() };
    expect(await feed.getJson('/closures')).toMatchObject([ended, ended, ended]);
  });

  it('stays in force when its row comes without its shape', async () => {
    writeOrders([aForestOrderRow({ geometry: null })]);
    await refresh();

    expect(await closedIds()).toEqual(['lot', 'trail']);
  });

  it('does not shrink while one of its rows lacks its shape', async () => {
    writeOrders([null, TOP_OF_THE_TRAIL].map((geometry) => aForestOrderRow({ geometry })));
    await refresh();

    expect(await closedIds()).toEqual(['lot', 'trail']);
  });

  it('takes a later end from a row that comes without its shape', async () => {
    writeOrders([aForestOrderRow({ enddate: noonUtc('2027-01-10') })]);
    await refresh();
    writeOrders([aForestOrderRow({ enddate: noonUtc('2027-03-01'), geometry: null })]);
    await refresh();

    expect(await closedIds(NEXT_WEEK)).toEqual(['lot', 'trail']);
  });

  it('ends when a row with no shape says that it was rescinded', async () => {
    writeOrders([aForestOrderRow({ geometry: null, rescinddate: noonUtc('2027-01-05') })]);
    await refresh();

    expect(await closedIds()).toEqual([]);
  });

  it('keeps all of its outline through an import that the guard stops', async () => {
    writeOrders([aForestOrderRow({ geometry: TOP_OF_THE_TRAIL })]);
    await expect(runImport([])).rejects.toThrow('shrank');

    const [{ geometry }] = await feed.getJson('/closures');
    expect(bboxesOverlap(bboxOf(geometry), bboxOf(lot.geometry))).toBe(true);
  });

  it('closes again when it returns to the source', async () => {
    writeOrders([]);
    await refresh();
    writeOrders([aForestOrderRow()]);
    await refresh();

    expect(await closedIds()).toEqual(['lot', 'trail']);
  });

  it("moves no region's version", async () => {
    writeOrders([]);

    expect((await runImport([lot, trail])).newVersions).toEqual({});
  });
});

it.each([
  ['route', trail],
  ['site', lot],
])('closes only what an order on a %s lies on', async (_shape, { id, geometry }) => {
  writeOrders([aForestOrderRow({ geometry })]);
  await runImport([lot, trail]);

  expect(await closedIds()).toEqual([id]);
});

it("keeps a site closed when its order's row comes without its point", async () => {
  writeOrders([aForestOrderRow({ geometry: lot.geometry })]);
  await runImport([lot]);
  writeOrders([aForestOrderRow({ geometry: null })]);
  await refresh();

  expect(await closedIds()).toEqual(['lot']);
});

it.each([['0402-01'], [null]])(
  'changes nothing when an order in Mountain time, numbered %s, loses its shape',
  async (ordernum) => {
    const row = aForestOrderRow({ ordernum, geometry: rectangle([-116, 43.7, -115.9, 43.8]) });
    writeOrders([row]);
    await runImport([lot]);
    writeOrders([{ ...row, geometry: null }]);

    expect(await refresh()).toEqual({ published: 0, ended: 0 });
  },
);

it('publishes an order whose text holds characters that PostgreSQL cannot store', async () => {
  writeOrders([aForestOrderRow({ ordername: 'Slide\0 Creek \ud83d' })]);
  await runImport([lot]);

  expect(await closedIds()).toEqual(['lot']);
});

it('closes a road out of season and leaves the ski trail along it open', async () => {
  await runImport([road, trail]);

  expect(await closedIds()).toEqual(['road']);
});

it('takes back the coming closures of a road that loses its season', async () => {
  await runImport([road]);
  await runImport([{ ...road, season: undefined }]);

  expect(await closedIds(new Date('2027-12-15'))).toEqual([]);
});

it('keeps seasons a year ahead when only closures are refreshed', async () => {
  await runImport([road]);
  await refresh({ now: new Date('2029-01-07') });

  expect(await closedIds(new Date('2030-01-07'))).toEqual(['road']);
});

it('closes a site for as long as its record says so', async () => {
  await runImport([{ ...lot, closedReason: 'Listed as closed' }]);
  await runImport([lot], { now: NEXT_WEEK });

  expect(await feed.getJson('/closures')).toMatchObject([
    { featureId: 'lot', startsAt: IMPORT_TIME.toISOString(), endsAt: NEXT_WEEK.toISOString() },
  ]);
});

it('says that the record of a closed site gives no dates', async () => {
  await runImport([{ ...lot, closedReason: 'Listed as closed' }]);

  expect(await feed.getJson('/closures')).toMatchObject([{ isUndated: true }]);
});

it('publishes nothing again when the same input is imported a week later', async () => {
  const features = [road, { ...lot, closedReason: 'Listed as closed' }];
  writeOrders([aForestOrderRow({ startdate: null })]);
  await runImport(features);
  const before = await feed.getJson('/closures');

  await runImport(features, { now: NEXT_WEEK });

  expect(await feed.getJson('/closures')).toEqual(before);
});
