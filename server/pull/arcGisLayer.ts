import { z } from 'zod';
import type { GeoJsonRow } from '@/server/sources/writeRows';
import { Pager } from './Pager';
import type { FetchRows, Pull } from './download';
import { featureCollectionSchema } from './featureCollection';
import { type Params, Refusal, getJson, withRetries } from './request';
import type { Services } from './services';

const LARGEST_PAGE = 500;
/** What a server answers when a page takes it too long. */
const PAGE_TOO_LARGE = [500, 504];

const layerSchema = z.object({
  maxRecordCount: z.int().positive(),
  fields: z.array(z.object({ name: z.string(), type: z.string() })).nullish(),
});
const countSchema = z.object({ count: z.int() });

const limitFlag = { exceededTransferLimit: z.boolean().optional() };
const pageSchema = featureCollectionSchema.extend({
  ...limitFlag,
  properties: z.object(limitFlag).nullish(),
});
type Page = z.infer<typeof pageSchema>;

type Query = { url: string; params: Params; idField: string };

/** The rows of some ArcGIS layers of one service, inside the pull's rectangle. */
export function layers(service: keyof Services, paths: string[], params: Params = {}): FetchRows {
  return async function* (pull) {
    for (const path of paths) yield* rowsOf(pull, `${pull.services[service]}/${path}`, params);
  };
}

/** Throws at the end, unless the rows add up to the layer's own count. */
async function* rowsOf(
  pull: Pull,
  layerUrl: string,
  ownParams: Params,
): AsyncGenerator<GeoJsonRow> {
  const layer = await withRetries(pull, () => getJson(layerUrl, { f: 'json' }, layerSchema));
  const idField = layer.fields?.find(({ type }) => type === 'esriFieldTypeOID')?.name ?? 'objectid';
  const params = { where: '1=1', ...rectangleParams(pull), ...ownParams };
  const query = { url: `${layerUrl}/query`, params, idField };
  const idOf = (row: GeoJsonRow): number => Number(row.id ?? row.properties?.[idField]);

  const count = await withRetries(pull, () => countRows(query));
  const pager = new Pager(Math.min(layer.maxRecordCount, LARGEST_PAGE));
  let received = 0;
  for (;;) {
    const page = await withRetries(pull, () => readPage(query, pager));
    const rows = page.features.filter((row) => pager.isNew(idOf(row)));
    yield* rows;
    received += rows.length;
    if (!page.exceededTransferLimit && !page.properties?.exceededTransferLimit) break;
    pull.onProgress(`${received} of ${count} rows`);
    pager.movePast(page.features.map(idOf));
  }
  if (received !== count) throw new Error(`the layer has ${count} rows but sent ${received}`);
}

function rectangleParams({ bbox }: Pull): Params {
  return { geometry: bbox.join(), geometryType: 'esriGeometryEnvelope', inSR: 4326 };
}

async function countRows({ url, params }: Query): Promise<number> {
  const answer = await getJson(url, { ...params, returnCountOnly: true, f: 'json' }, countSchema);
  return answer.count;
}

async function readPage({ url, params, idField }: Query, pager: Pager): Promise<Page> {
  const { offset, pageSize, afterId } = pager;
  const pageParams = {
    ...params,
    where: afterId === null ? params.where : `(${params.where}) AND ${idField} > ${afterId}`,
    outFields: '*',
    outSR: 4326,
    orderByFields: idField,
    resultOffset: offset,
    resultRecordCount: pageSize,
    f: 'geojson',
  };
  try {
    return await getJson(url, pageParams, pageSchema);
  } catch (error) {
    if (error instanceof Refusal && PAGE_TOO_LARGE.includes(error.code)) pager.shrinkPages();
    throw error;
  }
}
