import { aTrailDraft } from '@/test/builders/drafts';
import { aRecreationArea, aSite, placesFrom } from '@/test/builders/recreation';
import { at, eastward } from '@/test/builders/shapes';

describe('merging the two lists', () => {
  it.each([
    ['Marten Sno-Park', 'MARTEN', 2600],
    ['Marten Sno-Park', 'MARTEN BUTTE SNOWPARK', 2600],
    ['Pine Marten Sno-Park', 'PINEMARTIN', 2600],
    ['Marten Sno-Park', 'OLD MILL', 700],
  ])('makes one place of "%s" and "%s", %d m apart', (areaName, siteName, apartM) => {
    const records = [
      aRecreationArea({ name: areaName }),
      aSite({ name: siteName, position: at(apartM, 500) }),
    ];

    expect(placesFrom(records).map(({ name }) => name)).toEqual([areaName]);
  });

  it.each([
    ['MARTEN NORTH', 'MARTEN SOUTH', 75],
    ['MARTEN LAKE', 'MARTEN CREEK', 1500],
    ['MARTEN LOT A', 'MARTEN LOT B', 200],
    ['6 MILE', '10 MILE', 1500],
  ])('keeps "%s" and "%s" apart, %d m from each other', (name, otherName, apartM) => {
    const records = [aSite({ name }), aSite({ name: otherName, position: at(apartM, 500) })];

    expect(placesFrom(records)).toHaveLength(2);
  });

  it("makes one place of a sno-park and a hill that is listed at the lot's position", () => {
    const hill = aRecreationArea({
      name: 'Tubing Hill',
      listedSports: ['sledding'],
      descriptionHtml: 'A cleared run for sledding.',
    });

    expect(placesFrom([aSite(), hill])).toMatchObject([
      { name: 'Marten Sno-Park', activities: ['sledding'] },
    ]);
  });

  it('counts a row on a state line once', () => {
    expect(placesFrom([aSite(), aSite()])).toHaveLength(1);
  });

  it('keeps a summer trailhead apart from the distant sno-park of its name', () => {
    const records = [aSite(), aSite({ listedAs: 'trailhead', position: at(2000, 500) })];

    expect(placesFrom(records).map(({ kind }) => kind)).toEqual(['snopark', 'trailhead']);
  });

  it("keeps a sledding hill's lot apart from the main lot, and puts it at the hill", () => {
    const records = [
      aSite({ name: 'MARTEN', position: at(0, 500) }),
      aRecreationArea({ name: 'Marten Snow Play Sno-Park', position: at(0, 500) }),
      aSite({ name: 'MARTEN SNOPLAY', listedAs: 'snow_play', position: at(600, 500) }),
    ];

    expect(placesFrom(records)).toMatchObject([
      { name: 'Marten Snow Play Area Sno-Park', geometry: { coordinates: at(600, 500) } },
      { name: 'Marten Sno-Park', geometry: { coordinates: at(0, 500) } },
    ]);
  });

  it('leaves a sno-park open when only the summer trailhead at its lot is closed', () => {
    const records = [aSite(), aSite({ listedAs: 'trailhead', closedReason: 'Closed for winter' })];

    expect(placesFrom(records)).toMatchObject([{ kind: 'snopark', closedReason: undefined }]);
  });

  it('keeps the position nearest a road or trail', () => {
    const records = [aRecreationArea({ position: at(0, 900) }), aSite({ position: at(0, 20) })];

    const [place] = placesFrom(records, { ways: [aTrailDraft({ geometry: eastward(0, 1000) })] });

    expect(place.geometry.coordinates).toEqual(at(0, 20));
  });

  it('takes what each list knows', () => {
    const records = [
      aRecreationArea({ listedSports: ['snowmobile'] }),
      aSite({ amenities: 'Vault', closedReason: 'Washed out' }),
    ];

    expect(placesFrom(records)).toMatchObject([
      {
        activities: ['snowmobile'],
        facilities: ['bathroom', 'parking'],
        closedReason: 'Washed out',
      },
    ]);
  });
});
