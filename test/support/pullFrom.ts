import { pullSources } from '@/server/pull/pullSources';
import { LIVE_SERVICES } from '@/server/pull/services';
import { readRows } from '@/server/sources/rows';
import { Tally } from '@/server/sources/tally';
import { listen } from './listen';

/** Runs `pull` with every service's address pointed at one local app. */
export async function pullFrom(app, sourcesDir, sources) {
  const server = await listen(app);
  try {
    await pullSources({
      sourcesDir,
      sources,
      services: Object.fromEntries(Object.keys(LIVE_SERVICES).map((name) => [name, server.url])),
      bbox: [-121.8, 43.9, -121.6, 44.05],
      firstRetryMs: 1,
      onProgress: () => {},
    });
  } finally {
    await server.close();
  }
}

/** The `name` of each row that an import would read from a source. */
export async function namesIn(sourcesDir, source) {
  const names = [];
  const folder = { dir: sourcesDir, tally: new Tally() };
  for await (const row of readRows(folder, source)) names.push(row.fields.name);
  return names;
}
