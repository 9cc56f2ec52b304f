import type { Activity } from '@/common/vocabulary';
import { type SourceFolder, type SourceRow, textField } from './rows';
import { readLineRows, type WayRow } from './wayRow';

const WINTER_USES: [RegExp, Activity][] = [
  [/snowmobile/i, 'snowmobile'],
  [/cross.?country ?ski/i, 'nordic_ski'],
  [/snowshoe/i, 'snowshoe'],
  [/dog ?sled/i, 'dog_sled'],
];

export async function* readParkTrails(folder: SourceFolder): AsyncGenerator<WayRow> {
  for await (const row of readLineRows(folder, 'nps-trails')) {
    if (/decommissioned|abandoned|proposed|planned/i.test(textField(row, 'trlstatus') ?? '')) {
      folder.tally.drop('nps-trails', 'decommissioned or only planned');
      continue;
    }
    const activities = winterUses(row);
    const isOnSnow = activities.length > 0 || /snow/i.test(textField(row, 'trltype') ?? '');
    const type = isOnSnow ? 'snow_trail' : 'summer_trail';
    const name = textField(row, 'trlname');
    yield {
      source: 'nps-trails',
      key: [textField(row, 'unitcode'), type, name?.toUpperCase()].join('/'),
      type,
      name,
      number: null,
      manager: textField(row, 'unitname'),
      geometry: row.geometry,
      // National parks allow snowmobiles only on routes designated for them.
      snowmobileRule: activities.includes('snowmobile') ? 'allowed' : 'prohibited',
      activities,
    };
  }
}

function winterUses(row: SourceRow): Activity[] {
  const uses = textField(row, 'trluse') ?? '';
  return WINTER_USES.filter(([words]) => words.test(uses)).map(([, activity]) => activity);
}
