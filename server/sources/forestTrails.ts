import { ACTIVITIES, type Activity, type SnowmobileRule } from '@/common/vocabulary';
import type { Season } from '@/server/improve/draft';
import { type SourceFolder, type SourceRow, textField } from './rows';
import { isAllYear } from './vehicleSeason';
import { readLineRows, type WayRow } from './wayRow';

/** Each sport's digit in `allowed_snow_use`, and the prefix of its date fields. */
const USES: Partial<Record<Activity, { digit?: string; prefix: string }>> = {
  snowshoe: { digit: '1', prefix: 'snowshoe' },
  nordic_ski: { digit: '2', prefix: 'xcountry_ski' },
  snowmobile: { digit: '3', prefix: 'snowmobile' },
  fat_bike: { prefix: 'bicycle' },
};

export async function* readForestTrails(
  folder: SourceFolder,
  forestNameByCode: Map<string, string>,
): AsyncGenerator<WayRow> {
  for await (const row of readLineRows(folder, 'usfs-trails')) {
    const surface = textField(row, 'trail_type')?.toUpperCase();
    if (surface === 'WATER') {
      folder.tally.drop('usfs-trails', 'water trail');
      continue;
    }
    const type = surface === 'SNOW' ? 'snow_trail' : 'summer_trail';
    const forestCode = forestCodeOf(row);
    const name = textField(row, 'trail_name');
    const number = textField(row, 'trail_no');
    yield {
      source: 'usfs-trails',
      // The number comes before `trail_cn`, which some copies lack, so that all copies agree.
      key: [forestCode, type, number ?? textField(row, 'trail_cn') ?? name].join('/'),
      type,
      name,
      number,
      manager: forestNameByCode.get(forestCode) ?? null,
      geometry: row.geometry,
      snowmobileRule: type === 'snow_trail' ? snowTrailRule(row) : summerTrailRule(row),
      activities: type === 'snow_trail' ? statedUses(row) : undefined,
      season: closedSeason(row),
    };
  }
}

/** A district's code starts with its forest's four digits. */
function forestCodeOf(row: SourceRow): string {
  return (textField(row, 'security_id') ?? textField(row, 'admin_org') ?? '').slice(0, 4);
}

function statedUses(row: SourceRow): Activity[] {
  return ACTIVITIES.filter((activity) => {
    const use = USES[activity];
    if (!use || isAllYear(textField(row, `${use.prefix}_restricted`))) return false;
    const dates = textField(row, `${use.prefix}_managed`) ?? textField(row, `${use.prefix}_accpt`);
    const allowedDigits = textField(row, 'allowed_snow_use') ?? '';
    return dates !== null || (use.digit !== undefined && allowedDigits.includes(use.digit));
  });
}

function snowTrailRule(row: SourceRow): SnowmobileRule {
  const motorized = textField(row, 'snow_motorized')?.toUpperCase();
  if (motorized === 'N' || isAllYear(textField(row, 'snowmobile_restricted'))) return 'prohibited';
  if (motorized === 'Y' || statedUses(row).includes('snowmobile')) return 'allowed';
  return textField(row, 'allowed_snow_use') === null ? 'not_stated' : 'prohibited';
}

function summerTrailRule(row: SourceRow): SnowmobileRule {
  return textField(row, 'terra_motorized')?.toUpperCase() === 'N' ? 'prohibited' : 'not_stated';
}

function closedSeason(row: SourceRow): Season | undefined {
  // A trail that is shut even to skis and snowshoes, as for wildlife, is shut to all.
  const onFoot = restrictedDates(row, 'xcountry_ski');
  if (onFoot !== null && onFoot === restrictedDates(row, 'snowshoe')) {
    return { dates: onFoot, datesAre: 'closed', closedTo: 'everyone' };
  }
  const dates = restrictedDates(row, 'snowmobile');
  return dates === null ? undefined : { dates, datesAre: 'closed', closedTo: 'motorized' };
}

/** A restriction that lasts all year is a rule, and no season. */
function restrictedDates(row: SourceRow, prefix: string): string | null {
  const dates = textField(row, `${prefix}_restricted`);
  return isAllYear(dates) ? null : dates;
}
