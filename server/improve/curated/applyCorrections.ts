import type { Draft } from '@/server/improve/draft';
import type { PlaceRow } from '@/server/sources/curated/placeRows';
import { refuseUnlessPlaceKind } from './addedPlaces';
import { withTypedFields } from './withTypedFields';

/** The features as the operator's sheet corrects them, without the ones that it hides. */
export function applyCorrections<Item extends Draft>(drafts: Item[], sheet: PlaceRow[]): Item[] {
  const rowsById = new Map(sheet.map((row) => [row.id, row]));
  return drafts.flatMap((draft) => {
    const row = rowsById.get(draft.id);
    if (!row) return [draft];
    return row.hidden ? [] : [withTypedFields(withKindAndPosition(draft, row), row)];
  });
}

function withKindAndPosition<Item extends Draft>(draft: Item, row: PlaceRow): Item {
  const { kind = draft.kind, position, sheetRow } = row;
  const isPoint = draft.geometry.type === 'Point';
  if (position && !isPoint)
    throw sheetRow.fault('latitude', `${draft.name} is no point, so it cannot be moved`);
  if (kind !== draft.kind) {
    if (!isPoint || draft.event)
      throw sheetRow.fault('kind', `the kind of ${draft.name} cannot be changed`);
    refuseUnlessPlaceKind(row);
  }
  // Whatever the operator gives a winter sport, or calls a sno-park, is a winter destination.
  const isForWinter = kind === 'snopark' || Boolean(row.values.activities?.length);
  return {
    ...draft,
    kind,
    subkind: kind === draft.kind ? draft.subkind : undefined,
    geometry: position ? { type: 'Point', coordinates: position } : draft.geometry,
    seasonLayer: isForWinter ? 'winter' : draft.seasonLayer,
  };
}
