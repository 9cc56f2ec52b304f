import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { Tally } from '@/server/sources/tally';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { buildDataset } from '../buildDataset';

const PULLS_DIR = process.env.MONTHLY_PULLS_DIR;

function datasetOf(file) {
  const dir = temporaryFolder();
  cpSync(path.join(PULLS_DIR, file), path.join(dir, 'usfs-trails', file));
  return buildDataset({ dir, tally: new Tally() }, () => {});
}

it('makes the same trails of two real pulls that differ only in their row numbers', async () => {
  const [december, january] = await Promise.all(readdirSync(PULLS_DIR).map(datasetOf));

  expect(january.drafts).not.toEqual([]);
  expect(january).toEqual(december);
});
