import type { LineGeometry, PointGeometry } from '@/common/geometry';
import type { Draft } from '@/server/improve/draft';
import { filesOf, type SourceFolder } from '@/server/sources/rows';
import { distinctRows } from './distinctRows';
import { EVENT_COLUMNS, toEvent } from './events';
import { PLACE_COLUMNS, type PlaceRow, placeRows } from './placeRows';
import { readSheet } from './readSheet';
import { readTrailRows, toTrails } from './trails';

type Curated = {
  places: PlaceRow[];
  trails: Draft<LineGeometry>[];
  events: Draft<PointGeometry>[];
};

const FILE_NAMES = {
  places: /^places.*\.csv$/i,
  events: /^events.*\.csv$/i,
  trails: /\.geojsonl(\.gz)?$/i,
};
const ANY_DATA_FILE = /^(places|events|trails)|\.(csv|tsv|xlsx?|ods|(geo)?json|gpx|km[lz])$/i;

/** The operator's own files, any of which may be absent. A bad cell throws an InputError. */
export async function readCurated({ dir, tally }: SourceFolder): Promise<Curated> {
  const files = (name: RegExp): string[] => filesOf(dir, 'curated', name);
  const places = files(FILE_NAMES.places).flatMap((file) => readSheet(file, PLACE_COLUMNS, tally));
  const events = files(FILE_NAMES.events).flatMap((file) => readSheet(file, EVENT_COLUMNS, tally));
  const trails = (
    await Promise.all(files(FILE_NAMES.trails).map((file) => readTrailRows(file, tally)))
  ).flat();

  const read = Object.values(FILE_NAMES).flatMap(files);
  if (read.length > 0) tally.countRows('curated', places.length + events.length + trails.length);
  for (const file of files(ANY_DATA_FILE).filter((each) => !read.includes(each))) {
    tally.reportProblem(
      'curated',
      `${file}: not read. Save it as places.csv, events.csv or trails.geojsonl.gz.`,
    );
  }
  return {
    places: placeRows(places, tally),
    trails: toTrails(trails),
    events: distinctRows(events, tally).map(toEvent),
  };
}
