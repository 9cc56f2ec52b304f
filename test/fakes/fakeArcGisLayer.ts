import { Router } from 'express';

/**
 * A stand-in for one ArcGIS layer, written from the documented behaviour. `answerPage` is handed
 * each well-behaved page with its query, and may answer with something else.
 */
export function fakeArcGisLayer(rows, options = {}) {
  const { maxRecordCount = 1000, ignoresOffset = false, answerPage = (page) => page } = options;
  const features = rows.map((row, index) => ({ ...row, id: 10 * (index + 1) }));
  const fields = [{ name: 'FID', type: 'esriFieldTypeOID' }];

  function pageFor(query) {
    if (query.orderByFields !== 'FID') return { error: { code: 400, message: 'Invalid field' } };
    const afterId = Number(/FID > (\d+)/.exec(query.where)?.[1] ?? 0);
    const matching = features.filter(({ id }) => id > afterId);
    const start = ignoresOffset ? 0 : Number(query.resultOffset);
    const end = start + Math.min(Number(query.resultRecordCount), maxRecordCount);
    return { features: matching.slice(start, end), exceededTransferLimit: end < matching.length };
  }

  return Router()
    .get('/', (_request, response) => response.json({ maxRecordCount, fields }))
    .get('/query', ({ query }, response) => {
      if (query.returnCountOnly) response.json({ count: features.length });
      else response.send(answerPage(pageFor(query), query, response));
    });
}
