import { isAccessKind } from '@/common/vocabulary';
import { newDraft } from '@/server/improve/draft';
import { LASTING_ID } from '@/server/improve/lastingId';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';
import { OFFICIAL_PLACE_ID } from '@/server/improve/places/placeIds';
import { requiredPosition } from '@/server/sources/curated/cells';
import { parseKind } from '@/server/sources/curated/choices';
import type { PlaceRow } from '@/server/sources/curated/placeRows';
import type { Tally } from '@/server/sources/tally';
import { withTypedFields } from './withTypedFields';

/** The places of the sheet's rows whose ids no other source has. */
export function addedPlaces(sheet: PlaceRow[], knownIds: Set<string>, tally: Tally): PlaceDraft[] {
  const places: PlaceDraft[] = [];
  for (const row of sheet.filter(({ id }) => !knownIds.has(id))) {
    if (!isMeantToAdd(row)) {
      // A publisher may drop a corrected feature any month, and that must not stop the import.
      tally.drop('curated', 'corrects no feature');
      tally.reportProblem(
        'curated',
        row.sheetRow.fault('id', `no feature has the id "${row.id}"`).message,
      );
    } else if (row.hidden) {
      tally.drop('curated', 'hidden');
    } else {
      places.push(toPlace(row));
    }
  }
  return places;
}

export function refuseUnlessPlaceKind({ kind, sheetRow }: PlaceRow): void {
  if (kind === 'trail') throw sheetRow.fault('kind', 'add a trail in trails.geojsonl.gz');
  if (kind === 'event') throw sheetRow.fault('kind', 'add an event in events.csv');
}

/**
 * A new place needs a name, a kind and a position. A row with two of them has forgotten the third,
 * unless its id is one that an import gave.
 */
function isMeantToAdd({ id, values, kind, position }: PlaceRow): boolean {
  const given = [values.name, kind, position].filter(Boolean).length;
  const hasImportedId = OFFICIAL_PLACE_ID.test(id) || LASTING_ID.test(id);
  return given === 3 || (given === 2 && !hasImportedId);
}

function toPlace(row: PlaceRow): PlaceDraft {
  refuseUnlessPlaceKind(row);
  const kind = row.sheetRow.required('kind', parseKind);
  const place: PlaceDraft = newDraft({
    id: row.id,
    kind,
    name: row.sheetRow.required('name', String),
    geometry: { type: 'Point', coordinates: requiredPosition(row.sheetRow) },
    source: 'curated',
    facilities: isAccessKind(kind) ? ['parking'] : [],
  });
  return withTypedFields(kind === 'business' ? { ...place, daysOpen: [] } : place, row);
}
