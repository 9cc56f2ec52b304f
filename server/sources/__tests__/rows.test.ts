import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { readRows } from '../rows';
import { Tally } from '../tally';

const ROW = JSON.stringify({ type: 'Feature', geometry: null, properties: { NAME: 'Idaho' } });

async function read(fileName, contents) {
  const folder = { dir: temporaryFolder(), tally: new Tally() };
  mkdirSync(path.join(folder.dir, 'land'));
  writeFileSync(path.join(folder.dir, 'land', fileName), contents);
  const rows = [];
  for await (const row of readRows(folder, 'land')) rows.push(row);
  return rows;
}

it('gives field names in lower case', async () => {
  const [row] = await read('all.geojsonl.gz', gzipSync(ROW));

  expect(row.fields).toEqual({ name: 'Idaho' });
});

it('skips blank lines and record separators', async () => {
  expect(await read('all.geojsonl', `\u001e${ROW}\r\n\r\n\u001e${ROW}\r\n`)).toHaveLength(2);
});

it('names the file and line of a row that is not JSON', async () => {
  await expect(read('all.geojsonl', `${ROW}\n<html>`)).rejects.toThrow(/all\.geojsonl, line 2/);
});

it('refuses a compressed file that is cut short', async () => {
  const cut = gzipSync(`${ROW}\n`).subarray(0, -8);

  await expect(read('all.geojsonl.gz', cut)).rejects.toThrow(/unexpected end of file/);
});
