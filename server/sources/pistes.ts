import { bboxCenter, bboxOf } from '@/common/bbox';
import { isLine, type LineGeometry } from '@/common/geometry';
import type { Activity, GroomingType, SnowmobileRule } from '@/common/vocabulary';
import { readRows, type SourceFolder, type SourceRow, textField } from './rows';
import type { WayRow } from './wayRow';

/** `sled` is sledding by gravity, and `snow_park` is a resort's terrain park. */
const ACTIVITY_BY_PISTE_TYPE = new Map<string, Activity>([
  ['nordic', 'nordic_ski'],
  ['skitour', 'nordic_ski'],
  ['downhill', 'alpine_ski'],
  ['snow_park', 'alpine_ski'],
  ['connection', 'alpine_ski'],
  ['hike', 'snowshoe'],
  ['fatbike', 'fat_bike'],
  ['ice_skate', 'ice_skate'],
  ['sled', 'sledding'],
  ['snowmobile', 'snowmobile'],
]);

/** OpenStreetMap's pistes and snowmobile routes. */
export async function* readPistes(folder: SourceFolder): AsyncGenerator<WayRow> {
  for await (const row of readRows(folder, 'osm')) {
    const activities = activitiesOf(row);
    if (activities.length === 0 && textField(row, 'piste:type') === null) continue;
    if (!row.geometry || !isLine(row.geometry)) {
      // A sledding hill or a rink that is no line is read as a place.
      const isPlace = activities.includes('sledding') || activities.includes('ice_skate');
      if (!isPlace) folder.tally.drop('osm', 'piste that is no line');
    } else if (isClimbingRoute(row)) {
      folder.tally.drop('osm', 'climbing route');
    } else {
      yield toWayRow(row, row.geometry, activities);
    }
  }
}

function toWayRow(row: SourceRow, geometry: LineGeometry, activities: Activity[]): WayRow {
  const name = textField(row, 'piste:name') ?? textField(row, 'name');
  return {
    source: 'osm',
    key: row.id ?? textField(row, '@id') ?? [name, roughPlaceOf(geometry)].join('/'),
    type: activities.includes('alpine_ski') ? 'downhill_run' : 'snow_trail',
    name,
    number: textField(row, 'piste:ref') ?? textField(row, 'ref'),
    manager: null,
    geometry,
    snowmobileRule: snowmobileRuleOf(row, activities),
    activities,
    groomingType: groomingOf(row, activities),
  };
}

/** Stands in for the id in a file that was exported without ids: a cell of about a kilometre. */
function roughPlaceOf(geometry: LineGeometry): string {
  const [lon, lat] = bboxCenter(bboxOf(geometry));
  return `${lon.toFixed(2)},${lat.toFixed(2)}`;
}

/** A tag's values, as in "classic;skating" and "classic+skating". */
function valuesOf(row: SourceRow, tag: string): string[] {
  return textField(row, tag)?.split(/\s*[;+]\s*/) ?? [];
}

function activitiesOf(row: SourceRow): Activity[] {
  const activities = valuesOf(row, 'piste:type').flatMap(
    (type) => ACTIVITY_BY_PISTE_TYPE.get(type) ?? [],
  );
  const isSnowmobileRoute = textField(row, 'route') === 'snowmobile' || isOpenTo(row, 'snowmobile');
  if (isSnowmobileRoute) activities.push('snowmobile');
  if (isOpenTo(row, 'dog_sled')) activities.push('dog_sled');
  return activities;
}

function isOpenTo(row: SourceRow, accessTag: string): boolean {
  return /^(designated|yes|permissive)$/.test(textField(row, accessTag) ?? '');
}

/** A way up a glacier is tagged like a snowshoe trail, and only its difficulty tells them apart. */
function isClimbingRoute(row: SourceRow): boolean {
  const difficulty = textField(row, 'piste:difficulty') ?? '';
  return textField(row, 'piste:type') === 'hike' && /^(expert|freeride|extreme)$/.test(difficulty);
}

function snowmobileRuleOf(row: SourceRow, activities: Activity[]): SnowmobileRule {
  if (activities.includes('snowmobile')) return 'allowed';
  return textField(row, 'snowmobile') === 'no' ? 'prohibited' : 'not_stated';
}

/** Off a Nordic trail, `classic` means only "groomed". `scooter` is packed by, not for, a snowmobile. */
function groomingOf(row: SourceRow, activities: Activity[]): GroomingType | undefined {
  const styles = valuesOf(row, 'piste:grooming');
  const isNordic = activities.includes('nordic_ski');
  const isClassic = isNordic && styles.includes('classic');
  const isSkate = isNordic && styles.includes('skating');
  if (isClassic && isSkate) return 'multi';
  if (isClassic) return 'groomed_classic';
  if (isSkate) return 'groomed_skate';
  const isUngroomed = styles.some((style) => ['backcountry', 'no', 'mogul'].includes(style));
  return isUngroomed ? 'ungroomed' : undefined;
}
