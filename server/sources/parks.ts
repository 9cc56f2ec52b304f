import { STATE_LABELS } from '@/common/labels';
import { type State, STATES } from '@/common/vocabulary';
import { type AreaRow, readNamedOutlines } from './areaRow';
import { type SourceFolder, textField } from './rows';

const STATE_PARK_AGENCIES: Record<State, string> = {
  WA: 'Washington State Parks',
  OR: 'Oregon Parks and Recreation',
  ID: 'Idaho Parks and Recreation',
};

/** National and state parks, from the Protected Areas Database. */
export async function readParks(folder: SourceFolder): Promise<AreaRow[]> {
  const parks: AreaRow[] = [];
  for await (const row of readNamedOutlines(folder, 'padus-parks', 'unit_nm')) {
    const state = STATES.find((code) => code === textField(row, 'state_nm'));
    if (!state) {
      folder.tally.drop('padus-parks', 'outside the three states');
      continue;
    }
    // Washington lists "Lake Wenatchee" for Lake Wenatchee State Park.
    const lacksTitle =
      textField(row, 'des_tp') === 'SP' && !/\b(park|property|area|site|trail)\b/i.test(row.name);
    const name = lacksTitle ? `${row.name} State Park` : row.name;
    parks.push({
      source: 'padus-parks',
      subkind: 'park',
      key: `${state}/${name}`,
      name,
      geometry: row.geometry,
      owner: agencyName(textField(row, 'own_name'), state),
      manager: agencyName(textField(row, 'mang_name'), state),
    });
  }
  return parks;
}

/** Empty for a code that names nobody in particular. */
function agencyName(code: string | null, state: State): string {
  const names = new Map([
    ['SPR', STATE_PARK_AGENCIES[state]],
    ['SFW', `State of ${STATE_LABELS[state]}`],
    ['OTHS', `State of ${STATE_LABELS[state]}`],
    ['NPS', 'National Park Service'],
    ['USFS', 'US Forest Service'],
    ['BLM', 'Bureau of Land Management'],
    ['USBR', 'Bureau of Reclamation'],
    ['USACE', 'Army Corps of Engineers'],
    ['PVT', 'Private'],
  ]);
  return names.get(code ?? '') ?? '';
}
