import type { Draft } from '@/server/improve/draft';
import { aLot, aTrailDraft } from '@/test/builders/drafts';
import { placesSheet } from '@/test/support/curatedFolder';
import { applyCorrections } from '../applyCorrections';

async function corrected(draft: Draft, columns: string, cells: string) {
  return applyCorrections([draft], await placesSheet(`id,${columns}`, `${draft.id},${cells}`)).at(
    0,
  );
}

describe('applyCorrections', () => {
  it('lets a filled cell win and leaves the rest alone', async () => {
    const lot = aLot({ owner: 'Fox County', manager: 'Fox Club' });

    expect(await corrected(lot, 'owner,manager', ',Otter Club')).toEqual({
      ...lot,
      manager: 'Otter Club',
    });
  });

  it('empties a field for "none"', async () => {
    const lot = aLot({ passRequired: 'A permit', facilities: ['bathroom'] });

    expect(await corrected(lot, 'pass,facilities', 'none,None')).toMatchObject({
      passRequired: null,
      facilities: [],
    });
  });

  it('no longer calls a typed pass inferred or disputed', async () => {
    const lot = aLot({
      passRequired: 'A permit',
      passNote: 'Records disagree.',
      inferred: ['passRequired'],
    });

    expect(await corrected(lot, 'pass', 'discover pass')).toEqual(
      aLot({ passRequired: 'Discover Pass' }),
    );
  });

  it('replaces the web page and keeps the forecast', async () => {
    const lot = aLot({
      links: [
        { type: 'web', label: 'Web page', url: 'https://example.org/old' },
        { type: 'avalanche', label: 'Zone', url: 'https://example.org/zone' },
      ],
    });

    expect((await corrected(lot, 'web', 'example.org/new'))?.links).toMatchObject([
      { url: 'https://example.org/new' },
      { url: 'https://example.org/zone' },
    ]);
  });

  it('moves a summer trailhead to the winter layer when it is given a sport', async () => {
    const trailhead = aLot({ kind: 'trailhead', seasonLayer: 'summer' });

    expect((await corrected(trailhead, 'activities', 'snowshoe'))?.seasonLayer).toBe('winter');
  });

  it('hides a feature', async () => {
    expect(await corrected(aTrailDraft(), 'hidden', 'TRUE')).toBeUndefined();
  });

  it('refuses to move a trail to a point', async () => {
    await expect(corrected(aTrailDraft(), 'latitude,longitude', '44,-121')).rejects.toThrow(
      'row 2, column "latitude"',
    );
  });
});
