import { curatedFolder, placesSheet } from '@/test/support/curatedFolder';
import { readCurated } from '../readCurated';

const HEADER = 'id,name,kind,latitude,longitude,activities,days_open';
const ROW = 'cafe,Renée’s Café,business,44.05,-121.3,"nordic_ski,snowshoe","0,6"';
const CLEAN = `${HEADER}\n${ROW}\n`;

async function rowsOf(content: string | Buffer) {
  const { places } = await readCurated(curatedFolder('places.csv', content));
  return places.map(({ sheetRow, ...row }) => row);
}

describe('a sheet as people save it', () => {
  it('reads a clean file', async () => {
    expect(await rowsOf(CLEAN)).toEqual([
      {
        id: 'cafe',
        kind: 'business',
        position: [-121.3, 44.05],
        hidden: false,
        values: { name: 'Renée’s Café', activities: ['nordic_ski', 'snowshoe'], daysOpen: [0, 6] },
      },
    ]);
  });

  it.each([
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['a title and blank rows', `Places in WA, OR, ID\n\n${HEADER}\n,,,\n${ROW}\n\n`],
    ['headings in words', `ID,Name,Kind,Lat,Long,Activities,Days Open\n${ROW}`],
    [
      'labels for codes',
      `${HEADER}\nCAFE,Renée’s Café,Business,44.05° N,121.3° W,Nordic skiing; Snowshoeing,Sat-Sun`,
    ],
    ['a row pasted twice', CLEAN + ROW],
  ])('reads the same with %s', async (_, content) => {
    expect(await rowsOf(content)).toEqual(await rowsOf(CLEAN));
  });

  it.each(['None required', 'No permit required', 'FALSE'])(
    'reads a pass of "%s" as not needed',
    async (pass) => {
      const [{ values }] = await placesSheet('id,pass', `lot,${pass}`);

      expect(values).toEqual({ passRequired: null, noPassNeeded: true });
    },
  );

  it.each(['N/A', '-', '?', 'Unknown'])('reads a pass of "%s" as an empty cell', async (pass) => {
    const [{ values }] = await placesSheet('id,pass', `lot,${pass}`);

    expect(values).toEqual({});
  });

  it.each(['places.txt', 'trails.geojsonl.json'])('reports that %s is not read', async (name) => {
    const folder = curatedFolder(name, CLEAN);

    await readCurated(folder);

    expect(folder.tally.sources.curated?.problems).toEqual([
      expect.stringContaining(`${name}: not read`),
    ]);
  });

  it('reports a column that it does not know', async () => {
    const folder = curatedFolder('places.csv', 'id,name,hiden\nlot,,yes');

    await readCurated(folder);

    expect(folder.tally.sources.curated?.problems).toEqual([
      expect.stringContaining('column "hiden"'),
    ]);
  });
});

describe('a sheet with a fault', () => {
  it('says how to save a file whose accents are not UTF-8', async () => {
    await expect(rowsOf(Buffer.from(CLEAN, 'latin1'))).rejects.toThrow('save it as "CSV UTF-8"');
  });

  it.each([
    ['activities', 'luge', '"luge" is not one of: Snowmobile, Nordic ski'],
    ['kind', 'castle', '"castle" is not one of'],
    ['latitude', 'north', '"north" is not a number'],
    ['latitude', '-121.3', '"-121.3" is outside the three states'],
    ['days_open', 'S', '"s" is not a day'],
    ['web', 'javascript:alert(1)', '"javascript:alert(1)" is not an http or https address'],
    ['hidden', 'maybe', '"maybe" is neither yes nor no'],
  ])('names the file, row and column of a bad %s: %s', async (column, cell, problem) => {
    await expect(placesSheet('A title', `id,${column}`, '', `lot,${cell}`)).rejects.toThrow(
      `places.csv, row 4, column "${column}": ${problem}`,
    );
  });

  it.each([
    [
      'two rows for one id',
      'id,name\nlot,Fox\nlot,Otter',
      'row 3, column "id": "lot" is already used',
    ],
    [
      'a list that spills over',
      'id,activities\nlot,snowshoe,sledding',
      'row 2: more cells than headings',
    ],
    ['a quote left open', 'id,name\nlot,"Fox', 'row 2: Quote Not Closed'],
    [
      'a quote that runs into the next row',
      'id,name\nlot,"Fox\nhut,"Otter"',
      'row 2: Invalid Closing Quote',
    ],
    ['a heading given twice', 'id,name,Name\nlot,Fox,Otter', 'column "name": appears twice'],
    [
      'a place in Montana',
      'id,lat,lon\nlot,48.5,-112.5',
      'row 2, column "longitude": the position lies outside every region',
    ],
    ['no headings', 'lot,Fox', 'no row of headings'],
    ['an overlong cell', `id,name\nlot,${'x'.repeat(5001)}`, 'longer than 5000 characters'],
    ['more than 10 MB', 'x'.repeat(10_000_001), 'larger than the limit of 10 MB'],
  ])('is refused for %s', async (_, content, problem) => {
    await expect(placesSheet(content)).rejects.toThrow(problem);
  });
});
