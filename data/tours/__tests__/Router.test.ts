import { aRegion } from '@/test/builders/feed';
import { at } from '@/test/builders/shapes';
import { aLeg, aRoad, aSkiTrail, positionsOf } from '@/test/builders/tours';
import { aPlan, legOver, namesAlong, NOW, routerOver } from '@/test/support/routerOver';
import { joinLegs } from '@/utils/routing/leg';

const BEND = aSkiTrail('Bend', '0,0 1000,0 1000,1000');

describe('a leg', () => {
  it('follows a trail round its bends', async () => {
    const leg = await legOver({ features: [BEND] }, '0,0 1000,1000');

    expect(leg).toEqual(aLeg('Bend', '0,0 1000,0 1000,1000'));
  });

  it('starts and ends in the middle of a line, against the way it was drawn', async () => {
    const router = await routerOver({ features: [BEND] });

    const route = await router.measure(await router.legsOf(aPlan('1000,500 400,0'), NOW));

    expect(route.distanceM).toBeCloseTo(1100, -1);
  });

  it('goes straight along the one segment that holds both its ends', async () => {
    const router = await routerOver({ features: [BEND] });

    const route = await router.measure(await router.legsOf(aPlan('600,0 200,0'), NOW));

    expect(route.distanceM).toBeCloseTo(400, -1);
  });

  it('crosses from one region into the next', async () => {
    const features = [BEND, aRoad('Beyond', '1000,1000 9000,1000', { regionId: 'east' })];
    const regions = [aRegion(), aRegion({ id: 'east' })];

    expect(namesAlong(await legOver({ features, regions }, '0,0 9000,1000'))).toEqual([
      'Bend',
      'Beyond',
    ]);
  });

  it('walks off-trail from a parking lot to the trail beside it', async () => {
    const leg = await legOver({ features: [BEND] }, '0,-120 1000,1000');

    expect(namesAlong(leg)).toEqual(['off-trail', 'Bend']);
  });

  it('passes over a nearer scrap of trail that leads nowhere', async () => {
    const features = [BEND, aSkiTrail('Scrap', '0,-100 0,-200')];

    expect(namesAlong(await legOver({ features }, '0,-90 1000,1000'))).toEqual([
      'off-trail',
      'Bend',
    ]);
  });

  it('goes a long way round a mountain when there is no other way', async () => {
    const features = [aRoad('Up', '0,0 0,20000'), aRoad('Down', '0,20000 3000,0')];

    expect(namesAlong(await legOver({ features }, '0,0 3000,0'))).toEqual(['Up', 'Down']);
  });

  it('is straight and off-trail between trails that do not connect', async () => {
    const features = [BEND, aSkiTrail('Island', '3000,0 4000,0')];

    expect(await legOver({ features }, '0,0 4000,0')).toEqual(aLeg(null, '0,0 4000,0'));
  });

  it('is straight where getting to the trail and back would be further', async () => {
    const leg = await legOver({ features: [BEND] }, '100,-200 300,-200');

    expect(leg).toEqual(aLeg(null, '100,-200 300,-200'));
  });

  it('is straight between waypoints more than 100 km apart', async () => {
    const features = [aRoad('Highway', '0,0 50000,900 101000,0')];

    expect(namesAlong(await legOver({ features }, '0,0 101000,0'))).toEqual(['off-trail']);
  });

  it('has no length from a place to itself', async () => {
    const leg = await legOver({ features: [BEND] }, '0,0 0,0');

    expect(joinLegs([leg]).coordinates).toEqual(positionsOf('0,0 0,0'));
  });

  it('is kept from the saved tour when its trail has left the phone', async () => {
    const savedLegs = [aLeg('Gone', '0,0 500,500 1000,0')];
    const router = await routerOver({});

    expect(await router.legsOf(aPlan('0,0 1000,0'), NOW, { savedLegs })).toEqual(savedLegs);
  });
});

describe('snapping', () => {
  it('moves a position on to the trail within reach', async () => {
    const router = await routerOver({ features: [BEND] });

    const [, lat] = await router.snap(at(500, 40), 50, 'nordic_ski');

    expect(lat).toBe(at(500, 0)[1]);
  });

  it('leaves a position that is out of reach', async () => {
    const router = await routerOver({ features: [BEND] });

    expect(await router.snap(at(500, 60), 50, 'nordic_ski')).toEqual(at(500, 60));
  });
});
