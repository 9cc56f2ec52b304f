import { type LineDraft, newDraft, withInferred } from '@/server/improve/draft';
import { numberedAsSkiTrails } from '@/server/improve/sports/sportsByNumber';
import { groomingInName, sportsInName, statedSports } from '@/server/improve/sports/statedSports';
import { SOURCES } from '@/server/sources/catalog';
import type { Way } from './mergeRows';
import { roadName, signNumber } from './roadName';
import { trailName } from './trailName';

/** Ways as features, with all that their fields, names and numbers tell. */
export function wayDrafts(ways: Way[]): LineDraft[] {
  const inSkiSystem = numberedAsSkiTrails(ways);
  return ways.map((way) => {
    const draft = toDraft(way);
    const isNonMotorized = way.snowmobileRule === 'prohibited' || inSkiSystem.has(way);
    if (way.type === 'snow_trail' && isNonMotorized && namesNoSport(way)) {
      return withInferred(draft, 'activities', ['nordic_ski', 'snowshoe']);
    }
    return draft;
  });
}

function namesNoSport(way: Way): boolean {
  return statedSports(way).length === 0 && sportsInName(way.name).length === 0;
}

function toDraft(way: Way): LineDraft {
  const { type, name, number } = way;
  const isWinter = type === 'snow_trail' || type === 'downhill_run';
  const activities = isWinter ? statedSports(way) : [];
  const namedGrooming = type === 'snow_trail' ? groomingInName(name) : null;
  const publisher = SOURCES[way.source].credit;
  const isAgencyRecord = way.source !== 'osm';
  return newDraft({
    id: way.id,
    source: way.source,
    kind: 'trail',
    subkind: type === 'road' || type === 'downhill_run' ? type : undefined,
    name: type === 'road' ? roadName(name, number) : trailName(name, number, activities),
    roadNumber: type === 'road' && number !== null ? signNumber(number) : undefined,
    geometry: way.geometry,
    seasonLayer: isWinter ? 'winter' : 'summer',
    activities,
    groomingType: way.groomingType ?? namedGrooming,
    snowmobileRule: way.snowmobileRule,
    season: way.season,
    owner: isAgencyRecord ? publisher : '',
    manager: way.manager ?? '',
    credit: isAgencyRecord ? undefined : publisher,
  });
}
