import type { Position } from '@/common/geometry';
import type { FeatureKind } from '@/common/vocabulary';
import { signName } from '@/server/improve/text/signName';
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
  return distinctRows(rows, tally).map(toPlaceRow);
}

function toPlaceRow(row: SheetRow): PlaceRow {
  const kind = row.optional('kind', parseKind);
  const fields = typedFields(row);
  const { name } = fields.values;
  // Sno-parks are spelled one way all over the map. Any other name stays as typed.
  if (name && kind === 'snopark') fields.values.name = signName(name);
  return {
    id: row.required('id', parseId),
    kind,
    position: optionalPosition(row),
    hidden: row.optional('hidden', parseYesOrNo) ?? false,
    ...fields,
    sheetRow: row,
  };
}
