import { aLot, anAreaDraft, aTrailDraft } from '@/test/builders/drafts';
import { withSnowmobileRule } from '../withSnowmobileRule';

it.each([
  ['a snowmobile trail', 'allowed', aTrailDraft({ activities: ['snowmobile'] })],
  ['a non-motorized trail', 'prohibited', aTrailDraft({ snowmobileRule: 'prohibited' })],
  ['a trail with only a ski name', 'not_stated', aTrailDraft({ activities: ['nordic_ski'] })],
  ['a forest road', 'not_stated', aTrailDraft({ seasonLayer: 'summer', subkind: 'road' })],
  ['a snowmobile lot', 'allowed', aLot({ activities: ['snowmobile'] })],
  ['a non-motorized lot', 'prohibited', aLot({}, { ruledOut: ['snowmobile'] })],
  ['a lot whose record is silent', 'not_stated', aLot()],
  ['Wilderness', 'prohibited', anAreaDraft({ subkind: 'wilderness' })],
  [
    'a national park',
    'prohibited',
    anAreaDraft({ subkind: 'park', manager: 'National Park Service' }),
  ],
  ['a national forest', 'not_stated', anAreaDraft({ subkind: 'forest' })],
])('gives %s the rule %s, in words too', (_, rule, draft) => {
  expect(withSnowmobileRule(draft)).toMatchObject({
    snowmobileRule: rule,
    rulesText: expect.stringContaining(rule.replace('_', ' ')),
  });
});

it('says so when the sport of a trail is unknown', () => {
  expect(withSnowmobileRule(aTrailDraft()).rulesText).toBe('Sport and snowmobile rule not stated.');
});

it('does not pass an inferred snowmobile trail off as a stated one', () => {
  const inferred = aTrailDraft({ activities: ['snowmobile'], inferred: ['activities'] });

  expect(withSnowmobileRule(inferred).rulesText).toMatch(/^Not stated/);
});

it('keeps rules that the operator typed', () => {
  expect(withSnowmobileRule(aLot({ rulesText: 'No dogs.' })).rulesText).toBe('No dogs.');
});

it('gives a business no rule', () => {
  expect(withSnowmobileRule(aLot({ kind: 'business' })).rulesText).toBeNull();
});
