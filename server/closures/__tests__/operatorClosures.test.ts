import { inTransaction } from '@/server/db/database';
import { lockFeatures } from '@/server/db/locks';
import { aFeature, aTrail } from '@/test/builders/feed';
import { aClosureRequest, aForestOrderRow, AROUND_THE_LOT, noonUtc } from '@/test/builders/orders';
import { eastward } from '@/test/builders/shapes';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { IMPORT_TIME, importsForEachTest } from '@/test/support/importsForEachTest';
import { addClosure, liftClosure } from '../operatorClosures';

const feed = feedForEachTest();
const { runImport, writeOrders, closedIds } = importsForEachTest(feed);

const lot = aFeature({ id: 'lot' });
const closedLot = { ...lot, closedReason: 'Listed as closed' };
const trail = aTrail({ id: 'trail' });

const stretch = (id, fromM, toM) => aTrail({ id, geometry: eastward(fromM, toM) });

const add = (values) => addClosure(feed.db, aClosureRequest(values), IMPORT_TIME);

async function lift(isWanted) {
  const { id } = (await feed.getJson('/closures')).find(isWanted);
  await liftClosure(feed.db, id, IMPORT_TIME);
}
const liftFeature = (id) => lift((closure) => closure.featureId === id);
const liftOrder = () => lift((closure) => closure.id === closure.orderId);

describe("an operator's closure", () => {
  beforeEach(() => runImport([lot, trail]));

  it('closes only the trail that it names, through later imports', async () => {
    await add({ featureId: 'trail' });
    await runImport([lot, trail, aTrail({ id: 'road-along-it' })]);

    expect(await closedIds()).toEqual(['trail']);
  });

  it('follows its trail when an import renames it', async () => {
    await add({ featureId: 'trail' });
    await runImport([lot, { ...trail, name: 'Ridge Loop' }]);

    expect(await feed.getJson('/closures')).toMatchObject([{ name: 'Ridge Loop' }]);
  });

  it('stays on the map when its trail leaves the sources', async () => {
    await add({ featureId: 'trail' });
    await runImport([lot], { isLossConfirmed: true });

    const closures = await feed.getJson('/closures');
    expect(closures).toMatchObject([{ endsAt: null, geometry: trail.geometry }]);
  });

  it('passes to its trail under a new id, and not to the road along it', async () => {
    await add({ featureId: 'trail' });
    await runImport([{ ...trail, id: 'renumbered' }, aTrail({ id: 'road', name: 'Mill Road' })]);

    expect(await closedIds()).toEqual(['renumbered', 'trail']);
  });

  it('also covers a stretch that is split off its trail', async () => {
    await runImport([lot, stretch('trail', 0, 2000)]);
    await add({ featureId: 'trail', geometry: eastward(0, 2000) });
    await runImport([stretch('trail', 0, 1000), stretch('east', 1000, 2000)]);

    expect(await closedIds()).toEqual(['east', 'trail']);
  });

  it('passes to its trail when both the id and the name change', async () => {
    await add({ featureId: 'trail' });
    await runImport([lot, { ...trail, id: 'renumbered', name: 'Ridge Loop' }]);

    expect(await closedIds()).toEqual(['renumbered', 'trail']);
  });

  it('never passes to a namesake that was left open beside its trail', async () => {
    const summerTrail = aTrail({ id: 'summer', seasonLayer: 'summer' });
    await runImport([trail, summerTrail]);
    await add({ featureId: 'trail' });
    await runImport([lot, summerTrail]);

    expect(await closedIds()).toEqual(['trail']);
  });

  it('keeps a stretch that was split off when its end is changed', async () => {
    const halves = [stretch('trail', 0, 1000), stretch('east', 1000, 2000)];
    await runImport([lot, stretch('trail', 0, 2000)]);
    await add({ featureId: 'trail', geometry: eastward(0, 2000) });
    await runImport(halves);

    await add({ featureId: 'trail', geometry: eastward(0, 1000), endsAt: new Date('2027-06-01') });
    await runImport(halves);

    expect(await closedIds()).toEqual(['east', 'trail']);
  });

  it('of an area closes a trail that a later import adds inside it', async () => {
    await add({ featureId: null, geometry: AROUND_THE_LOT, noonUtc });
    await runImport([lot, trail, aTrail({ id: 'new' })]);

    expect(await closedIds()).toEqual(['lot', 'new', 'trail']);
  });

  it('of a park closes what lies in the park', async () => {
    await runImport([
      lot,
      trail,
      aFeature({ id: 'park', kind: 'area', geometry: AROUND_THE_LOT, noonUtc }),
    ]);
    await add({ featureId: 'park' });

    expect(await closedIds()).toEqual(['lot', 'park', 'trail']);
  });

  it('is in force again when it is added after its lifting', async () => {
    await add({ featureId: 'trail' });
    await liftFeature('trail');
    await add({ featureId: 'trail' });

    expect(await closedIds()).toEqual(['trail']);
  });

  it('does not wait for an import that is still writing features', async () => {
    await inTransaction(feed.db, async (importing) => {
      await lockFeatures(importing);
      await add({ featureId: 'trail' });

      expect(await closedIds()).toEqual(['trail']);
    });
  });
});

describe('a lifting', () => {
  it('of an order holds through imports, even for a new trail inside it', async () => {
    writeOrders([aForestOrderRow()]);
    await runImport([lot]);
    await liftOrder();
    await runImport([lot, trail]);

    expect(await closedIds()).toEqual([]);
  });

  it('of one feature leaves the rest of its order closed', async () => {
    writeOrders([aForestOrderRow()]);
    await runImport([lot, trail]);
    await liftFeature('lot');
    await runImport([lot, trail]);

    expect(await closedIds()).toEqual(['trail']);
  });

  it("of one feature holds when the end of the operator's area is changed", async () => {
    const area = { featureId: null, geometry: AROUND_THE_LOT };
    await runImport([lot, trail]);
    await add(area);
    await liftFeature('lot');
    await add({ ...area, endsAt: new Date('2027-06-01') });

    expect(await closedIds()).toEqual(['trail']);
  });

  it("of an order does not cover next winter's under the same number", async () => {
    writeOrders([aForestOrderRow()]);
    await runImport([lot]);
    await liftOrder();
    writeOrders([aForestOrderRow({ startdate: noonUtc('2027-12-01') })]);
    await runImport([lot]);

    expect(await closedIds(new Date('2027-12-15'))).toEqual(['lot']);
  });

  it('of an order that has not begun holds through imports', async () => {
    writeOrders([aForestOrderRow({ startdate: noonUtc('2027-12-01') })]);
    await runImport([lot]);
    await liftOrder();
    await runImport([lot]);

    expect(await closedIds(new Date('2027-12-15'))).toEqual([]);
  });

  it('of a site holds while its record still says closed', async () => {
    await runImport([closedLot]);
    await liftFeature('lot');
    await runImport([closedLot], { now: new Date('2027-02-01') });

    expect(await closedIds(new Date('2027-02-01'))).toEqual([]);
  });

  it('of a site does not cover the next time that it closes', async () => {
    await runImport([closedLot]);
    await liftFeature('lot');
    await runImport([lot], { now: new Date('2027-02-01') });
    await runImport([closedLot], { now: new Date('2027-03-01') });

    expect(await closedIds(new Date('2027-03-01'))).toEqual(['lot']);
  });

  it('of a season with no dates lasts only until New Year', async () => {
    const season = { dates: null, datesAre: 'open', closedTo: 'wheeled_vehicles' };
    await runImport([{ ...trail, season }]);
    await liftFeature('trail');
    await runImport([{ ...trail, season }], { now: new Date('2028-01-02') });

    expect(await closedIds(new Date('2028-01-02'))).toEqual(['trail']);
  });

  it('keeps its time when an import that began before it finishes', async () => {
    const liftedAt = '2027-01-07T20:00:30.000Z';
    const { id } = await add({ featureId: 'trail' });
    await liftClosure(feed.db, id, new Date(liftedAt));
    await runImport([trail]);

    expect(await feed.getJson('/closures')).toMatchObject([{ endsAt: liftedAt }]);
  });

  it('of a closure that has not begun leaves nothing still to come', async () => {
    await add({ featureId: 'trail', startsAt: new Date('2027-06-01') });
    await liftFeature('trail');

    const now = IMPORT_TIME.toISOString();
    expect(await feed.getJson('/closures')).toMatchObject([{ startsAt: now, endsAt: now }]);
  });
});
