import path from 'node:path';
import { featuresNamed } from '@/server/db/features';
import { writeWholeFile } from '@/server/replaceFile';
import { point } from '@/test/builders/shapes';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { sourceFolder } from '@/test/support/sourceFolder';
import { importSources } from '../importSources';

const feed = feedForEachTest();

const MARTEN = 'snopark-marten-44n121w';
const geometry = point(0, 500);

async function importSnoParks(names: string[], { sheet = '', isLossConfirmed = true } = {}) {
  const sites = names.map((name) => ({ site_name: name, site_type: 'SNOWPARK', geometry }));
  const { dir } = sourceFolder({ 'usfs-sites': sites });
  if (sheet) await writeWholeFile(path.join(dir, 'curated/places.csv'), sheet);
  await importSources(feed.db, { sourcesDir: dir, onProgress: () => {}, isLossConfirmed });
}

const publishedSnoParks = () => featuresNamed(feed.db, ['Sno-Park'], 10);

it('keeps the id of a place that its publisher renames', async () => {
  await importSnoParks(['MARTEN']);

  await importSnoParks(['OLD MILL']);

  expect(await publishedSnoParks()).toMatchObject([{ id: MARTEN, name: 'Old Mill Sno-Park' }]);
});

it('keeps the id of a renamed place that is missing for a month', async () => {
  await importSnoParks(['MARTEN']);
  await importSnoParks([]);

  await importSnoParks(['OLD MILL']);

  expect(await publishedSnoParks()).toMatchObject([{ id: MARTEN }]);
});

it('keeps a hidden place hidden when its publisher renames it', async () => {
  const sheet = `id,hidden\n${MARTEN},yes`;
  await importSnoParks(['MARTEN'], { sheet });

  await importSnoParks(['OLD MILL'], { sheet });

  expect(await publishedSnoParks()).toEqual([]);
});

it("keeps the id of the operator's place when a publisher comes to list it too", async () => {
  const sheet = `id,name,kind,longitude,latitude\nour-lot,Marten Sno-Park,Sno-park,${geometry.coordinates}`;
  await importSnoParks([], { sheet });

  await importSnoParks(['MARTEN'], { sheet });
  await importSnoParks(['MARTEN'], { sheet });

  expect(await publishedSnoParks()).toMatchObject([{ id: 'our-lot' }]);
});

it('stops when a source keeps its rows but none of them can be used', async () => {
  await importSnoParks(['MARTEN']);

  const importing = importSnoParks([''], { isLossConfirmed: false });

  await expect(importing).rejects.toThrow('usfs-sites shrank from 1 rows to 0');
});
