import { point, square } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { readLandmarks } from '../landmarks';

const OREGON = { state: 'OR', outline: square([-20_000, -20_000], 40_000) } as const;

describe('readLandmarks', () => {
  it('places a town by its state and a peak by its town', async () => {
    const basemap = [
      { place: 'town', name: 'Foxton', geometry: point(0, 0) },
      { natural: 'peak', name: 'Marten Butte', geometry: point(9000, 0) },
    ];

    expect(await readLandmarks(sourceFolder({ basemap }), [OREGON])).toMatchObject([
      { name: 'Foxton', type: 'town', where: 'Oregon' },
      { name: 'Marten Butte', type: 'peak', where: 'near Foxton, OR' },
    ]);
  });

  it('leaves out what lies beyond the three states', async () => {
    const basemap = [{ place: 'city', name: 'Elsewhere', geometry: point(50_000, 0) }];

    expect(await readLandmarks(sourceFolder({ basemap }), [OREGON])).toEqual([]);
  });
});
