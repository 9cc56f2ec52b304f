import { type SourceRow, textField } from '@/server/sources/rows';
import type { OrderFormat, OrderRow } from './orderFormat';

/** Any other status, or none, leaves it to the dates. */
const NOT_IN_FORCE =
  /inactive|not active|expired|rescinded|terminated|lifted|superseded|cancel|draft/i;

function reasonToDrop(row: SourceRow): string | null {
  return NOT_IN_FORCE.test(textField(row, 'closurestatus') ?? '') ? 'not in force' : null;
}

function read(row: SourceRow): OrderRow {
  const fire = textField(row, 'firename')?.replace(/ fire$/i, '');
  return {
    number: textField(row, 'closureordernumber'),
    name: textField(row, 'closureordername') ?? (fire ? `${fire} Fire closure` : 'Fire closure'),
    description: textField(row, 'closuredescription'),
    type: 'emergency',
    url: textField(row, 'closureurllink'),
    starts: textField(row, 'closurestartdate'),
    ends: textField(row, 'closureenddate'),
    rescinded: null,
  };
}

export const FIRE_CLOSURES: OrderFormat = { source: 'usfs-fire-closures', reasonToDrop, read };
