import { signName } from '@/server/improve/text/signName';
import { remembered } from '@/server/remembered';
import { type SourceFolder, textField } from './rows';
import { vehicleSeason } from './vehicleSeason';
import { readLineRows, type WayRow } from './wayRow';

/** The two layers of the Forest Service's motor vehicle use map, which have like fields. */
const LAYERS = {
  'usfs-roads': { type: 'road', statusField: 'routestatus' },
  'usfs-motor-trails': { type: 'summer_trail', statusField: 'trailstatus' },
} as const;

export async function* readMotorVehicleMap(
  folder: SourceFolder,
  source: keyof typeof LAYERS,
): AsyncGenerator<WayRow> {
  const { type, statusField } = LAYERS[source];
  const managerOf = remembered(signName);
  for await (const row of readLineRows(folder, source)) {
    if (/decommissioned|planned/i.test(textField(row, statusField) ?? '')) {
      folder.tally.drop(source, 'decommissioned or only planned');
      continue;
    }
    const name = textField(row, 'name');
    const number = textField(row, 'id');
    const forest = textField(row, 'forestname');
    yield {
      source,
      key: textField(row, 'rte_cn') ?? [forest, number ?? name].join('/'),
      type,
      name,
      number,
      manager: forest && managerOf(forest),
      geometry: row.geometry,
      // This map does not govern travel over snow.
      snowmobileRule: 'not_stated',
      season: vehicleSeason(row),
    };
  }
}
