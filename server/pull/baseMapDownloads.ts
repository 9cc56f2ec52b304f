import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { feature } from '@turf/helpers';
import type { SourceId } from '@/server/sources/catalog';
import { ROWS_FILE } from '@/server/sources/rows';
import { type GeoJsonRow, writeRows } from '@/server/sources/writeRows';
import { atlasLand } from '@/server/tiles/basemap/atlasLand';
import { layers } from './arcGisLayer';
import { type Download, type FetchRows, type Pull, atLeastOne } from './download';
import { censusStates } from './officialSources';
import {
  type Relabel,
  asBorder,
  asHighway,
  asPeakOrPass,
  asRiver,
  asTown,
  asWater,
} from './relabel';

/** Tells these files from the operator's own in the same folder. */
const PULLED = 'pulled-';

/** Simplified by the server to about five metres, which the finest tiles cannot tell apart. */
const SIMPLIFIED = { maxAllowableOffset: 0.00005, geometryPrecision: 5 };

const ROADS = 'TIGERweb/Transportation/MapServer';
const HYDRO = 'TIGERweb/Hydro/MapServer';
const PLACES = 'Census2020/Places_CouSub_ConCity_SubMCD/MapServer';

const mainRoads = layers('census', [`${ROADS}/2`, `${ROADS}/6`], SIMPLIFIED);
const rivers = layers('census', [`${HYDRO}/0`], { ...SIMPLIFIED, where: "NAME LIKE '% Riv'" });
const waterOverTenAcres = layers('census', [`${HYDRO}/1`], {
  ...SIMPLIFIED,
  where: 'AREAWATER > 40000',
});
const towns = layers('census', [`${PLACES}/4`, `${PLACES}/5`], { returnGeometry: false });
const peaksAndPasses = layers('placeNames', ['geonames/MapServer/5'], {
  where: "gaz_featureclass IN ('Summit','Gap')",
});

/** A plain base map from government records, for an operator with no OpenStreetMap extract. */
export function baseMapDownloads(): Download[] {
  return [
    download('basemap', 'roads', relabelled(mainRoads, asHighway)),
    download('basemap', 'rivers', relabelled(rivers, asRiver)),
    download('basemap', 'water', relabelled(waterOverTenAcres, asWater)),
    download('basemap', 'towns', relabelled(towns, asTown)),
    download('basemap', 'peaks', relabelled(peaksAndPasses, asPeakOrPass)),
    download('basemap', 'borders', relabelled(censusStates, asBorder)),
    download('land', 'outlines', land),
  ];
}

function download(source: SourceId, part: string, fetchRows: FetchRows): Download {
  return {
    source,
    part,
    async save(dir, pull) {
      const file = path.join(dir, `${PULLED}${part}.geojsonl.gz`);
      // Added beside an extract, it would draw every road and name twice.
      if (!existsSync(file) && holdsOwnFiles(dir)) {
        return 'left out, because the folder holds files of your own';
      }
      return `saved ${await writeRows(file, atLeastOne(fetchRows(pull)))} rows`;
    },
  };
}

function holdsOwnFiles(dir: string): boolean {
  const names = existsSync(dir) ? readdirSync(dir) : [];
  return names.some((name) => ROWS_FILE.test(name) && !name.startsWith(PULLED));
}

function relabelled(fetchRows: FetchRows, relabel: Relabel): FetchRows {
  return async function* (pull) {
    for await (const row of fetchRows(pull)) {
      const tagged = relabel(row);
      if (tagged) yield tagged;
    }
  };
}

/** A state's legal outline lies three miles out. The base map's water draws the true shore inside. */
async function* land(pull: Pull): AsyncGenerator<GeoJsonRow> {
  yield* censusStates(pull);
  yield* atlasLand(pull.bbox).map((outline) => feature(outline));
}
