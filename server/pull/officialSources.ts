import { point } from '@turf/helpers';
import { z } from 'zod';
import { STATES } from '@/common/vocabulary';
import type { SourceId } from '@/server/sources/catalog';
import type { GeoJsonRow } from '@/server/sources/writeRows';
import { layers } from './arcGisLayer';
import type { FetchRows, Pull } from './download';
import { featureCollectionSchema } from './featureCollection';
import { getJson, withRetries } from './request';

const FIRE_CLOSURES = 'R06_FireClosureOrders_PublicView/FeatureServer';

export const censusStates = layers('census', ['TIGERweb/State_County/MapServer/18'], {
  where: `STUSAB IN ('${STATES.join("','")}')`,
});

/** The sources that are copied just as their publishers give them. */
export const OFFICIAL_SOURCES = new Map<SourceId, FetchRows>([
  ['usfs-forest-orders', layers('forestOrders', ['R04_Forest_Orders_PUBLIC_VIEW/FeatureServer/0'])],
  [
    'usfs-fire-closures',
    layers('forestOrders', [`${FIRE_CLOSURES}/0`, `${FIRE_CLOSURES}/1`, `${FIRE_CLOSURES}/2`]),
  ],
  ['usfs-trails', forestLayer('TrailNFSPublish_01', 0)],
  ['usfs-roads', forestLayer('MVUM_01', 1)],
  ['usfs-motor-trails', forestLayer('MVUM_01', 2)],
  ['usfs-sites', forestLayer('RecInfraRecreationSites_02', 0)],
  ['usfs-recreation-areas', forestLayer('RecreationOpportunities_01', 0)],
  ['usfs-recreation-activities', forestLayer('RecreationAreaActivities_01', 0)],
  ['usfs-forests', forestLayer('ForestSystemBoundaries_01', 0)],
  ['usfs-wilderness', forestLayer('Wilderness_01', 0)],
  ['nps-trails', layers('parkService', ['NPS_Public_Trails_Geographic/FeatureServer/0'])],
  [
    'padus-parks',
    layers('protectedAreas', ['Fee_Managers_PADUS/FeatureServer/0'], {
      where: "Des_Tp IN ('NP','SP')",
    }),
  ],
  ['census-states', censusStates],
  ['snotel-stations', snotelStations],
  ['avalanche-zones', avalancheZones],
]);

function forestLayer(service: string, layer: number): FetchRows {
  return layers('forestService', [`EDW_${service}/MapServer/${layer}`]);
}

/** Every state has stations, so an empty list is a fault. */
const stationsSchema = z
  .array(z.looseObject({ latitude: z.number(), longitude: z.number() }))
  .min(1);

async function* snotelStations(pull: Pull): AsyncGenerator<GeoJsonRow> {
  const url = `${pull.services.snotel}/stations`;
  for (const state of STATES) {
    const params = { stationTriplets: `*:${state}:SNTL`, activeOnly: true };
    const stations = await withRetries(pull, () => getJson(url, params, stationsSchema));
    yield* stations.map((station) => point([station.longitude, station.latitude], station));
  }
}

async function* avalancheZones(pull: Pull): AsyncGenerator<GeoJsonRow> {
  const url = `${pull.services.avalanche}/products/map-layer`;
  const zones = await withRetries(pull, () => getJson(url, {}, featureCollectionSchema));
  yield* zones.features;
}
