import { aLot, aTrailDraft } from '@/test/builders/drafts';
import { eastward, point } from '@/test/builders/shapes';
import { linkAccess } from '../linkAccess';

const trail = (id, fromM, toM, ...activities) =>
  aTrailDraft({ id, geometry: eastward(fromM, toM), activities });
const nearSki = trail('near', 0, 2000, 'nordic_ski');
const farSki = trail('far', 2000, 5000, 'nordic_ski');

const linkedLot = (lot, ...trails) => linkAccess(trails, [lot]).places[0];
const farSkiWith = (...places) => linkAccess([farSki, nearSki], places).trails[0];

describe('a lot with doubtful snowmobiling', () => {
  const lot = aLot({ activities: ['snowmobile', 'nordic_ski'] }, { hasDoubtfulSnowmobiling: true });

  it('loses it when it reaches only ski trails', () => {
    expect(linkedLot(lot, nearSki).activities).toEqual(['nordic_ski']);
  });

  it.each([
    ['a snowmobile trail', [nearSki, trail('west', -900, 0, 'snowmobile')]],
    ['a trail of unknown sport', [nearSki, trail('west', -900, 0)]],
    ['no mapped trail', []],
  ])('keeps it when it reaches %s', (_what, trails) => {
    expect(linkedLot(lot, ...trails).activities).toContain('snowmobile');
  });
});

describe('a lot', () => {
  it('reaches the connected trails of a sport, nearest first', () => {
    expect(linkedLot(aLot(), farSki, nearSki).reach.trailIds).toEqual(['near', 'far']);
  });

  it('knows how far each sport goes', () => {
    const { reach } = linkedLot(aLot(), nearSki, farSki, trail('west', -9000, 0, 'snowmobile'));

    expect(reach.lengthMByActivity).toEqual({
      nordic_ski: expect.closeTo(5000, -1),
      snowmobile: expect.closeTo(9000, -1),
    });
  });

  it('does not reach a snowmobile trail by way of a ski trail', () => {
    const lot = linkedLot(aLot(), nearSki, trail('far', 2000, 5000, 'snowmobile'));

    expect(lot.reach.trailIds).toEqual(['near']);
  });

  it('gains the sports of its trails, marked as inferred', () => {
    expect(linkedLot(aLot({ activities: ['sledding'] }), nearSki)).toMatchObject({
      activities: ['nordic_ski', 'sledding'],
      inferred: ['activities'],
    });
  });

  it('does not gain snowmobiling from one trail among many ski trails', () => {
    const loops = [300, 400, 500, 600].map((toM) => trail(`loop-${toM}`, 0, toM, 'nordic_ski'));

    const lot = linkedLot(aLot(), ...loops, trail('west', -9000, 0, 'snowmobile'));

    expect(lot.activities).toEqual(['nordic_ski']);
  });

  it('does not gain a sport that its record rules out', () => {
    const nonMotorized = aLot({}, { ruledOut: ['snowmobile'] });

    expect(linkedLot(nonMotorized, trail('by', 0, 2000, 'snowmobile')).activities).toEqual([]);
  });

  it('does not gain snowmobiling when its record lists only other sports', () => {
    const lot = linkedLot(aLot({ activities: ['snowshoe'] }), trail('by', 0, 2000, 'snowmobile'));

    expect(lot.activities).toEqual(['snowshoe']);
  });

  it('does not gain alpine skiing from a run beside it', () => {
    expect(linkedLot(aLot(), trail('run', 0, 2000, 'alpine_ski')).activities).toEqual([]);
  });

  it('reaches a trail of unknown sport', () => {
    expect(linkedLot(aLot(), trail('plain', 0, 2000)).reach.trailIds).toEqual(['plain']);
  });

  it('reaches a trail up the road when it has none at hand', () => {
    expect(linkedLot(aLot({ geometry: point(-800, 0) }), nearSki).reach.trailIds).toEqual(['near']);
  });

  it('reaches nothing if it is open only in summer', () => {
    expect(linkedLot(aLot({ seasonLayer: 'summer' }), nearSki).reach).toBeUndefined();
  });
});

describe('a trail', () => {
  const permitLot = aLot({ id: 'west', passRequired: 'Sno-Park permit' });
  const eastLot = aLot({ id: 'east', geometry: point(5000, 0) });

  it('lists its lots, nearest first', () => {
    expect(farSkiWith(permitLot, eastLot).parkingIds).toEqual(['east', 'west']);
  });

  it('needs the pass that all its lots need, however far from them it is', () => {
    expect(farSkiWith(permitLot)).toMatchObject({
      passRequired: 'Sno-Park permit',
      inferred: ['passRequired'],
    });
  });

  it('lists no pass when one of its lots lists none', () => {
    expect(farSkiWith(permitLot, eastLot).passRequired).toBeNull();
  });

  it('takes its pass along a trail of another sport when that is the only way in', () => {
    const { trails } = linkAccess([farSki, trail('in', 0, 2000, 'snowmobile')], [permitLot]);

    expect(trails[0].passRequired).toBe('Sno-Park permit');
  });

  it('takes no pass from a lot at the far end of such a way in', () => {
    const distantLot = { ...permitLot, geometry: point(-9000, 0) };

    const { trails } = linkAccess([farSki, trail('in', -9000, 2000, 'snowmobile')], [distantLot]);

    expect(trails[0].passRequired).toBeNull();
  });

  it("takes a sno-park's pass before that of a nearer trailhead", () => {
    const trailhead = { ...eastLot, kind: 'trailhead', passRequired: 'Forest Pass' };

    expect(farSkiWith(permitLot, trailhead).passRequired).toBe('Sno-Park permit');
  });

  it('takes the grooming that its nearest lot gives for its sport', () => {
    const grooming = { nordic_ski: 'ungroomed', snowmobile: 'groomed_snowmobile' };

    expect(farSkiWith(aLot({}, { grooming })).groomingType).toBe('ungroomed');
  });

  it('keeps its own grooming', () => {
    const lot = aLot({}, { grooming: { nordic_ski: 'ungroomed' } });

    const { trails } = linkAccess([{ ...nearSki, groomingType: 'multi' }], [lot]);

    expect(trails[0].groomingType).toBe('multi');
  });

  it('gains the bathroom and shelter along it, and nothing else', () => {
    const facilities = ['bathroom', 'shelter', 'parking'];
    const hut = aLot({ kind: 'facility', geometry: point(3500, 50), facilities });

    expect(farSkiWith(hut).facilities).toEqual(['bathroom', 'shelter']);
  });

  it('does not gain a shelter that is listed as closed', () => {
    const hut = aLot({ kind: 'facility', geometry: point(3500, 50), facilities: ['shelter'] });

    expect(farSkiWith({ ...hut, closedReason: 'Burned' }).facilities).toEqual([]);
  });

  it('does not gain the bathroom of a lot far down the network', () => {
    expect(farSkiWith(aLot({ facilities: ['bathroom'] })).facilities).toEqual([]);
  });
});
