import type { ClosedTo } from '@/common/closure';
import type { Activity } from '@/common/vocabulary';
import type { Trail } from './trail';

/** How many metres of the sport's own trails a route would rather take than one metre of these. */
const COST = { ownTrail: 1, otherWinterTrail: 1.6, road: 1.8, summerTrail: 2, barred: Infinity };

/** No metre of a line that a sport may use costs more. */
export const DEAREST_METRE = COST.summerTrail;

export function costPerMetre(trail: Trail, sport: Activity): number {
  if (!mayUse(trail, sport)) return COST.barred;
  if (trail.activities.includes(sport)) return COST.ownTrail;
  if (trail.seasonLayer === 'winter') return COST.otherWinterTrail;
  return trail.subkind === 'road' ? COST.road : COST.summerTrail;
}

export function mayUse(trail: Trail, sport: Activity): boolean {
  if (trail.subkind === 'downhill_run') return sport === 'alpine_ski';
  return sport !== 'snowmobile' || takesSnowmobiles(trail);
}

/** A trail whose record is silent may well be non-motorized, so only roads get the benefit of doubt. */
function takesSnowmobiles({ snowmobileRule, activities, subkind }: Trail): boolean {
  if (snowmobileRule === 'prohibited') return false;
  return snowmobileRule === 'allowed' || activities.includes('snowmobile') || subkind === 'road';
}

/** The closures that shut a sport out. A gate against cars and trucks stops none. */
export function closuresThatStop(sport: Activity): ClosedTo[] {
  return sport === 'snowmobile' ? ['everyone', 'motorized'] : ['everyone'];
}

/** The Wilderness Act bans motors and bicycles. */
export function isBannedInWilderness(sport: Activity): boolean {
  return sport === 'snowmobile' || sport === 'fat_bike';
}

/** Some outlines are hundreds of metres out. The record of a road, or of a trail for riders, is not. */
export function isKnownOutsideWilderness({ subkind, snowmobileRule, activities }: Trail): boolean {
  return (
    subkind === 'road' || snowmobileRule === 'allowed' || activities.some(isBannedInWilderness)
  );
}
