import path from 'node:path';
import { feature } from '@turf/helpers';
import type { Feature } from 'geojson';
import { DateTime } from 'luxon';
import { COVERED_BBOX } from '@/server/regions';
import { writeWholeFile } from '@/server/replaceFile';
import type { SourceId } from '@/server/sources/catalog';
import { writeRows } from '@/server/sources/writeRows';
import { atlasLand } from '@/server/tiles/basemap/atlasLand';
import type { SampleArea } from './SampleArea';
import { SAMPLE_AREAS } from './areas';
import { CITIES, baseMap } from './baseMap';
import { forestOrders } from './closures';
import { eventsSheet } from './events';
import { avalancheZones, forests, wilderness } from './outlines';
import { forestSites, osmPlaces, stations } from './places';
import { borders, stateOutlines } from './states';
import { terrain } from './terrain';
import { forestRoads, forestTrails, pistes } from './trails';

const SAMPLE_CREDIT = 'Invented sample data\nNot for travel';
const REAL_CREDITS: Partial<Record<string, string>> = {
  'census-states': 'US Census Bureau\nPublic domain',
  land: 'Natural Earth\nPublic domain',
};

/** Fills a `SOURCES_DIR` with three invented winter areas. The same day gives the same bytes. */
export async function writeSample(dir: string, today: Date): Promise<void> {
  const day = DateTime.fromJSDate(today, { zone: 'utc' }).startOf('day');
  const write = (file: string, content: string | Uint8Array): Promise<void> =>
    writeWholeFile(path.join(dir, file), content);

  const sources = rowsBySource(day);
  for (const [source, rows] of Object.entries(sources)) {
    await writeRows(path.join(dir, source, 'sample.geojsonl.gz'), rows);
  }
  for (const area of SAMPLE_AREAS) await write(`terrain/sample-${area.index}.tif`, terrain(area));
  await write('curated/events.csv', eventsSheet(day));

  for (const source of [...Object.keys(sources), 'terrain', 'curated']) {
    await write(`${source}/credit.txt`, REAL_CREDITS[source] ?? SAMPLE_CREDIT);
  }
}

function rowsBySource(today: DateTime): Partial<Record<SourceId, Feature[]>> {
  const inEachArea = (rowsOf: (area: SampleArea, today: DateTime) => Feature[]): Feature[] =>
    SAMPLE_AREAS.flatMap((area) => rowsOf(area, today));
  return {
    'usfs-trails': inEachArea(forestTrails),
    'usfs-roads': inEachArea(forestRoads),
    'usfs-sites': inEachArea(forestSites),
    'usfs-forests': inEachArea(forests),
    'usfs-wilderness': inEachArea(wilderness),
    'usfs-forest-orders': inEachArea(forestOrders),
    'snotel-stations': inEachArea(stations),
    'avalanche-zones': inEachArea(avalancheZones),
    'census-states': stateOutlines(),
    osm: [...inEachArea(pistes), ...inEachArea(osmPlaces)],
    basemap: [...inEachArea(baseMap), ...CITIES, ...borders()],
    land: atlasLand(COVERED_BBOX).map((outline) => feature(outline)),
  };
}
