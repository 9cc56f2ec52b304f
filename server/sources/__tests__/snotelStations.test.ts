import { point } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { readStations } from '../snotelStations';

const STATION = { stationId: '9001', name: 'Marten Pass', elevation: 5000, geometry: point(0, 0) };

describe('readStations', () => {
  it('links a station to its conditions and gives its height in metres', async () => {
    expect(await readStations(sourceFolder({ 'snotel-stations': [STATION] }))).toMatchObject([
      {
        id: 'snotel-9001',
        elevationM: 1524,
        links: [{ type: 'conditions', url: 'https://wcc.sc.egov.usda.gov/nwcc/site?sitenum=9001' }],
      },
    ]);
  });

  it('keeps a station that is listed twice once', async () => {
    expect(
      await readStations(sourceFolder({ 'snotel-stations': [STATION, STATION] })),
    ).toHaveLength(1);
  });
});
