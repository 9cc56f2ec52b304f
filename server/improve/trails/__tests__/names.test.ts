import { roadName } from '../roadName';
import { trailName } from '../trailName';

it.each([
  ['4600120', 'Forest Road 4600-120'],
  ['4600000', 'Forest Road 4600'],
  ['W 17', 'Forest Road W 17'],
  ['FOX CR', 'Fox Creek Road'],
  ['FOX CREEK RD', 'Fox Creek Road'],
  ['FOX LAKE CG', 'Fox Lake Campground'],
  ['FOX_RIDGE T.S.', 'Fox Ridge Road'],
  ['T.S. - FOX', 'Fox Road'],
  ['TO BE DECOMMISSIONED', 'Forest Road'],
  [null, 'Forest Road'],
])('names the road %s "%s"', (name, expected) => {
  expect(roadName(name, null)).toBe(expected);
});

it('names a road with no name by its number', () => {
  expect(roadName(null, '4600120')).toBe('Forest Road 4600-120');
});

it.each([
  ['FOX HOLLOW', 'Fox Hollow Trail'],
  ['FOX HOLLOW LOOP', 'Fox Hollow Loop'],
  ['FOX MTN. XC-SKI', 'Fox Mountain Ski Trail'],
  ['FOX LOOP XC SKI', 'Fox Ski Loop'],
  ['FOX SM LOOP', 'Fox Snowmobile Loop'],
  ['SNOMO # 9', 'Snowmobile Trail 9'],
  ['1200-340 SPUR SNOW', 'Road 1200-340 Snow Trail'],
  ['FOX HOLLOW ROAD (WINTER TR', 'Fox Hollow Road'],
  ['TRAIL CREEK', 'Trail Creek Trail'],
  ['NFST-1200340', 'Trail 1200-340'],
  ['NF 1200340', 'Trail 1200-340'],
  ['Last Chair', 'Last Chair'],
])('names the trail %s "%s"', (name, expected) => {
  expect(trailName(name, null, [])).toBe(expected);
});

it('puts the sport before a name that is only a number', () => {
  expect(trailName('XC-77.1', null, ['nordic_ski'])).toBe('Ski Trail 77.1');
});

it('names a piste with no name or number by its sport', () => {
  expect(trailName(null, null, ['alpine_ski'])).toBe('Ski Run');
});
