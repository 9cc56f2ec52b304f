import { aLot, aTrailDraft } from '@/test/builders/drafts';
import { eastward, line } from '@/test/builders/shapes';
import { inferSports } from '../inferSports';

const unknown = aTrailDraft({ geometry: eastward(0, 1000) });
const trail = (fromM, toM, values = {}) =>
  aTrailDraft({ geometry: eastward(fromM, toM), ...values });
const SNOWMOBILE = { activities: ['snowmobile'] };
const NORDIC = { activities: ['nordic_ski'] };

const sportsBeside = (others, lots = [], roads = []) =>
  inferSports([unknown, ...others], lots, roads)[0].activities;

it('marks the sport that it infers', () => {
  const [inferred] = inferSports([unknown, trail(1000, 2000, SNOWMOBILE)], [], []);

  expect(inferred).toMatchObject({ activities: ['snowmobile'], inferred: ['activities'] });
});

it('follows trails of unknown sport to a snowmobile trail', () => {
  expect(sportsBeside([trail(1000, 2000), trail(2000, 3000, SNOWMOBILE)])).toEqual(['snowmobile']);
});

it('does not carry snowmobiles through a ski trail', () => {
  const others = [trail(1000, 2000, NORDIC), trail(2000, 3000, SNOWMOBILE)];

  expect(sportsBeside(others)).toEqual(['nordic_ski', 'snowshoe']);
});

it('infers snowmobiling from a lot whose record speaks of snowmobile trails', () => {
  expect(sportsBeside([], [aLot({}, { speaksOfSnowmobileTrails: true })])).toEqual(['snowmobile']);
});

it('follows a snowmobile trail across a highway', () => {
  expect(sportsBeside([trail(1200, 2000, SNOWMOBILE)])).toEqual(['snowmobile']);
});

it('trusts a junction with a ski trail over a lot that only lists snowmobiling', () => {
  const sports = sportsBeside([trail(1000, 2000, NORDIC)], [aLot(SNOWMOBILE)]);

  expect(sports).toEqual(['nordic_ski', 'snowshoe']);
});

it('does not take a long network for ski trails because it meets one', () => {
  expect(sportsBeside([trail(1000, 30_000), trail(30_000, 31_000, NORDIC)])).toEqual([]);
});

it('leaves the sport unknown when nothing tells it', () => {
  expect(sportsBeside([trail(3000, 4000, SNOWMOBILE)])).toEqual([]);
});

it('infers nothing for, or through, a trail on which snowmobiles are prohibited', () => {
  const prohibited = trail(1000, 2000, { snowmobileRule: 'prohibited' });

  const trails = inferSports([unknown, prohibited, trail(2000, 3000, SNOWMOBILE)], [], []);

  expect(trails.map(({ activities }) => activities)).toEqual([[], [], ['snowmobile']]);
});

it('takes a long network for ski trails if it stays near a skiers’ lot', () => {
  const loops = [500, 1000, 1500].map((northM) =>
    aTrailDraft({ geometry: line([1000, 0], [6000, northM], [0, 0]) }),
  );

  expect(sportsBeside(loops, [aLot(NORDIC)])).toEqual(['nordic_ski', 'snowshoe']);
});

describe('a trail that joins a snowmobile trail', () => {
  const joined = [trail(1000, 2000, SNOWMOBILE)];
  const road = (northM, values = {}) =>
    aTrailDraft({ subkind: 'road', geometry: eastward(0, 1000, northM), ...values });

  it('is one if it follows a road', () => {
    expect(sportsBeside(joined, [], [road(10)])).toEqual(['snowmobile']);
  });

  it('has no sport if it keeps off the roads around it', () => {
    expect(sportsBeside(joined, [], [road(500)])).toEqual([]);
  });

  it('is one where only the next forest’s roads are mapped', () => {
    const roads = [road(500, { manager: 'Otter National Forest' })];

    expect(sportsBeside(joined, [], roads)).toEqual(['snowmobile']);
  });

  it('is one if it is named for a road that the map lacks', () => {
    const named = { ...unknown, name: 'Fox Hollow Road' };

    expect(inferSports([named, ...joined], [], [road(500)])[0].activities).toEqual(['snowmobile']);
  });
});
