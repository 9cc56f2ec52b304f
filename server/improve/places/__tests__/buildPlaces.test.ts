import { aTrailDraft } from '@/test/builders/drafts';
import { at, point, square } from '@/test/builders/shapes';
import { placesSheet } from '@/test/support/curatedFolder';
import { sourceFolder } from '@/test/support/sourceFolder';
import { buildPlaces } from '../buildPlaces';

const SNO_PARK = { site_name: 'MARTEN', site_type: 'SNOWPARK', geometry: point(0, 500) };
const [LON, LAT] = at(200, 500);

async function placesBesideMarten({
  osm = [],
  rows = [],
}: {
  osm?: Record<string, unknown>[];
  rows?: string[];
}) {
  const folder = sourceFolder({ 'usfs-sites': [SNO_PARK], osm });
  const [marten, ...others] = await buildPlaces(folder, {
    lines: [aTrailDraft()],
    areas: [],
    events: [],
    states: [{ state: 'OR', outline: square([-90_000, -90_000], 180_000) }],
    sheet: await placesSheet('id,name,kind,latitude,longitude,manager,hidden', ...rows),
    known: [],
  });
  return { marten, others, tally: folder.tally.sources };
}

describe("places from the operator's sheet", () => {
  it("adds a sno-park with parking and its state's permit", async () => {
    const { others } = await placesBesideMarten({
      rows: [`extra,Marten Overflow Snow Park,snopark,${LAT},${LON}`],
    });

    expect(others).toMatchObject([
      {
        id: 'extra',
        name: 'Marten Overflow Sno-Park',
        facilities: ['parking'],
        passRequired: 'Oregon Sno-Park permit',
      },
    ]);
  });

  it('merges a row into the official place of its name', async () => {
    const { marten, others } = await placesBesideMarten({
      rows: [`mine,Marten Sno Park,snopark,${LAT},${LON},Marten Club`],
    });

    expect([marten, ...others]).toMatchObject([
      { id: 'snopark-marten-44n121w', manager: 'Marten Club' },
    ]);
  });

  it('keeps a row that takes the place of a hidden twin', async () => {
    const rows = ['snopark-marten-44n121w,,,,,,yes', `mine,Marten Sno-Park,snopark,${LAT},${LON}`];

    expect((await placesBesideMarten({ rows })).others).toMatchObject([{ id: 'mine' }]);
  });

  it('reports a correction whose feature is gone, and goes on', async () => {
    const { tally } = await placesBesideMarten({ rows: ['gone,,,,,Marten Club'] });

    expect(tally.curated?.problems).toEqual([
      expect.stringContaining('row 2, column "id": no feature has the id "gone"'),
    ]);
  });

  it('reports a new name and kind for a place that its publisher has dropped', async () => {
    const { tally } = await placesBesideMarten({ rows: ['trailhead-fox-44n121w,Fox Lot,snopark'] });

    expect(tally.curated?.problems).toEqual([expect.stringContaining('no feature has the id')]);
  });

  it('refuses a new place with no position', async () => {
    await expect(placesBesideMarten({ rows: ['hut,Otter Hut,facility'] })).rejects.toThrow(
      'places.csv, row 2, column "latitude": must be filled in',
    );
  });
});

describe('places from OpenStreetMap', () => {
  it('keeps a shop on the way to the snow, and not one far from it', async () => {
    const osm = [
      { shop: 'general', name: 'Last Stop', geometry: point(30_000, 0) },
      { shop: 'general', name: 'Downtown', geometry: point(80_000, 0) },
    ];

    const { others } = await placesBesideMarten({ osm });

    expect(others).toMatchObject([{ name: 'Last Stop' }]);
  });

  it('keeps only the near edge of a city', async () => {
    const osm = Array.from({ length: 100 }, (_, block) => ({
      amenity: 'cafe',
      name: 'Corner Cafe',
      geometry: point(10_000 + block * 200, 0),
    }));

    const { others, tally } = await placesBesideMarten({ osm });

    expect(others).toHaveLength(15);
    expect(tally.osm?.dropped).toEqual({ 'far from winter access': 85 });
  });

  it('makes one business of a fuel stop and its shop', async () => {
    const osm = [
      { amenity: 'fuel', name: 'Otter', geometry: point(5000, 0) },
      { shop: 'convenience', name: 'Otter Mart', geometry: point(5030, 0) },
    ];

    const { others } = await placesBesideMarten({ osm });

    expect(others).toMatchObject([{ businessServices: ['shopping', 'fuel'] }]);
  });

  it('keeps a toilet along a winter trail, and not one in town', async () => {
    const osm = [point(900, 50), point(9000, 0)].map((geometry) => ({
      amenity: 'toilets',
      geometry,
    }));

    const { others } = await placesBesideMarten({ osm });

    expect(others).toMatchObject([{ geometry: point(900, 50) }]);
  });

  it('gives a lot the toilet that stands in it, marked as inferred', async () => {
    const { marten } = await placesBesideMarten({
      osm: [{ amenity: 'toilets', geometry: point(30, 500) }],
    });

    expect(marten.facilities).toContain('bathroom');
    expect(marten.inferred).toContain('facilities');
  });
});
