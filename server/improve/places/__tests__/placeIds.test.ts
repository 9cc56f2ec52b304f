import fc from 'fast-check';
import { aRecreationArea, aSite, placesFrom } from '@/test/builders/recreation';
import { at } from '@/test/builders/shapes';

const MARTEN = 'snopark-marten-44n121w';

describe('the id of a Forest Service place', () => {
  it.each([
    ['both lists have it', [aRecreationArea(), aSite({ name: 'MARTEN BUTTE' })]],
    ['only the site list has it', [aSite({ name: 'MARTEN BUTTE' })]],
    ['only the recreation areas have it', [aRecreationArea()]],
    ['its point moves', [aSite({ position: at(400, 900) })]],
    ['its description is edited', [aSite({ descriptionHtml: 'Newly paved.' })]],
  ])('is the same when %s', (_, records) => {
    expect(placesFrom(records)).toMatchObject([{ id: MARTEN }]);
  });

  it.each([
    ['is renamed', aSite({ name: 'OLD MILL' })],
    ['moves across a whole degree', aSite({ position: at(0, -500) })],
  ])('is kept from the last import when the place %s', (_, changed) => {
    const known = placesFrom([aSite()]);

    expect(placesFrom([changed], { known })).toMatchObject([{ id: MARTEN }]);
  });

  it('stays with its place when a namesake appears', () => {
    const lake = aSite({ name: 'MARTEN LAKE' });
    const creek = aSite({ name: 'MARTEN CREEK', position: at(9000, 500) });

    const places = placesFrom([creek, lake], { known: placesFrom([lake]) });

    expect(places).toMatchObject([
      { id: MARTEN, name: 'Marten Lake Sno-Park' },
      { id: 'snopark-martencreek-44n121w', name: 'Marten Creek Sno-Park' },
    ]);
  });

  const record = fc.record({
    source: fc.constantFrom('usfs-sites', 'usfs-recreation-areas'),
    name: fc.constantFrom('MARTEN', 'MARTEN LAKE', 'MARTEN CREEK', 'OTTER'),
    listedAs: fc.constantFrom('snopark', 'trailhead'),
    position: fc.constantFrom(at(0, 500), at(200, 500), at(2000, 500), at(30_000, 500)),
  });
  const anyRecords = fc.array(record.map(aSite), { maxLength: 8 });

  it('does not depend on the order of the rows', () => {
    const property = fc.property(anyRecords, (records) => {
      expect(placesFrom([...records].reverse())).toEqual(placesFrom(records));
    });

    fc.assert(property, { seed: 1 });
  });

  it('does not change when the same rows are imported again', () => {
    const property = fc.property(anyRecords, (records) => {
      const known = placesFrom(records);

      expect(placesFrom(records, { known })).toEqual(known);
    });

    fc.assert(property, { seed: 1 });
  });
});
