import { PASS_NAMES } from '@/server/passes';
import { aRecreationArea, aSite, placeFrom, placesFrom } from '@/test/builders/recreation';

describe('the pass of a sno-park', () => {
  it("is the state's permit, marked as inferred, although the record says no fee", () => {
    const place = placeFrom({ feesHtml: 'No fee' }, 'OR');

    expect(place).toMatchObject({ passRequired: PASS_NAMES.oregon, inferred: ['passRequired'] });
  });

  it('is not inferred when a sentence asks for the permit', () => {
    const place = placeFrom({ feesHtml: 'Bring a Sno-Park pass.' }, 'WA');

    expect([place.passRequired, place.inferred]).toEqual([PASS_NAMES.washington, undefined]);
  });

  it('is none when a sentence says that no permit is needed', () => {
    const place = placeFrom({ feesHtml: 'This lot does not need a Sno-Park permit.' });

    expect(place).toMatchObject({ passRequired: null, noPassNeeded: true });
  });

  it('is named, with a note, when the lists disagree', () => {
    const [place] = placesFrom([
      aRecreationArea({ feesHtml: 'This lot does not need a Sno-Park permit.' }),
      aSite({ feesHtml: 'Sno-Park permit required.' }),
    ]);

    expect(place).toMatchObject({
      passRequired: PASS_NAMES.oregon,
      passNote: expect.stringContaining('disagree'),
    });
  });

  it('is its own winter pass, although the federal one counts in other seasons', () => {
    const feesHtml =
      'Winter Recreation Passes are $15. At other times bring a Northwest Forest Pass.';

    expect(placeFrom({ feesHtml }).passRequired).toBe(PASS_NAMES.siteFee);
  });

  it('is the federal pass where a day-use fee is charged in winter', () => {
    const place = placeFrom({
      feesHtml: 'Day-use fee required November to April, or a recreation pass.',
    });

    expect(place.passRequired).toBe(PASS_NAMES.northwestForest);
  });

  it('ignores the groomed trails sticker in a price list', () => {
    const feesHtml = 'Sno-Park permit required\n$70 for the Special Groomed Trail sticker';

    expect(placeFrom({ feesHtml }, 'WA').passRequired).toBe(PASS_NAMES.washington);
  });

  it('includes the groomed trails sticker where it is required', () => {
    const feesHtml = 'Sno-Park permit and Special Groomed Trails sticker required.';

    expect(placeFrom({ feesHtml }, 'WA').passRequired).toBe(PASS_NAMES.washingtonGroomed);
  });

  it('is neither listed nor ruled out in Idaho when the record only says no fee', () => {
    const place = placeFrom({ feesHtml: 'No fee' }, 'ID');

    expect([place.passRequired, place.noPassNeeded]).toEqual([null, undefined]);
  });

  it("is Idaho's permit at a lot named for it", () => {
    expect(placeFrom({ name: 'MARTEN PARK AND SKI' }, 'ID').passRequired).toBe(PASS_NAMES.idaho);
  });
});

describe('the pass of a trailhead', () => {
  it.each([
    [PASS_NAMES.northwestForest, { feesHtml: '$5 per vehicle' }],
    [PASS_NAMES.northwestForest, { chargesFee: true }],
    [PASS_NAMES.siteFee, { feesHtml: '$12 per person' }],
    [null, { chargesFee: true, feesHtml: '$8 a night. A recreation pass gives a discount.' }],
    [null, { feesHtml: 'It is $7 per day if you park at the beach.' }],
    [null, { name: 'MARTEN NORDIC', feesHtml: '$5 per vehicle from May 1 to October 31' }],
  ])('is %s for %j', (pass, record) => {
    expect(placeFrom({ listedAs: 'trailhead', ...record }).passRequired).toBe(pass);
  });

  it('is not needed in summer where there is no fee', () => {
    expect(placeFrom({ listedAs: 'trailhead', feesHtml: 'No fee.' }).noPassNeeded).toBe(true);
  });
});
