import { groupBy } from '@/common/groupBy';
import type { Way } from '@/server/improve/trails/mergeRows';
import { statedSports } from './statedSports';

/** What follows a trail's number to make a branch's: "244A" and "1293.2". */
const BRANCH_SUFFIX = /(?<=\d)([A-Z]|\.\d{1,2})$/;

/** The snow trails that are numbered as branches of one system, in which only ski trails are known. */
export function numberedAsSkiTrails(ways: Way[]): Set<Way> {
  const numbered = ways.filter((way) => way.type === 'snow_trail' && way.source === 'usfs-trails');
  const systems = groupBy(numbered, (way) => way.key.replace(BRANCH_SUFFIX, ''));
  const skiSystems = [...systems.values()].filter((system) => {
    const sports = system.flatMap(statedSports);
    const isOnFoot = sports.includes('nordic_ski') || sports.includes('snowshoe');
    return isOnFoot && !sports.includes('snowmobile');
  });
  return new Set(skiSystems.flat());
}
