import type { Activity } from '@/common/vocabulary';
import { readRows, type SourceFolder, textField } from './rows';

const SOURCE = 'usfs-recreation-activities';

/** "Skiing/Snowboarding" is left out: the list also gives it to cabins with a slope behind them. */
const SPORTS_BY_NAME = new Map<string, Activity[]>([
  ['xc skiing/snowshoeing', ['nordic_ski', 'snowshoe']],
  ['cross-country skiing, snowshoeing', ['nordic_ski', 'snowshoe']],
  ['snowmobiling', ['snowmobile']],
  ['sledding/tubing', ['sledding']],
  ['sledding, tobogganing, tubing', ['sledding']],
  ['mushing/skijoring', ['dog_sled']],
  ['dog sledding', ['dog_sled']],
  ['ice skating', ['ice_skate']],
]);

/** The winter sports that one of the Forest Service's activity names stands for. */
export function sportsOfActivity(activityName: string): Activity[] {
  return SPORTS_BY_NAME.get(activityName.trim().toLowerCase()) ?? [];
}

/** The winter sports of each recreation area, by its `recareaid`. */
export async function readRecreationSports(folder: SourceFolder): Promise<Map<string, Activity[]>> {
  const sportsByArea = new Map<string, Activity[]>();
  for await (const row of readRows(folder, SOURCE)) {
    const areaId = textField(row, 'recareaid');
    const sports = sportsOfActivity(textField(row, 'activityname') ?? '');
    if (areaId === null) folder.tally.drop(SOURCE, 'names no recreation area');
    else if (sports.length === 0) folder.tally.drop(SOURCE, 'gives no winter sport');
    else sportsByArea.set(areaId, [...(sportsByArea.get(areaId) ?? []), ...sports]);
  }
  return sportsByArea;
}
