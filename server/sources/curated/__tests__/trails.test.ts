import { feature } from '@turf/helpers';
import { eastward, point } from '@/test/builders/shapes';
import { curatedFolder } from '@/test/support/curatedFolder';
import { sourceFolder } from '@/test/support/sourceFolder';
import { readCurated } from '../readCurated';

describe("the operator's trails", () => {
  it("take the sheet's columns as properties", async () => {
    const row = {
      id: 'fox',
      Name: 'Fox Loop',
      activities: ['Nordic ski', 'fat_bike'],
      grooming: 'Skate',
      geometry: eastward(0, 500),
    };

    const { trails } = await readCurated(sourceFolder({ curated: [row] }));

    expect(trails).toMatchObject([
      {
        id: 'fox',
        kind: 'trail',
        name: 'Fox Loop',
        activities: ['nordic_ski', 'fat_bike'],
        groomingType: 'groomed_skate',
      },
    ]);
  });

  it('are one trail where lines share a name', async () => {
    const curated = [eastward(0, 500), eastward(600, 900)].map((geometry) => ({
      name: 'Fox Loop',
      geometry,
    }));

    const { trails } = await readCurated(sourceFolder({ curated }));

    expect(trails).toMatchObject([{ geometry: { type: 'MultiLineString' } }]);
  });

  it('are reported once for a property that is not read', async () => {
    const row = { name: 'Fox Loop', activity: 'Snowshoe', geometry: eastward(0, 500) };
    const folder = sourceFolder({ curated: [row, row] });

    await readCurated(folder);

    expect(folder.tally.sources.curated?.problems).toEqual([
      expect.stringContaining('column "activity"'),
    ]);
  });

  it('are refused when their accents are not UTF-8', async () => {
    const line = JSON.stringify(feature(eastward(0, 500), { name: 'Café Loop' }));
    const folder = curatedFolder('trails.geojsonl', Buffer.from(line, 'latin1'));

    await expect(readCurated(folder)).rejects.toThrow('row 1, column "name": is not UTF-8');
  });

  it('must be lines', async () => {
    const folder = sourceFolder({ curated: [{ name: 'Fox Loop', geometry: point(0, 0) }] });

    await expect(readCurated(folder)).rejects.toThrow('row 1, column "geometry": must be a line');
  });
});
