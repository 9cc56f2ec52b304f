import { bboxOf } from '@/common/bbox';
import type { AreaGeometry, Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { type AreaDraft, newDraft } from '@/server/improve/draft';
import { AreaIndex } from '@/server/improve/geometry/AreaIndex';
import { areaOf, polygonsOf } from '@/server/improve/geometry/polygons';
import { tidyArea } from '@/server/improve/geometry/tidyArea';
import { lastingId } from '@/server/improve/lastingId';
import { webPageLinks } from '@/server/improve/text/links';
import type { AreaRow } from '@/server/sources/areaRow';
import { SOURCES } from '@/server/sources/catalog';
import type { Tally } from '@/server/sources/tally';

/** Each area as one feature, made of its parcels that reach into the coverage. */
export function areaDrafts(
  rows: AreaRow[],
  coverage: AreaGeometry | null,
  tally: Tally,
): AreaDraft[] {
  const isCovered = coverageTest(coverage);
  const drafts: AreaDraft[] = [];
  for (const [id, parcels] of groupBy(westToEast(rows), (row) =>
    lastingId('area', row.source, row.key),
  )) {
    const [row] = parcels;
    const polygons = parcels
      .flatMap((parcel) => polygonsOf(parcel.geometry))
      .filter(([outerRing]) => outerRing.some(isCovered));
    if (polygons.length === 0) {
      tally.drop(row.source, 'outside the three states');
      continue;
    }
    const geometry = tidyArea(areaOf(polygons));
    if (geometry) drafts.push(toDraft(id, row, geometry));
    else tally.drop(row.source, 'no outline');
  }
  return drafts;
}

/** Without the states' outlines, everything counts as covered. */
function coverageTest(coverage: AreaGeometry | null): (position: Position) => boolean {
  if (!coverage) return () => true;
  const index = new AreaIndex([{ geometry: coverage }]);
  return (position) => index.holding(position).length > 0;
}

/** An order that does not depend on the files. */
function westToEast(rows: AreaRow[]): AreaRow[] {
  return rows
    .map((row) => ({ row, bbox: bboxOf(row.geometry) }))
    .sort((a, b) => a.bbox[0] - b.bbox[0] || a.bbox[1] - b.bbox[1])
    .map(({ row }) => row);
}

function toDraft(id: string, row: AreaRow, geometry: AreaGeometry): AreaDraft {
  return newDraft({
    id,
    source: row.source,
    kind: 'area',
    subkind: row.subkind,
    name: row.name,
    geometry,
    activities: row.subkind === 'ski_area' ? ['alpine_ski'] : [],
    owner: row.owner,
    manager: row.manager,
    links: webPageLinks(row.website ?? ''),
    credit: row.source === 'osm' ? SOURCES.osm.credit : undefined,
  });
}
