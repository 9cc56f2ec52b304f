import type { Feature } from '@/common/feature';
import type { Position } from '@/common/geometry';
import { joinLegs, type Leg, lengthOfM } from '@/utils/routing/leg';
import { type Tour, waypointAt } from '@/utils/tours/tour';
import { aTrail } from './feed';
import { at } from './shapes';

/** Reads metres east and north, as SVG writes points: "0,0 1000,0" runs a kilometre east. */
export function positionsOf(path: string): Position[] {
  return path.split(' ').map((offset) => {
    const [eastM, northM] = offset.split(',').map(Number);
    return at(eastM, northM);
  });
}

/** A Nordic trail along a path. Its name is also its id. */
export function aSkiTrail(name: string, path: string, values: Partial<Feature> = {}): Feature {
  return aTrail({
    id: name,
    name,
    activities: ['nordic_ski'],
    geometry: { type: 'LineString', coordinates: positionsOf(path) },
    ...values,
  });
}

export function aRoad(name: string, path: string, values: Partial<Feature> = {}): Feature {
  return aSkiTrail(name, path, {
    subkind: 'road',
    seasonLayer: 'summer',
    activities: [],
    ...values,
  });
}

/** A leg that keeps to one trail, or to none. */
export function aLeg(trailName: string | null, path: string): Leg {
  const trail =
    trailName === null ? null : { id: trailName, name: trailName, isKnownOutsideWilderness: false };
  return [{ trail, line: positionsOf(path) }];
}

/** Two miles east along Ridge Trail, climbing 100 m, unless given other legs. */
export function aTour({
  legs = [aLeg('Ridge Trail', '0,0 3219,0')],
  ...values
}: Partial<Tour> = {}): Tour {
  const geometry = joinLegs(legs);
  const legEnds = legs.map((leg) => leg.at(-1)!.line.at(-1)!);
  return {
    id: 'tour-1',
    name: 'Ridge run',
    sport: 'nordic_ski',
    waypoints: [geometry.coordinates[0], ...legEnds].map((position) => waypointAt(position)),
    legs,
    geometry,
    distanceM: lengthOfM(legs.flat()),
    heightsM: [1700, 1750, 1800],
    climbM: 100,
    createdAt: '2027-01-02T18:00:00.000Z',
    updatedAt: '2027-01-02T18:00:00.000Z',
    ...values,
  };
}
