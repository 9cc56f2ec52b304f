import { eastward, point } from '@/test/builders/shapes';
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

  it('must be lines', async () => {
    const folder = sourceFolder({ curated: [{ name: 'Fox Loop', geometry: point(0, 0) }] });

    await expect(readCurated(folder)).rejects.toThrow('row 1, column "geometry": must be a line');
  });
});
