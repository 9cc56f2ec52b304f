import { bboxPolygon } from '@turf/bbox-polygon';
import { feature, lineString, multiPoint, point } from '@turf/helpers';
import { toWgs84 } from '@turf/projection';
import express from 'express';
import { geoTiffOf } from '@/dev/sample/geoTiff';
import { fakeArcGisLayer } from './fakeArcGisLayer';

/** Everything that the stand-in publishes lies here, on level ground. */
export const HERE = [-121.7, 44];
export const GROUND_M = 1500;

const aLine = (fields) => lineString([HERE, [-121.69, 44.01]], fields);
const anArea = (properties) => bboxPolygon([-121.71, 43.99, -121.68, 44.02], { properties });
const oregon = bboxPolygon([-123, 43, -120, 45], { properties: { STUSAB: 'OR' } });

const ROWS_BY_LAYER = {
  'EDW_TrailNFSPublish_01/MapServer/0': [aLine({ trail_name: 'FIR LOOP', trail_type: 'SNOW' })],
  'EDW_RecInfraRecreationSites_02/MapServer/0': [point(HERE, { site_name: 'FIR SNO-PARK' })],
  'R04_Forest_Orders_PUBLIC_VIEW/FeatureServer/0': [],
  'R06_FireClosureOrders_PublicView/FeatureServer/0': [point(HERE, { name: 'site' })],
  'R06_FireClosureOrders_PublicView/FeatureServer/1': [aLine({ name: 'route' })],
  'R06_FireClosureOrders_PublicView/FeatureServer/2': [anArea({ name: 'area' })],
  'TIGERweb/State_County/MapServer/18': [oregon],
  'TIGERweb/Transportation/MapServer/6': [aLine({ NAME: 'US Hwy 97' })],
  'TIGERweb/Hydro/MapServer/1': [anArea({ MTFCC: 'H2030', NAME: 'Fir Lk' })],
  'Census2020/Places_CouSub_ConCity_SubMCD/MapServer/4': [
    feature(null, { BASENAME: 'Firton', POP100: 3000, INTPTLON: '-121.70', INTPTLAT: '+44.00' }),
  ],
  'geonames/MapServer/5': [multiPoint([HERE], { gaz_name: 'Fir Gap', gaz_featureclass: 'Gap' })],
};

function stations({ query }, response) {
  const [, state] = query.stationTriplets.split(':');
  response.json([{ stationId: '1', name: `Fir ${state}`, longitude: HERE[0], latitude: HERE[1] }]);
}

function terrain({ query }, response) {
  const [west, south, east, north] = query.bbox.split(',').map(Number);
  const bbox = [...toWgs84([west, south]), ...toWgs84([east, north])];
  response.send(Buffer.from(geoTiffOf(bbox, 16, () => GROUND_M)));
}

/** A stand-in for every service that `pull` reads. Any other layer has one blank row. */
export function fakePublishers() {
  const app = express();
  for (const [path, rows] of Object.entries(ROWS_BY_LAYER))
    app.use(`/${path}`, fakeArcGisLayer(rows));
  const zone = anArea({ name: 'Fir Range', link: 'https://example.org/forecast' });
  return app
    .get('/stations', stations)
    .get('/products/map-layer', (_request, response) => response.json({ features: [zone] }))
    .get('/3DEPElevation/ImageServer/exportImage', terrain)
    .use(/.*Server\/\d+/, fakeArcGisLayer([feature(null)]));
}
