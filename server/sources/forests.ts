import { type AreaRow, readNamedOutlines } from './areaRow';
import { SOURCES } from './catalog';
import { type SourceFolder, textField } from './rows';

/** A forest's key is the code by which its trails name it. */
export async function readForests(folder: SourceFolder): Promise<AreaRow[]> {
  const forests: AreaRow[] = [];
  for await (const row of readNamedOutlines(folder, 'usfs-forests', 'forestname')) {
    forests.push({
      source: 'usfs-forests',
      subkind: 'forest',
      key: textField(row, 'forestorgcode') ?? row.name,
      name: row.name,
      geometry: row.geometry,
      owner: SOURCES['usfs-forests'].credit,
      manager: row.name,
    });
  }
  return forests;
}
