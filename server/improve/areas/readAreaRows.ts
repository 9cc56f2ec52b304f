import type { AreaRow } from '@/server/sources/areaRow';
import { readForests } from '@/server/sources/forests';
import { readParks } from '@/server/sources/parks';
import type { SourceFolder } from '@/server/sources/rows';
import { readSkiAreas } from '@/server/sources/skiAreas';
import { readWilderness } from '@/server/sources/wilderness';

export async function readAreaRows(folder: SourceFolder): Promise<AreaRow[]> {
  return [
    ...(await readForests(folder)),
    ...(await readWilderness(folder)),
    ...(await readParks(folder)),
    ...(await readSkiAreas(folder)),
  ];
}
