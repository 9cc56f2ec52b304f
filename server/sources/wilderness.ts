import { type AreaRow, readNamedOutlines } from './areaRow';
import { SOURCES } from './catalog';
import type { SourceFolder } from './rows';

export async function readWilderness(folder: SourceFolder): Promise<AreaRow[]> {
  const areas: AreaRow[] = [];
  for await (const row of readNamedOutlines(folder, 'usfs-wilderness', 'wildernessname')) {
    areas.push({
      source: 'usfs-wilderness',
      subkind: 'wilderness',
      // The name is set by law, while two areas may share a `wid`.
      key: row.name,
      name: row.name,
      geometry: row.geometry,
      owner: SOURCES['usfs-wilderness'].credit,
      manager: '',
    });
  }
  return areas;
}
