import { anAreaDraft, aTrailDraft } from '@/test/builders/drafts';
import { eastward, square } from '@/test/builders/shapes';
import { withWildernessRule } from '../withWildernessRule';

const eastOfOrigin = anAreaDraft({ name: 'Owl Wilderness', geometry: square([0, -5000], 10_000) });
const ruled = (values) => withWildernessRule([aTrailDraft(values)], [eastOfOrigin])[0];

it('prohibits snowmobiles on a trail that goes well inside, and names the Wilderness', () => {
  expect(ruled({ geometry: eastward(-5000, 1000) })).toMatchObject({
    snowmobileRule: 'prohibited',
    rulesText: expect.stringContaining('Owl Wilderness'),
  });
});

it('prohibits them on a trail that lies just inside for all its length', () => {
  expect(ruled({ geometry: eastward(10, 200) }).snowmobileRule).toBe('prohibited');
});

it('does not trust the outline where a trail only dips in', () => {
  expect(ruled({ geometry: eastward(-1000, 200) }).snowmobileRule).toBe('not_stated');
});

it('takes fat bikes off a trail inside, and leaves skis', () => {
  expect(ruled({ activities: ['nordic_ski', 'fat_bike'] }).activities).toEqual(['nordic_ski']);
});

it('trusts a record that allows snowmobiles over the outline', () => {
  expect(ruled({ snowmobileRule: 'allowed' }).snowmobileRule).toBe('allowed');
});

it('takes an open road to lie outside', () => {
  expect(ruled({ subkind: 'road' }).snowmobileRule).toBe('not_stated');
});
