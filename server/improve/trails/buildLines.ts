import type { LineDraft } from '@/server/improve/draft';
import { statedSports } from '@/server/improve/sports/statedSports';
import type { AreaRow } from '@/server/sources/areaRow';
import { readForestTrails } from '@/server/sources/forestTrails';
import { readMotorVehicleMap } from '@/server/sources/motorVehicleMap';
import { readParkTrails } from '@/server/sources/parkTrails';
import { readPistes } from '@/server/sources/pistes';
import type { SourceFolder } from '@/server/sources/rows';
import type { Tally } from '@/server/sources/tally';
import type { WayRow } from '@/server/sources/wayRow';
import { collectRows } from './collectRows';
import { joinPistes } from './joinPistes';
import { mergeRows } from './mergeRows';
import { takeFromRepeats, withoutRepeats, withRuleOfSnowTrails } from './repeats';
import { wayDrafts } from './wayDrafts';

/** Every published road and trail, each as one feature. */
export async function buildLines(folder: SourceFolder, areas: AreaRow[]): Promise<LineDraft[]> {
  const { tally } = folder;
  const forests = areas.filter((area) => area.subkind === 'forest');
  const forestNameByCode = new Map(forests.map((forest) => [forest.key, forest.name]));
  const trails = await collectRows(readForestTrails(folder, forestNameByCode), tally);
  const motorTrails = await collectRows(readMotorVehicleMap(folder, 'usfs-motor-trails'), tally);
  const roads = await collectRows(readMotorVehicleMap(folder, 'usfs-roads'), tally);
  const parkTrails = await collectRows(readParkTrails(folder), tally);
  const pistes = joinPistes(await collectRows(readPistes(folder), tally));

  const snowTrails = ofType(trails, 'snow_trail');
  const rows = [
    ...snowTrailsOnce(snowTrails, ofType(pistes, 'snow_trail'), tally),
    ...ofType(pistes, 'downhill_run'),
    ...summerTrailsOnce(ofType(trails, 'summer_trail'), motorTrails, tally),
    ...parkTrails,
    ...withRuleOfSnowTrails(roads, snowTrails),
  ];
  return wayDrafts(mergeRows(rows));
}

function ofType(rows: WayRow[], type: WayRow['type']): WayRow[] {
  return rows.filter((row) => row.type === type);
}

/** A seasonal stretch too short to give the whole trail its season stays, to carry its closures. */
function summerTrailsOnce(trails: WayRow[], motorTrails: WayRow[], tally: Tally): WayRow[] {
  const isSeasonal = (row: WayRow): boolean => row.season !== undefined;
  const isYearlong = (row: WayRow): boolean => !isSeasonal(row);
  const withSeasons = takeFromRepeats(trails, motorTrails, 'season');
  return [
    ...withSeasons,
    ...withoutRepeats(motorTrails.filter(isYearlong), withSeasons, tally),
    ...withoutRepeats(motorTrails.filter(isSeasonal), withSeasons.filter(isSeasonal), tally),
  ];
}

/** A ski piste along a snowmobile trail is no repeat of it, so the two kinds are compared apart. */
function snowTrailsOnce(trails: WayRow[], pistes: WayRow[], tally: Tally): WayRow[] {
  const isMotorized = (row: WayRow): boolean => statedSports(row).includes('snowmobile');
  const isNotMotorized = (row: WayRow): boolean => !isMotorized(row);
  return [isMotorized, isNotMotorized].flatMap((isOfKind) => [
    ...takeFromRepeats(trails.filter(isOfKind), pistes.filter(isOfKind), 'groomingType'),
    ...withoutRepeats(pistes.filter(isOfKind), trails.filter(isOfKind), tally),
  ]);
}
