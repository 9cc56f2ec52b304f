import { isArea } from '@/common/geometry';
import { signName } from '@/server/improve/text/signName';
import type { AreaRow } from './areaRow';
import { readRows, type SourceFolder, textField } from './rows';

/** The ski areas that OpenStreetMap outlines. One that it marks with a point is read as a place. */
export async function readSkiAreas(folder: SourceFolder): Promise<AreaRow[]> {
  const skiAreas: AreaRow[] = [];
  for await (const row of readRows(folder, 'osm')) {
    if (textField(row, 'landuse') !== 'winter_sports') continue;
    if (!row.geometry || !isArea(row.geometry)) continue;
    const name = textField(row, 'name');
    if (name === null) {
      folder.tally.drop('osm', 'ski area with no name');
      continue;
    }
    skiAreas.push({
      source: 'osm',
      subkind: 'ski_area',
      key: row.id ?? name,
      name: signName(name),
      geometry: row.geometry,
      owner: '',
      manager: textField(row, 'operator') ?? '',
      website: textField(row, 'website') ?? undefined,
    });
  }
  return skiAreas;
}
