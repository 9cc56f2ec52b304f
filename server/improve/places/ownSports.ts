import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import { isNonMotorized, sportsBanned } from '@/server/improve/prose/bans';
import { PARK_N_SKI } from '@/server/improve/prose/passStatements';
import { sportsIn } from '@/server/improve/prose/sports';
import { isSummerOnly } from '@/server/improve/prose/summerOnly';
import type { Dossier } from './dossier';

export type OwnSports = { activities: Activity[]; ruledOut: Activity[] };

const SHARED_USE = /\bmotorized and non.motorized/i;

/** The sports that a place's own records give it. A sentence that bans one beats the list. */
export function ownSports(dossier: Dossier): OwnSports {
  const named = namedSports(dossier);
  const prose = [...dossier.names, ...dossier.description, ...dossier.rules];
  const ruledOut = new Set(sportsBanned(prose, dossier.name));
  if (!named.has('snowmobile') && isNonMotorized(prose)) ruledOut.add('snowmobile');
  return {
    activities: ACTIVITIES.filter((sport) => named.has(sport) && !ruledOut.has(sport)),
    ruledOut: [...ruledOut],
  };
}

function namedSports({ role, names, listedSports, description, fees }: Dossier): Set<Activity> {
  const sports = new Set([...listedSports, ...sportsIn([...names, ...description])]);
  // Mushing with no other snow sport is done on sand or dirt, with wheels.
  if (sports.size === 1) sports.delete('dog_sled');

  const isSharedInWinter = description.some((text) => SHARED_USE.test(text) && !isSummerOnly(text));
  if (role === 'snopark' && isSharedInWinter) sports.add('snowmobile');
  if (role === 'ski_area') sports.add('alpine_ski');
  if (role === 'snow_play' && sports.size === 0) sports.add('sledding');
  if ([...names, ...fees].some((text) => PARK_N_SKI.test(text))) sports.add('nordic_ski');
  return sports;
}
