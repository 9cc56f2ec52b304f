import path from 'node:path';
import { featuresNamed } from '@/server/db/features';
import { publishedSources } from '@/server/db/sources';
import { writeWholeFile } from '@/server/replaceFile';
import { eastward, point } from '@/test/builders/shapes';
import { curatedFolder } from '@/test/support/curatedFolder';
import { feedForEachTest } from '@/test/support/feedForEachTest';
import { sourceFolder } from '@/test/support/sourceFolder';
import { importSources } from '../importSources';

const feed = feedForEachTest();

const MARTEN = 'snopark-marten-44n121w';
const geometry = point(0, 500);

function importFrom(sourcesDir: string, isLossConfirmed = false) {
  return importSources(feed.db, { sourcesDir, onProgress: () => {}, isLossConfirmed });
}

async function importSnoParks(names: string[], { sheet = '', isLossConfirmed = true } = {}) {
  const sites = names.map((name) => ({ site_name: name, site_type: 'SNOWPARK', geometry }));
  const { dir } = sourceFolder({ 'usfs-sites': sites });
  if (sheet) await writeWholeFile(path.join(dir, 'curated/places.csv'), sheet);
  await importFrom(dir, isLossConfirmed);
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

it("names the operator's trail that takes the id of an official feature", async () => {
  const { dir } = sourceFolder({
    'usfs-sites': [{ site_name: 'MARTEN', site_type: 'SNOWPARK', geometry }],
    curated: [{ id: MARTEN, name: 'Fox Loop', geometry: eastward(0, 500) }],
  });

  await expect(importFrom(dir)).rejects.toThrow(/"Fox Loop".* another id/);
});

it('reports a workbook that is the only file of the operator', async () => {
  const { dir } = curatedFolder('places.xlsx', '');

  await importFrom(dir);

  expect(await publishedSources(feed.db)).toMatchObject([
    { problems: [expect.stringContaining('places.xlsx: not read')] },
  ]);
});

it('stops when a source keeps its rows but none of them can be used', async () => {
  await importSnoParks(['MARTEN']);

  const importing = importSnoParks([''], { isLossConfirmed: false });

  await expect(importing).rejects.toThrow('usfs-sites shrank from 1 rows to 0');
});
