import { point } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { readRecreationAreas } from '../usfsRecreationAreas';
import { readSites } from '../usfsSites';

const SITE = { SITE_NAME: 'MARTEN', SITE_TYPE: 'SNOWPARK', geometry: point(0, 0) };
const AREA = { recareaid: 7, recareaname: 'Marten Sno-Park', geometry: point(0, 0) };

describe('readSites', () => {
  it('closes a site that is listed as CLOSED, with the reason', async () => {
    const row = {
      ...SITE,
      seasonal_operational_status: 'CLOSED',
      op_status_reason: 'STORM DAMAGE',
    };

    const [site] = await readSites(sourceFolder({ 'usfs-sites': [row] }));

    expect(site.closedReason).toBe('The Forest Service lists this site as closed: storm damage');
  });

  it('makes only a note of any other status', async () => {
    const row = { ...SITE, seasonal_operational_status: 'CLOSED FOR SEASON' };

    const [site] = await readSites(sourceFolder({ 'usfs-sites': [row] }));

    expect([site.closedReason, site.statusNote]).toEqual([
      undefined,
      expect.stringContaining('closed for season'),
    ]);
  });

  it('counts the rows that have no name or no position', async () => {
    const folder = sourceFolder({
      'usfs-sites': [
        { ...SITE, SITE_NAME: 'No Data' },
        { ...SITE, geometry: null },
      ],
    });

    await readSites(folder);

    expect(folder.tally.sources['usfs-sites']?.dropped).toEqual({ 'no name': 1, 'no position': 1 });
  });
});

describe('readRecreationAreas', () => {
  it('joins the winter activities of each area', async () => {
    const folder = sourceFolder({
      'usfs-recreation-areas': [AREA],
      'usfs-recreation-activities': [
        { recareaid: 7, activityname: 'XC Skiing/Snowshoeing' },
        { recareaid: 7, activityname: 'Day Hiking' },
        { recareaid: 8, activityname: 'Snowmobiling' },
      ],
    });

    expect(await readRecreationAreas(folder)).toMatchObject([
      { listedSports: ['nordic_ski', 'snowshoe'] },
    ]);
  });

  it('closes nothing on its stale status', async () => {
    const [area] = await readRecreationAreas(
      sourceFolder({ 'usfs-recreation-areas': [{ ...AREA, openstatus: 'closed' }] }),
    );

    expect([area.closedReason, area.statusNote]).toEqual([
      undefined,
      expect.stringContaining('undated'),
    ]);
  });

  it('puts a swapped latitude and longitude right', async () => {
    const row = {
      ...AREA,
      latitude: '-121.6',
      longitude: '44.1',
      geometry: { type: 'Point', coordinates: [44.1, -121.6] },
    };

    const [area] = await readRecreationAreas(sourceFolder({ 'usfs-recreation-areas': [row] }));

    expect(area.position).toEqual([-121.6, 44.1]);
  });
});
