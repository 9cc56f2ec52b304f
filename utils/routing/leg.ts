import { lineLengthM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { endsOf } from '@/common/lines/parts';

export type LineString = { type: 'LineString'; coordinates: Position[] };

/** A piece of a route that keeps to one trail or road. With no trail it is straight, off-trail. */
export type Stretch = {
  trail: { id: string; name: string; isKnownOutsideWilderness: boolean } | null;
  line: Position[];
};

/** The way from one waypoint to the next. Each stretch starts where the one before it ends. */
export type Leg = Stretch[];

export function straightLeg(from: Position, to: Position): Leg {
  return [{ trail: null, line: [from, to] }];
}

export function reversedLeg(leg: Leg): Leg {
  return leg.map(({ trail, line }) => ({ trail, line: line.toReversed() })).toReversed();
}

/** The legs as one unbroken line. */
export function joinLegs(legs: Leg[]): LineString {
  const coordinates = legs
    .flat()
    .flatMap(({ line }, index) => (index === 0 ? line : line.slice(1)));
  return { type: 'LineString', coordinates };
}

export function endsOfLeg(leg: Leg): [Position, Position] {
  return endsOf(leg.flatMap(({ line }) => endsOf(line)));
}

export function lengthOfM(stretches: Stretch[]): number {
  return stretches.reduce((total, { line }) => total + lineLengthM(line), 0);
}

export function offTrailM(stretches: Stretch[]): number {
  return lengthOfM(stretches.filter(({ trail }) => trail === null));
}

export function isOffTrail(leg: Leg): boolean {
  return leg.every(({ trail }) => trail === null);
}

export function usesAny(leg: Leg, trailIds: ReadonlySet<string>): boolean {
  return leg.some(({ trail }) => trail !== null && trailIds.has(trail.id));
}
