import { readdirSync, statSync } from 'node:fs';
import { temporaryFolder } from '@/test/support/temporaryFolder';
import { MAP_FONTS } from '@/utils/map/fonts';
import { layOutMapAssets } from '../mapAssets';

const folder = temporaryFolder();
beforeAll(() => layOutMapAssets(folder));

describe.each(Object.values(MAP_FONTS))('%s', (font) => {
  it('has a file for all 256 ranges', () => {
    expect(readdirSync(`${folder}/glyphs/${font}`)).toHaveLength(256);
  });

  it('has glyphs in the range of the curly apostrophe', () => {
    expect(statSync(`${folder}/glyphs/${font}/8192-8447.pbf`).size).toBeGreaterThan(0);
  });
});

it('lays out the sprite for plain and sharp screens', () => {
  expect(readdirSync(folder)).toEqual(
    expect.arrayContaining(['sprite.json', 'sprite.png', 'sprite@2x.json', 'sprite@2x.png']),
  );
});
