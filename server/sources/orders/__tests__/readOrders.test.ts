import { aTrail } from '@/test/builders/feed';
import { aFireClosureRow, aForestOrderRow, noonUtc, rectangle } from '@/test/builders/orders';
import { sourceFolder } from '@/test/support/sourceFolder';
import { readOrders } from '../readOrders';

const NEAR_BOISE = rectangle([-116, 43.7, -115.9, 43.8]);

async function read(source, rows) {
  const folder = sourceFolder({ [source]: rows });
  const { drawn: orders } = await readOrders(folder, new Date('2027-01-07T20:00:00Z'));
  return { orders, order: orders[0], ...folder.tally.sources[source] };
}

const readForest = (...rows) => read('usfs-forest-orders', rows.map(aForestOrderRow));
const readFire = (...rows) => read('usfs-fire-closures', rows.map(aFireClosureRow));

describe('a forest order', () => {
  it('runs from local midnight on its first day through its last', async () => {
    const dates = { startdate: noonUtc('2027-01-01'), enddate: noonUtc('2027-03-31') };

    const { order } = await readForest({ geometry: NEAR_BOISE, ...dates });

    expect(order.startsAt).toEqual(new Date('2027-01-01T00:00-07:00'));
    expect(order.endsAt).toEqual(new Date('2027-04-01T00:00-06:00'));
  });

  it('runs through a last day that is written as its local midnight', async () => {
    const { order } = await readForest({ enddate: Date.parse('2027-03-31T00:00-07:00') });

    expect(order.endsAt).toEqual(new Date('2027-04-01T00:00-07:00'));
  });

  it('keeps a time of day where one is given', async () => {
    const end = new Date('2027-02-01T01:30:00Z');

    expect((await readForest({ enddate: end.getTime() })).order.endsAt).toEqual(end);
  });

  it('is over once it has been rescinded', async () => {
    const row = { enddate: noonUtc('2030-01-01'), rescinddate: noonUtc('2027-01-05') };

    expect(await readForest(row)).toMatchObject({ orders: [], dropped: { 'has ended': 1 } });
  });

  it('stays in force and is reported when its end cannot be read', async () => {
    const { order, problems } = await readForest({ enddate: 'spring' });

    expect(order.endsAt).toBeNull();
    expect(problems).toEqual([expect.stringContaining('"spring"')]);
  });

  it('is reported when it has no shape to draw', async () => {
    const { problems } = await readForest({ ordername: 'Lost Closure', geometry: null });

    expect(problems).toEqual([expect.stringContaining('Lost Closure')]);
  });

  it('closes nothing when it is only a restriction', async () => {
    const { orders } = await readForest({ forest_order: 'Restriction/Prohibition Order' });

    expect(orders).toEqual([]);
  });

  it('is one order however many rows draw it', async () => {
    const { orders } = await readForest({}, { geometry: NEAR_BOISE });

    expect(orders).toMatchObject([{ geometry: { type: 'MultiPolygon' } }]);
  });

  it('keeps apart its rows that close to different users', async () => {
    const { orders } = await readForest(
      { ordername: 'Elk Ridge Snowmobile Closure' },
      { ordername: 'Elk Ridge Closure', geometry: NEAR_BOISE },
    );

    expect(orders.map((order) => order.closedTo)).toEqual(['motorized', 'everyone']);
  });

  it('with no number is a new order when it comes round again', async () => {
    const first = await readForest({ ordernum: null, startdate: noonUtc('2027-01-01') });
    const next = await readForest({ ordernum: null, startdate: noonUtc('2028-01-01') });

    expect(next.order.id).not.toBe(first.order.id);
  });

  it('is the same when its rows are reordered and renumbered', async () => {
    const first = await readForest({ objectid: 1 }, { objectid: 2, geometry: NEAR_BOISE });
    const second = await readForest({ objectid: 8, geometry: NEAR_BOISE }, { objectid: 9 });

    expect(second.orders).toEqual(first.orders);
  });

  it('gives its name and description, without HTML, as the reason', async () => {
    const { order } = await readForest({
      ordername: 'Slide',
      description: '<p>Rock &amp; mud</p>',
    });

    expect(order.reason).toBe('Slide: Rock & mud');
  });

  it('is seasonal when it calls itself so', async () => {
    expect((await readForest({ ordername: 'Elk Range Seasonal Closure' })).order.type).toBe(
      'seasonal',
    );
  });

  it('links only to the web', async () => {
    expect((await readForest({ hyperlink: 'file:///T:/order.pdf' })).order.url).toBeNull();
  });

  it.each([
    ['Elk Ridge Closure', 'everyone'],
    ['Elk Ridge Motorized Vehicle Closure', 'motorized'],
    ['Elk Ridge Snowmobile Closure', 'motorized'],
    ['Elk Ridge Snowmobile Trail Closure', 'everyone'],
    ['Elk Ridge Wheeled Vehicle Closure', 'wheeled_vehicles'],
    ['Elk Ridge Motorized and Non-Motorized Closure', 'everyone'],
  ])('named "%s" is closed to %s', async (ordername, closedTo) => {
    expect((await readForest({ ordername })).order.closedTo).toBe(closedTo);
  });
});

describe('a fire closure', () => {
  it('is named for its fire when the order has no name', async () => {
    expect((await readFire({ FireName: 'Pine Butte' })).order.name).toBe('Pine Butte Fire closure');
  });

  it('runs until further notice when it is active with no end', async () => {
    expect((await readFire({ ClosureEndDate: null })).order.endsAt).toBeNull();
  });

  it('is over when its end has passed, although it is marked active', async () => {
    expect((await readFire({ ClosureEndDate: noonUtc('2027-01-06') })).orders).toEqual([]);
  });

  it('is over when it is marked inactive', async () => {
    expect((await readFire({ ClosureStatus: 'Inactive' })).orders).toEqual([]);
  });

  it('keeps both its area and its routes', async () => {
    const { orders } = await readFire({}, { geometry: aTrail().geometry });

    expect(orders.map((order) => order.geometry.type)).toEqual(['Polygon', 'LineString']);
  });
});
