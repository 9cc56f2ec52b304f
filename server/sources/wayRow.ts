import { isLine, type LineGeometry } from '@/common/geometry';
import type { Activity, GroomingType, SnowmobileRule } from '@/common/vocabulary';
import type { Season } from '@/server/improve/draft';
import type { SourceId } from './catalog';
import { readRows, type SourceFolder, type SourceRow } from './rows';

/** One stretch of a road or trail, with only what its own fields say. */
export type WayRow = {
  source: SourceId;
  /** Shared by the stretches of one way, and the same from month to month. */
  key: string;
  type: 'road' | 'summer_trail' | 'snow_trail' | 'downhill_run';
  name: string | null;
  number: string | null;
  manager: string | null;
  geometry: LineGeometry;
  snowmobileRule: SnowmobileRule;
  activities?: Activity[];
  groomingType?: GroomingType;
  season?: Season;
};

type LineRow = SourceRow & { geometry: LineGeometry };

/** The rows of a source that should hold nothing but lines. */
export async function* readLineRows(
  folder: SourceFolder,
  source: SourceId,
): AsyncGenerator<LineRow> {
  for await (const { id, geometry, fields } of readRows(folder, source)) {
    if (geometry && isLine(geometry)) yield { id, geometry, fields };
    else folder.tally.drop(source, 'no line');
  }
}
