import { Tally } from '@/server/sources/tally';
import { aLot, anAreaDraft } from '@/test/builders/drafts';
import { point } from '@/test/builders/shapes';
import { joinSkiAreas } from '../joinSkiAreas';

const outline = anAreaDraft({
  subkind: 'ski_area',
  name: 'Marten Bowl',
  activities: ['alpine_ski'],
});

describe('joinSkiAreas', () => {
  it("gives the outline its point's facts, and drops the point", () => {
    const base = aLot({ kind: 'area', subkind: 'ski_area', activities: ['nordic_ski'] });

    expect(joinSkiAreas([outline], [base], new Tally())).toMatchObject({
      areas: [{ id: outline.id, activities: ['nordic_ski', 'alpine_ski'] }],
      places: [],
    });
  });

  it('drops a point of the same name at the foot of a long access road', () => {
    const turn = aLot({
      kind: 'area',
      subkind: 'ski_area',
      name: 'Marten Ski Resort',
      geometry: point(11_000, 0),
    });

    expect(joinSkiAreas([outline], [turn], new Tally()).places).toEqual([]);
  });

  it('keeps a ski area that has no outline, and a sno-park inside one', () => {
    const places = [
      aLot({ kind: 'area', subkind: 'ski_area', geometry: point(20_000, 0) }),
      aLot(),
    ];

    expect(joinSkiAreas([outline], places, new Tally()).places).toEqual(places);
  });
});
