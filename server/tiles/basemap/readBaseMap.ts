import { type AreaGeometry, isArea, isLine } from '@/common/geometry';
import { tidyArea } from '@/server/improve/geometry/tidyArea';
import { type SourceFolder, type SourceRow, readRows } from '@/server/sources/rows';
import { Tally } from '@/server/sources/tally';
import { coastFeatures } from './coast';
import { lineFeatures } from './lines';
import type { MapFeature } from './mapFeature';
import { type HeightAt, nameFeatures } from './names';
import { waterFeatures } from './waterAreas';

/** Everything in the vector tiles but the contours. Rows that the map does not draw are ignored. */
export async function* readBaseMap(
  sourcesDir: string,
  heightAt: HeightAt,
): AsyncGenerator<MapFeature> {
  const folder = { dir: sourcesDir, tally: new Tally() };
  yield* coastFeatures(await readLand(folder));
  for await (const row of readRows(folder, 'basemap')) yield* featuresOf(row, heightAt);
}

async function readLand(folder: SourceFolder): Promise<AreaGeometry[]> {
  const land: AreaGeometry[] = [];
  for await (const { geometry } of readRows(folder, 'land')) {
    const outline = geometry && isArea(geometry) && tidyArea(geometry);
    if (outline) land.push(outline);
  }
  return land;
}

/** What to draw for a row of OpenStreetMap tags. */
function featuresOf(row: SourceRow, heightAt: HeightAt): MapFeature[] {
  const { geometry } = row;
  if (!geometry) return [];
  if (isLine(geometry)) return lineFeatures(row, geometry);
  if (isArea(geometry)) return waterFeatures(row, geometry);
  return nameFeatures(row, geometry, heightAt);
}
