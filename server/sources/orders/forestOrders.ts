import { type SourceRow, textField } from '@/server/sources/rows';
import type { OrderFormat, OrderRow } from './orderFormat';

/** The others restrict camping, fires or shooting, and leave the land open. */
function isClosure(row: SourceRow): boolean {
  const kinds = [textField(row, 'forest_order'), textField(row, 'ordertype')];
  const stated = kinds.filter((kind) => kind !== null).join(' ');
  return /clos(ure|ed)/i.test(stated || (textField(row, 'ordername') ?? ''));
}

function isSeasonal(row: SourceRow): boolean {
  return ['temporaltype', 'ordertype', 'ordername'].some((field) =>
    /seasonal/i.test(textField(row, field) ?? ''),
  );
}

function read(row: SourceRow): OrderRow {
  return {
    number: textField(row, 'ordernum'),
    name: textField(row, 'ordername') ?? 'Forest closure order',
    description: textField(row, 'description'),
    type: isSeasonal(row) ? 'seasonal' : 'emergency',
    url: textField(row, 'hyperlink'),
    starts: textField(row, 'startdate'),
    ends: textField(row, 'enddate'),
    rescinded: textField(row, 'rescinddate'),
  };
}

export const FOREST_ORDERS: OrderFormat = {
  source: 'usfs-forest-orders',
  reasonToDrop: (row) => (isClosure(row) ? null : 'a restriction that closes nothing'),
  read,
};
