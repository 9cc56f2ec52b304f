import { type AreaGeometry, isArea } from '@/common/geometry';
import { signName } from '@/server/improve/text/signName';
import type { SourceId } from './catalog';
import { readRows, type SourceFolder, type SourceRow, textField } from './rows';

/** A forest, Wilderness, park or ski area, or one parcel of it. */
export type AreaRow = {
  source: SourceId;
  subkind: 'forest' | 'wilderness' | 'park' | 'ski_area';
  /** Shared by the parcels of one area, and the same from month to month. */
  key: string;
  name: string;
  geometry: AreaGeometry;
  owner: string;
  manager: string;
  website?: string;
};

type NamedOutline = SourceRow & { name: string; geometry: AreaGeometry };

/** The rows of a source that should hold nothing but named outlines. */
export async function* readNamedOutlines(
  folder: SourceFolder,
  source: SourceId,
  nameField: string,
): AsyncGenerator<NamedOutline> {
  for await (const row of readRows(folder, source)) {
    const name = textField(row, nameField);
    if (name === null) folder.tally.drop(source, 'no name');
    else if (!row.geometry || !isArea(row.geometry)) folder.tally.drop(source, 'no outline');
    else yield { ...row, name: signName(name), geometry: row.geometry };
  }
}
