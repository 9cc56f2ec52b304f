import { type Geometry, isArea, isLine } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { roundPosition } from '@/common/lines/roundPosition';
import type { Order } from '@/server/closures/order';
import { lastingId } from '@/server/improve/lastingId';
import { webUrl } from '@/server/improve/text/links';
import { plainText } from '@/server/improve/text/plainText';
import type { SourceId } from '@/server/sources/catalog';
import { readRows, type SourceFolder, type SourceRow } from '@/server/sources/rows';
import type { Tally } from '@/server/sources/tally';
import { timeZoneAt } from '@/server/timeZoneAt';
import { closedToOf } from './closedToOf';
import { FIRE_CLOSURES } from './fireClosures';
import { FOREST_ORDERS } from './forestOrders';
import { mergeOrderRows } from './mergeOrderRows';
import { orderDates, unreadableDates } from './orderDates';
import type { OrderFormat, OrderRow } from './orderFormat';

/** A closure has one shape, so an order's areas, its routes and each of its sites stand apart. */
function partOfOrder(geometry: Geometry): string {
  if (isArea(geometry)) return 'areas';
  if (isLine(geometry)) return 'routes';
  return roundPosition(geometry.coordinates).join();
}

function toOrder(source: SourceId, row: OrderRow, geometry: Geometry): Order {
  const description = plainText(row.description ?? '').replace(/\s+/g, ' ');
  return {
    id: lastingId('order', source, row.number ?? row.name, partOfOrder(geometry)),
    source,
    featureId: null,
    name: row.name,
    type: row.type,
    reason: description ? `${row.name}: ${description}` : row.name,
    closedTo: closedToOf(row.name),
    url: row.url && webUrl(row.url.replaceAll(' ', '%20')),
    geometry,
    ...orderDates(row, timeZoneAt(geometry)),
  };
}

/** What one row closes, or null when it closes nothing. The tally hears why. */
function readRow(row: SourceRow, format: OrderFormat, tally: Tally, now: Date): Order | null {
  const { source } = format;
  const reasonToDrop = format.reasonToDrop(row);
  if (reasonToDrop) {
    tally.drop(source, reasonToDrop);
    return null;
  }

  const fields = format.read(row);
  if (!row.geometry) {
    reportShapeless(tally, source, fields.name);
    return null;
  }
  for (const date of unreadableDates(fields)) {
    tally.reportProblem(source, `${fields.name}: the date "${date}" cannot be read.`);
  }

  // The dates decide, because rows stay marked "Active" long after their order has expired.
  const order = toOrder(source, fields, row.geometry);
  if (order.endsAt === null || order.endsAt > now) return order;
  tally.drop(source, 'has ended');
  return null;
}

function reportShapeless(tally: Tally, source: SourceId, name: string): void {
  tally.drop(source, 'no geometry');
  tally.reportProblem(source, `${name} has no shape. If it is in force, use "closure add".`);
}

async function readSource(folder: SourceFolder, format: OrderFormat, now: Date): Promise<Order[]> {
  const rows: Order[] = [];
  for await (const row of readRows(folder, format.source)) {
    const order = readRow(row, format, folder.tally, now);
    if (order) rows.push(order);
  }

  return [...groupBy(rows, (row) => row.id).values()].flatMap((rowsOfOneOrder) => {
    const order = mergeOrderRows(rowsOfOneOrder);
    if (!order) reportShapeless(folder.tally, format.source, rowsOfOneOrder[0].name);
    return order ?? [];
  });
}

/** The forest orders and fire closures that close something, now or later. */
export async function readOrders(folder: SourceFolder, now: Date): Promise<Order[]> {
  const forestOrders = await readSource(folder, FOREST_ORDERS, now);
  const fireClosures = await readSource(folder, FIRE_CLOSURES, now);
  return [...forestOrders, ...fireClosures];
}
