import { sentencesIn } from '@/server/improve/text/sentences';
import { facilitiesIn } from '../facilities';

const inWinter = (prose: string) =>
  facilitiesIn(sentencesIn(prose), { name: 'Marten Sno-Park', seasonLayer: 'winter' });

describe('facilitiesIn', () => {
  it.each([
    ['The lot has an outhouse.', ['bathroom']],
    ['Notice board, Sani-can.', ['bathroom']],
    ['There is a toilet, but no water.', ['bathroom']],
    ['No picnic tableVault toiletNo bins', ['bathroom']],
    ['The toilets at Marten are cleaned weekly.', ['bathroom']],
    ['A warming hut stands by the gate.', ['shelter']],
    ['Camping is allowed all winter.', ['overnight_camping']],
    ['Campers are welcome year-round. Water is on only in summer.', ['overnight_camping']],
  ])('reads "%s" as %j', (prose, facilities) => {
    expect(inWinter(prose)).toEqual(facilities);
  });

  it.each([
    ['absent', 'There is no outhouse.'],
    ['absent', 'No water, tables or toilets.'],
    ['absent', 'Restrooms are not provided.'],
    ['forbidden', 'Dispersed camping is NOT permitted.'],
    ['discouraged', 'Dispersed camping is popular. Camping in the lot is discouraged.'],
    ['there only in summer', 'Dispersed camping is popular during the summer.'],
    ['there only in summer', 'It has two toilets. Toilets are open May 1 - October 31.'],
    ['at another site', 'Toilets can be found at Otter Campground.'],
    ['at another site', 'Warm up at the Marten snow shelter, which has toilets.'],
    ['at another site', 'Ski out to Otter Shelter, or to three more shelters.'],
  ])('finds nothing that is %s: "%s"', (_, prose) => {
    expect(inWinter(prose)).toEqual([]);
  });

  it('counts a summer toilet at a summer trailhead', () => {
    const place = { name: 'Marten Trailhead', seasonLayer: 'summer' } as const;

    expect(facilitiesIn(['A toilet is open in summer.'], place)).toEqual(['bathroom']);
  });
});
