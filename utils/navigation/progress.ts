import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import type { LocationFix } from '@/services/location';
import type { LinePoint, MeasuredLine } from '@/utils/geometry/MeasuredLine';
import type { Course } from './Course';
import { type Place, placeOnRoute } from './placeOnRoute';

/** Mapped trails are often tens of metres out. The fix's own error is allowed on top of these. */
const LEAVES_AT_M = 50;
/** Less than `LEAVES_AT_M`, so that walking along that edge does not alert again and again. */
const REJOINS_AT_M = 30;
/** One wild fix, or two, is no departure. */
const STRAY_FIXES_FOR_ALERT = 3;
/** A rougher fix cannot tell one trail from the next. */
const WORST_ACCURACY_M = 100;
/** This close to the start, as in its parking lot, the end of a loop is not where one sets out. */
const START_AREA_M = 250;
/** A fix that leaps this far, when the next one comes back, was wild. */
const LEAP_M = 100;
const ARRIVED_WITHIN_M = 30;
/** Pottering about the car is not setting out again. */
const STILL_THERE_WITHIN_M = 100;

export type Progress = Place & {
  /** `approaching` until the route is first reached. */
  stage: 'approaching' | 'onRoute' | 'offRoute' | 'arrived';
  /** How many fixes in a row have been off the route. */
  strayFixes: number;
  /** Of the last fix that counted. */
  position: Position | null;
  /** The progress before that fix, to go back to if it proves wild. */
  before: Progress | null;
};

/** A trip that is being followed. */
export type Journey = { course: Course; progress: Progress; isHeadingBack: boolean };

export const NOT_STARTED: Progress = {
  stage: 'approaching',
  alongM: 0,
  furthestM: 0,
  strayFixes: 0,
  position: null,
  before: null,
};

export function isTooRough({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM > WORST_ACCURACY_M;
}

/** The progress along a route after one more fix. */
export function advance(line: MeasuredLine, last: Progress, fix: LocationFix): Progress {
  if (isTooRough(fix)) return last;
  const trusted = withoutWildFix(last, fix.position);
  const points = pointsAt(line, trusted, fix);
  const progress =
    points.length > 0 ? afterFixOnRoute(line, trusted, points) : afterStrayFix(trusted);
  return { ...progress, position: fix.position, before: { ...trusted, before: null } };
}

/** A wild fix that fell on another part of the route must not move the count there for good. */
function withoutWildFix(last: Progress, next: Position): Progress {
  const { position, before } = last;
  if (position === null || !before?.position || last.strayFixes > 0) return last;
  const hasLeapt = distanceM(before.position, position) > LEAP_M;
  const hasComeBack = distanceM(next, before.position) < distanceM(next, position);
  return hasLeapt && hasComeBack ? before : last;
}

function pointsAt(line: MeasuredLine, { stage }: Progress, fix: LocationFix): LinePoint[] {
  const radiusM = (stage === 'offRoute' ? REJOINS_AT_M : LEAVES_AT_M) + (fix.accuracyM ?? 0);
  const points = line.pointsNear(fix.position, radiusM);
  const isSettingOut =
    stage === 'approaching' && distanceM(fix.position, line.positions[0]) < START_AREA_M;
  return isSettingOut ? points.filter(({ alongM }) => alongM <= line.lengthM / 2) : points;
}

function afterFixOnRoute(line: MeasuredLine, progress: Progress, points: LinePoint[]): Progress {
  const place = placeOnRoute(points, progress.furthestM);
  const withinM = progress.stage === 'arrived' ? STILL_THERE_WITHIN_M : ARRIVED_WITHIN_M;
  const hasArrived = line.lengthM - place.alongM <= withinM;
  return { ...progress, ...place, stage: hasArrived ? 'arrived' : 'onRoute', strayFixes: 0 };
}

/** Only someone on the route can leave it: the walk to or from the car is no departure. */
function afterStrayFix(progress: Progress): Progress {
  const strayFixes = progress.strayFixes + 1;
  const hasLeft = progress.stage === 'onRoute' && strayFixes >= STRAY_FIXES_FOR_ALERT;
  return { ...progress, strayFixes, stage: hasLeft ? 'offRoute' : progress.stage };
}
