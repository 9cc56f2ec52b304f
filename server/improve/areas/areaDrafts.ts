import type { AreaGeometry } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { type AreaDraft, newDraft } from '@/server/improve/draft';
import { AreaIndex } from '@/server/improve/geometry/AreaIndex';
import { areaOf, polygonsOf } from '@/server/improve/geometry/polygons';
import { tidyArea } from '@/server/improve/geometry/tidyArea';
import { lastingId } from '@/server/improve/lastingId';
import { webPageLinks } from '@/server/improve/text/links';
import { signName } from '@/server/improve/text/signName';
import type { AreaRow } from '@/server/sources/areaRow';
import { SOURCES } from '@/server/sources/catalog';
import type { Tally } from '@/server/sources/tally';

/** Each area as one feature, made of its parcels that reach into the coverage. */
export function areaDrafts(
  rows: AreaRow[],
  coverage: AreaGeometry | null,
  tally: Tally,
): AreaDraft[] {
  const covered = coverage && new AreaIndex([{ geometry: coverage }]);
  const drafts: AreaDraft[] = [];
  for (const [id, parcels] of groupBy(rows, (row) => lastingId('area', row.source, row.key))) {
    const [row] = parcels;
    const polygons = parcels
      .flatMap((parcel) => polygonsOf(parcel.geometry))
      .filter(
        ([ring]) => !covered || ring.some((position) => covered.holding(position).length > 0),
      );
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

function toDraft(id: string, row: AreaRow, geometry: AreaGeometry): AreaDraft {
  return newDraft({
    id,
    source: row.source,
    kind: 'area',
    subkind: row.subkind,
    name: signName(row.name),
    geometry,
    activities: row.subkind === 'ski_area' ? ['alpine_ski'] : [],
    owner: row.owner,
    manager: row.manager,
    links: webPageLinks(row.website ?? ''),
    credit: row.source === 'osm' ? SOURCES.osm.credit : undefined,
  });
}
