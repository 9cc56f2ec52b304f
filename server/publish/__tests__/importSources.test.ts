import { publishedPoints } from '@/server/db/features';
import { point } from '@/test/builders/shapes';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { sourceFolder } from '@/test/support/sourceFolder';
import { importSources } from '../importSources';

const feed = feedForEachTest();

async function importSnoPark(name: string) {
  const site = { site_name: name, site_type: 'SNOWPARK', geometry: point(0, 500) };
  const { dir } = sourceFolder({ 'usfs-sites': [site] });
  await importSources(feed.db, { sourcesDir: dir, onProgress: () => {} });
}

it('keeps the id of a place that its publisher renames', async () => {
  await importSnoPark('MARTEN');

  await importSnoPark('OLD MILL');

  expect(await publishedPoints(feed.db)).toMatchObject([
    { id: 'snopark-marten-44n121w', name: 'Old Mill Sno-Park' },
  ]);
});

it('stops when a source keeps its rows but none of them can be used', async () => {
  await importSnoPark('MARTEN');

  await expect(importSnoPark('')).rejects.toThrow('usfs-sites shrank from 1 rows to 0');
});
