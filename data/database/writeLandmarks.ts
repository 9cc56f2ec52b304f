import type { Landmark } from '@/common/landmark';
import { searchKeyOf, searchTextOf } from '@/utils/search/searchText';
import type { Database } from './database';
import { saveFeedFact } from './feedFacts';
import { insertIncomingSql, type Slices, writeWhenWhole } from './incoming';

const ANSWER = 'landmarks';
const COLUMNS = ['name', 'search_text', 'search_key', 'type', 'whereabouts', 'lon', 'lat'] as const;

function toRow(landmark: Landmark): Record<(typeof COLUMNS)[number], unknown> {
  const [lon, lat] = landmark.position;
  return {
    name: landmark.name,
    search_text: searchTextOf(landmark.name),
    search_key: searchKeyOf(landmark.name),
    type: landmark.type,
    whereabouts: landmark.where,
    lon,
    lat,
  };
}

export function replaceLandmarks(
  db: Database,
  slices: Slices<Landmark>,
  etag: string | null,
): Promise<void> {
  return writeWhenWhole(db, { answer: ANSWER, slices, toRow }, async (tx) => {
    await tx.run('DELETE FROM landmarks');
    await tx.run(insertIncomingSql('landmarks', COLUMNS), [ANSWER]);
    await saveFeedFact(tx, 'landmarksEtag', etag);
  });
}
