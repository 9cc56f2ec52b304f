import { Tally } from '@/server/sources/tally';
import { aRecreationArea, aSite, placeFrom, placesFrom } from '@/test/builders/recreation';

describe('the kind of a Forest Service place', () => {
  it('is a facility for a warming hut that is listed as a sno-park', () => {
    const hut = placeFrom({ name: 'MARTEN WARMING HUT', listedAs: 'snopark' });

    expect(hut).toMatchObject({ kind: 'facility', facilities: ['shelter'], passRequired: null });
  });

  it('is a sno-park for one that is listed as a trailhead', () => {
    expect(placeFrom({ name: 'MARTEN SNOPARK', listedAs: 'trailhead' }).kind).toBe('snopark');
  });

  it('is a sno-park for a site that calls itself one', () => {
    expect(placeFrom({ listedAs: 'other', descriptionHtml: 'This Snowpark is small.' }).kind).toBe(
      'snopark',
    );
  });

  it('is a trailhead for a site that sells a winter pass', () => {
    const centre = placeFrom({
      listedAs: 'other',
      listedSports: ['nordic_ski'],
      feesHtml: 'Winter Recreation Passes are $5.',
    });

    expect(centre.kind).toBe('trailhead');
  });

  it('gives lodging at a rental cabin', () => {
    const cabin = placeFrom({ listedAs: 'rental_cabin' });

    expect(cabin).toMatchObject({ facilities: ['cabin'], businessServices: ['lodging'] });
  });

  it('is a business with unknown hours for a resort', () => {
    const resort = placeFrom({ name: 'MARTEN LAKE RESORT', listedAs: 'resort' });

    expect(resort).toMatchObject({ kind: 'business', businessServices: ['lodging'], daysOpen: [] });
  });

  it('gives camping at a campground that is open all year', () => {
    const campground = placeFrom({ listedAs: 'campground', openSeason: 'Year-round' });

    expect(campground.facilities).toEqual(['overnight_camping']);
  });

  it.each([
    ['SHELTER BAY MARINA', 'resort', 'no winter use'],
    ['MARTEN SKI CLUB LODGE', 'resort', 'no winter use'],
    ['Marten Ranger District', 'other', 'an office or an overview of a district'],
    ['MARTEN', 'campground', 'not open in winter'],
    ['Marten Road/ Marten Shelter', 'other', 'a route and no place'],
    ['XY100RD-001', 'trailhead', 'no name'],
  ] as const)('is nothing for %s, listed as %s: %s', (name, listedAs, reason) => {
    const tally = new Tally();

    expect(placesFrom([aSite({ name, listedAs })], { tally })).toEqual([]);
    expect(tally.sources['usfs-sites']?.dropped).toEqual({ [reason]: 1 });
  });

  it('is nothing for a cabin that either list rents only in summer', () => {
    const cabin = { name: 'Marten Cabin', listedAs: 'rental_cabin' } as const;

    expect(
      placesFrom([aSite(cabin), aRecreationArea({ ...cabin, openSeason: 'June to October' })]),
    ).toEqual([]);
  });

  it('is nothing for a cabin whose prose rents it only in summer', () => {
    const descriptionHtml = 'Marten Cabin is available for rent June 1 through October 15.';

    expect(placeFrom({ listedAs: 'rental_cabin', descriptionHtml })).toBeUndefined();
  });

  it('is a facility for a cabin that has water only in summer', () => {
    const descriptionHtml = 'Water is available during the summer.';

    expect(placeFrom({ listedAs: 'rental_cabin', descriptionHtml }).kind).toBe('facility');
  });
});

describe('a place whose status is open', () => {
  it('is closed when its prose says that it is out of use', () => {
    const place = placeFrom({ descriptionHtml: 'This Snowpark is no longer operational.' });

    expect(place.closedReason).toBe(
      'The Forest Service says: This Snowpark is no longer operational.',
    );
  });

  it('stays open when only a thing in it is out of use', () => {
    expect(
      placeFrom({ descriptionHtml: 'The pump is no longer operational.' }).closedReason,
    ).toBeUndefined();
  });
});

describe('the season of a trailhead', () => {
  it.each([
    ['summer', { descriptionHtml: 'A steep walk to Snowshoe Lake.' }],
    ['summer', { descriptionHtml: 'The trail is closed to snowmobiles.' }],
    ['winter', { descriptionHtml: 'Snowshoers start here in winter.' }],
    ['winter', { descriptionHtml: 'It is primarily for winter use.' }],
    ['summer', { descriptionHtml: 'It is not maintained for winter use.' }],
    ['winter', { feesHtml: 'Winter Recreation Passes are $15.' }],
    ['winter', { feesHtml: 'Sno-Park permit required November to April.' }],
  ])('is %s when its record says %j', (season, record) => {
    expect(placeFrom({ listedAs: 'trailhead', ...record }).seasonLayer).toBe(season);
  });
});
