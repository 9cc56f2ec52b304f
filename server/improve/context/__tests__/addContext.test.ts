import type { Landmark } from '@/common/landmark';
import type { Draft } from '@/server/improve/draft';
import { aLot, anAreaDraft, aTrailDraft } from '@/test/builders/drafts';
import { at, eastward, point, square } from '@/test/builders/shapes';
import { sourceFolder } from '@/test/support/sourceFolder';
import { addContext } from '../addContext';

const ZONES = [
  { name: 'West Slopes', link: 'https://example.org/west', geometry: square([-500, -500], 1000) },
  { name: 'East Slopes', link: 'https://example.org/east', geometry: square([600, -500], 1000) },
  {
    name: 'Far South',
    link: 'https://example.org/observations',
    geometry: square([-500, -9000], 1000),
  },
];
const forest = anAreaDraft({
  subkind: 'forest',
  owner: 'US Forest Service',
  manager: 'Fox National Forest',
});

async function inContext(draft: Draft, others: Draft[] = [], landmarks: Landmark[] = []) {
  const drafts = await addContext(
    sourceFolder({ 'avalanche-zones': ZONES }),
    [draft, ...others],
    landmarks,
  );
  return drafts[0];
}

function aTown(name: string, type: Landmark['type'], eastM: number): Landmark {
  return { name, type, position: at(eastM, 0), where: 'Oregon' };
}

describe('the avalanche forecast', () => {
  it('is that of the zone that holds a place', async () => {
    const { links } = await inContext(aLot());

    expect(links).toEqual([
      { label: 'West Slopes', url: 'https://example.org/west', type: 'avalanche' },
    ]);
  });

  it('is given for each zone that a trail runs through', async () => {
    const { links } = await inContext(aTrailDraft({ geometry: eastward(0, 1000) }));

    expect(links.map(({ label }) => label)).toEqual(['East Slopes', 'West Slopes']);
  });

  it('says so where a zone has only observations', async () => {
    const { links } = await inContext(aLot({ geometry: point(0, -8500) }));

    expect(links).toMatchObject([{ label: 'Far South (observations only)' }]);
  });

  it('is left out where no zone holds the place', async () => {
    expect((await inContext(aLot({ geometry: point(0, 600) }))).links).toEqual([]);
  });
});

describe('the owner and manager', () => {
  it('come from the forest that holds a place with none', async () => {
    expect(await inContext(aLot(), [forest])).toMatchObject({
      owner: 'US Forest Service',
      manager: 'Fox National Forest',
    });
  });

  it('spell a forest as its boundary does', async () => {
    const { manager } = await inContext(aLot({ manager: 'Fox National Forests' }), [forest]);

    expect(manager).toBe('Fox National Forest');
  });

  it('come from a park before the forest around it', async () => {
    const park = anAreaDraft({ subkind: 'park', owner: 'State Parks', manager: 'State Parks' });

    expect((await inContext(aLot(), [forest, park])).owner).toBe('State Parks');
  });

  it('stay as the record gives them', async () => {
    expect((await inContext(aLot({ manager: 'Fox County' }), [forest])).manager).toBe('Fox County');
  });

  it("stay unknown for a business inside a forest's boundary", async () => {
    expect((await inContext(aLot({ kind: 'business' }), [forest])).owner).toBe('');
  });
});

describe('the snow station', () => {
  const aStation = (id: string, eastM: number) =>
    aLot({ id, kind: 'station', geometry: point(eastM, 0) });

  it('is the nearest one', async () => {
    const { nearestStation } = await inContext(aLot(), [
      aStation('far', 9000),
      aStation('near', 4000),
    ]);

    expect(nearestStation).toEqual({ id: 'near', distanceM: 4000 });
  });

  it('is left out when it is too far to tell anything', async () => {
    expect((await inContext(aLot(), [aStation('far', 30_000)])).nearestStation).toBeUndefined();
  });
});

describe('the nearest town', () => {
  const towns = [aTown('Foxton', 'city', 25_000), aTown('Otter Siding', 'hamlet', 8000)];

  it('passes over a hamlet that few would know', async () => {
    expect((await inContext(aLot(), [], towns)).near).toBe('Foxton, OR');
  });

  it('is a hamlet that has a shop', async () => {
    const shop = aLot({ kind: 'business', geometry: point(8200, 0) });

    expect((await inContext(aLot(), [shop], towns)).near).toBe('Otter Siding, OR');
  });
});
