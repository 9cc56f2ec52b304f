import type { Position } from '@/common/geometry';
import type { FeatureKind } from '@/common/vocabulary';
import type { Tally } from '@/server/sources/tally';
import type { SheetRow } from './SheetRow';
import { optionalPosition, parseId, parseYesOrNo } from './cells';
import { parseKind } from './choices';
import { distinctRows } from './distinctRows';
import { FIELD_COLUMNS, type TypedFields, typedFields } from './typedFields';

export const PLACE_COLUMNS = ['id', 'kind', 'latitude', 'longitude', 'hidden', ...FIELD_COLUMNS];

/** A row of places.csv: a new place, or changes to the feature that has its id. */
export type PlaceRow = TypedFields & {
  id: string;
  kind?: FeatureKind;
  position?: Position;
  hidden: boolean;
  /** For a fault that shows only beside the other sources. */
  sheetRow: SheetRow;
};

export function placeRows(rows: SheetRow[], tally: Tally): PlaceRow[] {
  return distinctRows(rows, tally).map((row) => ({
    id: row.required('id', parseId),
    kind: row.optional('kind', parseKind),
    position: optionalPosition(row),
    hidden: row.optional('hidden', parseYesOrNo) ?? false,
    ...typedFields(row),
    sheetRow: row,
  }));
}
