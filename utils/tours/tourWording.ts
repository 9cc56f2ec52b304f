import { groupBy } from '@/common/groupBy';
import { joinFacts } from '@/utils/format/phrases';
import { formatDistance, formatHeight, type Units } from '@/utils/format/units';
import { isOffTrail, type Leg, lengthOfM, offTrailM } from '@/utils/routing/leg';

/** A dash where the terrain is not on the phone. */
export function formatClimb(climbM: number | null, units: Units): string {
  return climbM === null ? '—' : formatHeight(climbM, units);
}

/** "1.2 mi via Swede Ridge Loop · 300 ft off-trail", or "0.4 mi off-trail". */
export function describeLeg(leg: Leg, units: Units): string {
  const via =
    !isOffTrail(leg) && `${formatDistance(lengthOfM(leg), units)} via ${mainTrailName(leg)}`;
  return joinFacts([via, describeOffTrail([leg], units)]);
}

/** Null for legs that keep to trails and roads. */
export function describeOffTrail(legs: Leg[], units: Units): string | null {
  const lengthM = offTrailM(legs.flat());
  return lengthM > 0 ? `${formatDistance(lengthM, units)} off-trail` : null;
}

function mainTrailName(leg: Leg): string | undefined {
  const onTrails = leg.filter(({ trail }) => trail !== null);
  const trails = [...groupBy(onTrails, ({ trail }) => trail?.name)];
  const [[name]] = trails.sort(([, a], [, b]) => lengthOfM(b) - lengthOfM(a));
  return name;
}
