import { type Geometry, isArea, isLine } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { roundPosition } from '@/common/lines/roundPosition';
import { mergeOrderRows } from '@/server/closures/mergeOrderRows';
import { mergeShapes } from '@/server/closures/mergeShapes';
import type { Order, OrderReading, ShapelessOrder } from '@/server/closures/order';
import { lastingId } from '@/server/improve/lastingId';
import { webUrl } from '@/server/improve/text/links';
import { plainText } from '@/server/improve/text/plainText';
import type { SourceId } from '@/server/sources/catalog';
import { readRows, type SourceFolder } from '@/server/sources/rows';
import { timeZoneAt } from '@/server/timeZoneAt';
import { closedToOf } from './closedToOf';
import { FIRE_CLOSURES } from './fireClosures';
import { FOREST_ORDERS } from './forestOrders';
import { type OrderDates, orderDates, unreadableDates } from './orderDates';
import type { OrderFormat, OrderRow } from './orderFormat';

/** For a row with no shape to place it by: of our two zones, the one where a day ends last. */
const WESTERN_ZONE = 'America/Los_Angeles';

/** A row that closes something, now or later. */
type ClosingRow = OrderRow & OrderDates & { source: SourceId; geometry: Geometry | null };

function drawsSomething(geometry: Geometry | null): geometry is Geometry {
  return geometry !== null && mergeShapes([geometry]) !== null;
}

/** A closure has one shape, so an order's areas, its routes and each of its sites stand apart. */
const PARTS = ['areas', 'routes', 'sites'] as const;
type Part = (typeof PARTS)[number];

function idOf(row: ClosingRow, part: Part): string {
  // A name comes round again, and lifting one year's order must not lift the next year's.
  const key = row.number ?? `${row.name} ${row.starts}`;
  return lastingId('order', row.source, key, closedToOf(row.name), part);
}

function termsOf(row: ClosingRow, part: Part): Omit<Order, 'geometry'> {
  const description = plainText(row.description ?? '').replace(/\s+/g, ' ');
  return {
    id: idOf(row, part),
    source: row.source,
    featureId: null,
    name: row.name,
    type: row.type,
    reason: description ? `${row.name}: ${description}` : row.name,
    closedTo: closedToOf(row.name),
    url: row.url && webUrl(row.url.replaceAll(' ', '%20')),
    startsAt: row.startsAt,
    endsAt: row.endsAt,
  };
}

function toOrder(row: ClosingRow, geometry: Geometry): Order {
  if (isArea(geometry)) return { ...termsOf(row, 'areas'), geometry };
  if (isLine(geometry)) return { ...termsOf(row, 'routes'), geometry };
  const terms = termsOf(row, 'sites');
  const position = roundPosition(geometry.coordinates).join();
  return { ...terms, id: lastingId(terms.id, position), geometry };
}

function toShapeless(row: ClosingRow, part: Part): ShapelessOrder {
  return {
    idStart: idOf(row, part),
    withShape: (geometry) =>
      toOrder({ ...row, ...orderDates(row, timeZoneAt(geometry)) }, geometry),
  };
}

async function readClosingRows(
  folder: SourceFolder,
  format: OrderFormat,
  now: Date,
): Promise<ClosingRow[]> {
  const { source } = format;
  const rows: ClosingRow[] = [];
  for await (const row of readRows(folder, source)) {
    const fields = format.read(row);
    const dates = orderDates(fields, row.geometry ? timeZoneAt(row.geometry) : WESTERN_ZONE);
    // The dates decide, because rows stay marked "Active" long after their order has expired.
    const hasEnded = dates.endsAt !== null && dates.endsAt <= now;
    const reasonToDrop = format.reasonToDrop(row) ?? (hasEnded ? 'has ended' : null);
    if (reasonToDrop) {
      folder.tally.drop(source, reasonToDrop);
      continue;
    }
    for (const date of unreadableDates(fields)) {
      folder.tally.reportProblem(source, `${fields.name}: the date "${date}" cannot be read.`);
    }
    rows.push({ ...fields, ...dates, source, geometry: row.geometry });
  }
  return rows;
}

async function lacksFireAreas(folder: SourceFolder): Promise<boolean> {
  let hasRows = false;
  for await (const { geometry } of readRows(folder, FIRE_CLOSURES.source)) {
    if (!geometry || isArea(geometry)) return false;
    hasRows = true;
  }
  return hasRows;
}

/** The forest orders and fire closures that close something, now or later. */
export async function readOrders(folder: SourceFolder, now: Date): Promise<OrderReading> {
  const rows = [
    ...(await readClosingRows(folder, FOREST_ORDERS, now)),
    ...(await readClosingRows(folder, FIRE_CLOSURES, now)),
  ];

  const drawnRows: Order[] = [];
  const shapeless: ShapelessOrder[] = [];
  for (const row of rows) {
    if (drawsSomething(row.geometry)) {
      drawnRows.push(toOrder(row, row.geometry));
    } else {
      folder.tally.drop(row.source, 'no geometry');
      folder.tally.reportProblem(
        row.source,
        `${row.name} has no shape. If it is new, use "closure add".`,
      );
      shapeless.push(...PARTS.map((part) => toShapeless(row, part)));
    }
  }
  const rowsById = groupBy(drawnRows, (row) => row.id);
  return {
    drawn: [...rowsById.values()].map(mergeOrderRows),
    shapeless,
    lacksFireAreas: await lacksFireAreas(folder),
  };
}
