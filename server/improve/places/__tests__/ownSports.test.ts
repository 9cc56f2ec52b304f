import { placeFrom } from '@/test/builders/recreation';

describe("a place's own sports", () => {
  it('come from its list, its name and its prose together', () => {
    const place = placeFrom({
      name: 'MARTEN NORDIC',
      listedSports: ['snowshoe'],
      descriptionHtml: 'Children love the sledding here.',
    });

    expect(place.activities).toEqual(['nordic_ski', 'snowshoe', 'sledding']);
  });

  it('take "motorized" at a sno-park to mean snowmobiles', () => {
    expect(
      placeFrom({ descriptionHtml: 'For motorized and non-motorized trips.' }).activities,
    ).toEqual(['snowmobile']);
  });

  it('lose a listed sport that a sentence bans', () => {
    const place = placeFrom({
      listedSports: ['nordic_ski', 'snowshoe'],
      rulesHtml: 'Snowshoes and dogs are not allowed at this site.',
    });

    expect(place.activities).toEqual(['nordic_ski']);
  });

  it.each([
    'View the snowmobile trail map.',
    'Otter Valley Snowmobile Routes - Info and Map',
    'Motorized and non-motorized visitors come during the summer.',
    'Look for snowshoe hare tracks.',
    'The pit is closed to sledding.',
  ])('gain nothing from "%s"', (descriptionHtml) => {
    expect(placeFrom({ descriptionHtml }).activities).toEqual([]);
  });

  it.each([
    'Closed to snowmobiles.',
    'Motorized travel is prohibited.',
    'There are no snowmobile trails.',
    'A quiet lot for non-motorized trips.',
  ])('rule out snowmobiles after "%s"', (descriptionHtml) => {
    expect(placeFrom({ descriptionHtml }).lot?.ruledOut).toEqual(['snowmobile']);
  });

  it.each([
    'Snowmobiles are prohibited in the Wilderness.',
    'The watershed is closed to snowmobiles.',
    'Area closed to dogs, except on snowmobile trails.',
    'Shared by motorized and non-motorized visitors.',
  ])('rule out nothing after "%s"', (rulesHtml) => {
    expect(placeFrom({ rulesHtml }).lot?.ruledOut).toEqual([]);
  });

  it.each([
    ['MARTEN SNOW PLAY', ['snowmobile']],
    ['MARTEN', []],
  ])('at "%s" rule out %j after a ban in the snow play area', (name, ruledOut) => {
    const rulesHtml = 'No snowmobiles allowed in the snow play area.';

    expect(placeFrom({ name, rulesHtml }).lot?.ruledOut).toEqual(ruledOut);
  });

  it.each([
    ['It is popular for snowshoeing.', true],
    ['It is popular for snowshoeing and snowmobiling.', false],
    ['It has room for forty cars.', false],
  ])('doubt listed snowmobiling after "%s": %s', (descriptionHtml, isDoubted) => {
    const { lot } = placeFrom({ listedSports: ['snowmobile'], descriptionHtml });

    expect(lot?.hasDoubtfulSnowmobiling).toBe(isDoubted);
  });

  it('speak of snowmobile trails only in prose, never by the list alone', () => {
    const listed = placeFrom({ listedSports: ['snowmobile'] });
    const described = placeFrom({
      descriptionHtml: 'Forty miles of snowmobile routes start here.',
    });

    expect([listed, described].map(({ lot }) => lot?.speaksOfSnowmobileTrails)).toEqual([
      false,
      true,
    ]);
  });
});
