import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import { isNonMotorized, sportsBanned } from '@/server/improve/prose/bans';
import { PARK_N_SKI } from '@/server/improve/prose/passStatements';
import { sportsIn } from '@/server/improve/prose/sports';
import type { Dossier } from './dossier';

export type OwnSports = { activities: Activity[]; ruledOut: Activity[] };

const SHARED_USE = /\bmotorized and non.motorized/i;

/** The sports that a place's own records give it. A sentence that bans one beats the list. */
export function ownSports(dossier: Dossier): OwnSports {
  const { role, names, listedSports, description, fees, rules } = dossier;
  const stated = new Set([...listedSports, ...sportsIn([...names, ...description])]);
  // Mushing with no other snow sport is done on sand or dirt, with wheels.
  if (stated.size === 1) stated.delete('dog_sled');
  if (role === 'snopark' && description.some((text) => SHARED_USE.test(text)))
    stated.add('snowmobile');
  if (role === 'ski_area') stated.add('alpine_ski');
  if (role === 'snow_play' && stated.size === 0) stated.add('sledding');
  if ([...names, ...fees].some((text) => PARK_N_SKI.test(text))) stated.add('nordic_ski');

  const prose = [...names, ...description, ...rules];
  const ruledOut = new Set(sportsBanned(prose));
  if (!stated.has('snowmobile') && isNonMotorized(prose)) ruledOut.add('snowmobile');
  return {
    activities: ACTIVITIES.filter((sport) => stated.has(sport) && !ruledOut.has(sport)),
    ruledOut: [...ruledOut],
  };
}
