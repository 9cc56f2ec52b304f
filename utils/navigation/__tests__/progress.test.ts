import { positionsOf } from '@/test/builders/tours';
import { MeasuredLine } from '@/utils/geometry/MeasuredLine';
import { advance, NOT_STARTED } from '@/utils/navigation/progress';

const ONE_WAY = '0,0 2000,0';
const LOOP = '0,0 1000,0 1000,1000 0,1000 0,0';
const OUT_AND_BACK = '0,0 2000,0 0,0';

const fixesAt = (path, accuracyM = 5) =>
  positionsOf(path).map((position) => ({ position, accuracyM }));

/** A fix every 20 m along a path. */
function walk(path) {
  const line = new MeasuredLine(positionsOf(path));
  return line
    .evenPositions(Math.round(line.lengthM / 20))
    .map((position) => ({ position, accuracyM: 5 }));
}

/** The stage and the metres left, to the nearest ten, after each fix. */
function replay(route, ...fixes) {
  const line = new MeasuredLine(positionsOf(route));
  let progress = NOT_STARTED;
  return fixes.flat().map((fix) => {
    progress = advance(line, progress, fix);
    return {
      stage: progress.stage,
      leftM: Math.abs(Math.round((line.lengthM - progress.alongM) / 10) * 10),
    };
  });
}

describe('the distance left', () => {
  it.each([
    ['a loop', LOOP],
    ['an out-and-back', OUT_AND_BACK],
  ])('counts %s down from its full length, fix by fix', (_, route) => {
    const expected = Array.from({ length: 201 }, (__, step) => 4000 - 20 * step);

    expect(replay(route, walk(route)).map(({ leftM }) => leftM)).toEqual(expected);
  });

  it('is a loop’s full length in a parking lot that lies nearer to its end', () => {
    expect(replay(LOOP, fixesAt('-10,80')).at(-1).leftM).toBe(4000);
  });

  it('counts down the way home when an out-and-back is turned early', () => {
    expect(replay(OUT_AND_BACK, walk('0,0 1000,0 700,0')).at(-1).leftM).toBe(700);
  });

  it('stays on the way out when the GPS drifts back a little', () => {
    expect(replay(OUT_AND_BACK, walk('0,0 1000,0 960,0')).at(-1).leftM).toBe(3040);
  });

  it('picks a tour up in its middle', () => {
    expect(replay(LOOP, fixesAt('1000,500')).at(-1).leftM).toBe(2500);
  });

  it('takes a short cut into account', () => {
    expect(replay(LOOP, walk('0,0 500,0 500,1000')).at(-1).leftM).toBe(1500);
  });

  it('is not thrown by a wild fix that falls further along the route', () => {
    const steps = replay(OUT_AND_BACK, walk('0,0 500,0'), fixesAt('1500,0 520,0'));

    expect(steps.at(-1).leftM).toBe(3480);
  });
});

describe('the stage', () => {
  const stagesOf = (...fixes) => replay(ONE_WAY, ...fixes).map(({ stage }) => stage);

  it('stays on route through one wild fix', () => {
    expect(stagesOf(fixesAt('100,0 120,900 140,0'))).toEqual(['onRoute', 'onRoute', 'onRoute']);
  });

  it('is off route at the third stray fix in a row', () => {
    expect(stagesOf(fixesAt('100,0 100,70 100,80 100,90'))).toEqual([
      'onRoute',
      'onRoute',
      'onRoute',
      'offRoute',
    ]);
  });

  it('stays off route along the edge at which it left', () => {
    expect(stagesOf(walk('100,0 100,200'), fixesAt('100,50')).at(-1)).toBe('offRoute');
  });

  it('is on route again on return', () => {
    expect(stagesOf(walk('100,0 100,200 300,0')).at(-1)).toBe('onRoute');
  });

  it('takes no notice of fixes too rough to tell', () => {
    expect(stagesOf(fixesAt('100,0'), fixesAt('100,700 100,710 100,720', 400)).at(-1)).toBe(
      'onRoute',
    );
  });

  it('is not off route on the way to the start', () => {
    expect(stagesOf(walk('0,900 0,500'))).not.toContain('offRoute');
  });

  it('stays arrived on the walk to the car', () => {
    expect(stagesOf(walk('1800,0 2000,0 2000,300')).at(-1)).toBe('arrived');
  });
});
