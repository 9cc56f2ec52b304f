import type { Position } from '@/common/geometry';
import { endsOf } from '@/common/lines/parts';
import type { Tone } from '@/constants/colors/types';
import type { IconName } from '@/constants/icons';
import type { LocationFix } from '@/services/location';
import { joinFacts } from '@/utils/format/phrases';
import type { Units } from '@/utils/format/units';
import { isOffTrail } from '@/utils/routing/leg';
import type { Course } from './Course';
import { formatBeeline } from './bearing';
import { isTooRough, type Journey } from './progress';

/** The route is looked for in widening circles. Beyond the last, the user is far from it. */
const SEARCH_RADII_M = [200, 600, 2000];

export type Situation = Journey & { fix: LocationFix | null; canLocate: boolean };

type Guidance = { text: string; icon: IconName; tone: Tone };

/** The line under the trip's name: where the user stands, and which way to go. */
export function guidanceFor(situation: Situation, units: Units): Guidance {
  const { course, progress, fix, isHeadingBack, canLocate } = situation;
  const [start, end] = endsOf(course.line.positions);
  const here = fix?.position ?? start;

  if (isHeadingBack && isStraight(course) && progress.stage !== 'arrived') {
    const text = joinFacts(['No trail connects', `Head ${formatBeeline(here, end, units)}`]);
    return { text, icon: 'compass-outline', tone: 'caution' };
  }
  if (!canLocate)
    return { text: 'Shown without your location', icon: 'crosshairs-off', tone: 'neutral' };
  if (fix === null) return { text: 'Finding your location…', icon: 'crosshairs', tone: 'neutral' };
  if (isTooRough(fix)) {
    return {
      text: 'Location is too rough to follow',
      icon: 'crosshairs-question',
      tone: 'neutral',
    };
  }
  return stageGuidance(situation, here, units);
}

function stageGuidance({ course, progress }: Situation, here: Position, units: Units): Guidance {
  switch (progress.stage) {
    case 'approaching': {
      const text = `The start is ${formatBeeline(here, course.line.positions[0], units)}`;
      return { text, icon: 'map-marker-distance', tone: 'primary' };
    }
    case 'onRoute': {
      const text = joinFacts(['On route', course.trailNameAt(progress.alongM) ?? 'Off-trail']);
      return { text, icon: 'navigation', tone: 'primary' };
    }
    case 'offRoute': {
      const rejoinAt = nearestOnRoute(course, here) ?? course.line.positionAt(progress.alongM);
      const text = joinFacts(['Off route', `Rejoin ${formatBeeline(here, rejoinAt, units)}`]);
      return { text, icon: 'alert', tone: 'caution' };
    }
    case 'arrived':
      return { text: 'You have arrived', icon: 'flag-checkered', tone: 'open' };
  }
}

/** Trails may go a long way round, so someone heading back is also told the straight line. */
export function beelineNote(
  { course, progress, fix, isHeadingBack }: Situation,
  units: Units,
): string | null {
  if (!isHeadingBack || isStraight(course) || progress.stage === 'arrived') return null;
  const [start, end] = endsOf(course.line.positions);
  return `${formatBeeline(fix?.position ?? start, end, units)} in a straight line`;
}

function isStraight({ trip }: Course): boolean {
  return trip.legs.every(isOffTrail);
}

/** Far from a trip the map frames it. Near it, the map follows the user. */
export function isNearRoute({ course, progress, fix }: Situation): boolean {
  if (fix === null) return false;
  return progress.stage !== 'approaching' || nearestOnRoute(course, fix.position) !== null;
}

function nearestOnRoute({ line }: Course, from: Position): Position | null {
  for (const radiusM of SEARCH_RADII_M) {
    const nearest = line.pointsNear(from, radiusM).at(0);
    if (nearest) return nearest.position;
  }
  return null;
}
